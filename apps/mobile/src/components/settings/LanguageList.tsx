import { LANGUAGE_NAMES } from '@jobsite/shared/i18n';
import { LANGUAGE_CODES, type LanguageCode } from '@jobsite/shared/types';
import type { ReactElement } from 'react';
import { useText } from '../../hooks/useText';
import { Panel, TickRow } from '../base';

interface LanguageListProps {
  value: LanguageCode | undefined;
  onChange: (language: LanguageCode) => void;
}

/** All 24, each in its own name. */
export function LanguageList({ value, onChange }: LanguageListProps): ReactElement {
  const t = useText();
  return (
    <Panel role="radiogroup" aria-label={t('settings.language')}>
      {LANGUAGE_CODES.map((code) => (
        <TickRow
          key={code}
          role="radio"
          testID={`language-${code}-btn`}
          label={LANGUAGE_NAMES[code]}
          ticked={code === value}
          onChange={() => onChange(code)}
        />
      ))}
    </Panel>
  );
}
