import type { DisplayFormat, LanguageCode } from '@jobsite/shared/types';
import { useSettingsStore } from '../stores/settings-store';

export function useFormat(): DisplayFormat {
  return useSettingsStore((state) => state.format);
}

export function useLanguageCode(): LanguageCode {
  return useSettingsStore((state) => state.settings.language);
}
