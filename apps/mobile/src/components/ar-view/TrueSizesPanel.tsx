import { PRACTICE_SIZES } from '@jobsite/shared/practice';
import { showLength } from '@jobsite/shared/units';
import type { ReactElement } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { useText } from '../../hooks/useText';
import { BottomPanel, FigureRow, Panel, Txt } from '../base';

export function TrueSizesPanel({ onClose }: { onClose: () => void }): ReactElement {
  const t = useText();
  const format = useFormat();
  return (
    <BottomPanel title={t('practice.sizes')} testID="practice-sizes-panel" onClose={onClose}>
      <Txt tone="secondary">{t('practice.sizesHelp')}</Txt>
      {PRACTICE_SIZES.map(({ thing, ...sizes }) => (
        <Panel key={thing} testID={`practice-${thing}-card`}>
          <Txt kind="lead">{t(`practice.${thing}`)}</Txt>
          {Object.entries(sizes).map(([side, metres]) => (
            <FigureRow
              key={side}
              label={t(`practice.${side as 'length' | 'width' | 'height'}`)}
              value={showLength(metres, format)}
            />
          ))}
        </Panel>
      ))}
    </BottomPanel>
  );
}
