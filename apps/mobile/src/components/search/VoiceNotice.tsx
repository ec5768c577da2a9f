import type { VoiceState } from '@jobsite/shared/search';
import type { ReactElement } from 'react';
import { useText } from '../../hooks/useText';
import { Callout, OpenSettingsButton } from '../base';

/** Says that the microphone is on, or why it gave no words. */
export function VoiceNotice({ phase, failure }: VoiceState): ReactElement | null {
  const t = useText();
  if (phase === 'starting' || phase === 'listening') {
    return <Callout icon="microphone" text={t(`voice.${phase}`)} testID="voice-notice" />;
  }
  if (failure === 'denied') {
    return (
      <Callout
        accent="amber"
        icon="microphone-off"
        title={t('permission.microphoneTitle')}
        text={t('permission.speech')}
        testID="voice-notice"
      >
        <OpenSettingsButton />
      </Callout>
    );
  }
  return failure ? <Callout accent="amber" text={t(`voice.${failure}`)} testID="voice-notice" /> : null;
}
