import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useSettingsStore } from '../stores/settings-store';

export function MessagesProvider({ children }: { children: ReactNode }): ReactElement {
  const messages = useSettingsStore((state) => state.messages);
  return <I18nextProvider i18n={messages}>{children}</I18nextProvider>;
}
