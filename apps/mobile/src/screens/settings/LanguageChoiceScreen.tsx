import type { LanguageCode } from '@jobsite/shared/types';
import type { ReactElement } from 'react';
import { Callout, ScreenFrame } from '../../components/base';
import { LanguageList } from '../../components/settings/LanguageList';
import { useLanguageCode } from '../../hooks/useFormat';
import { useText } from '../../hooks/useText';
import { stepBack } from '../../stores/router';
import { changeSettings } from '../../stores/settings-store';
import { useBusy } from '../../hooks/useBusy';

export default function LanguageChoiceScreen(): ReactElement {
  const t = useText();
  const current = useLanguageCode();
  const [, run] = useBusy();

  const handleChange = (language: LanguageCode): Promise<void> =>
    run(async () => (await changeSettings({ language })) && stepBack());

  return (
    <ScreenFrame title={t('settings.language')} testID="language-screen">
      <LanguageList value={current} onChange={handleChange} />
      <Callout text={t('settings.translationNote')} />
    </ScreenFrame>
  );
}
