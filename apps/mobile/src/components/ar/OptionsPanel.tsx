import type { ReactElement } from 'react';
import { shareFile } from '../../device/share-file';
import type { ArRig } from '../../hooks/useArSession';
import { useText } from '../../hooks/useText';
import { tell } from '../../stores/messages-store';
import { BottomPanel, Panel, RowLink, TickRow } from '../base';
import { Tips } from './Tips';

interface OptionsPanelProps {
  rig: ArRig;
  snapping: boolean;
  onPractice: () => void;
  onClose: () => void;
}

export function OptionsPanel({ rig, snapping, onPractice, onClose }: OptionsPanelProps): ReactElement {
  const { measurer, session, practice } = rig;
  const t = useText();

  const handleExport = (): void => {
    const bytes = new TextEncoder().encode(measurer.trace());
    shareFile({ title: `ar-trace-${session.backend}`, extension: 'jsonl', mimeType: 'text/plain', bytes }).catch(() =>
      tell({ key: 'measurement.shareFailed', tone: 'failed' }),
    );
  };

  const handleRestart = (): void => {
    session.reset();
    onClose();
  };

  return (
    <BottomPanel title={t('ar.options')} testID="ar-options-panel" onClose={onClose}>
      <Panel>
        <TickRow
          label={t('ar.snapping')}
          hint={t('ar.snappingHint')}
          ticked={snapping}
          testID="ar-snapping-btn"
          onChange={(on) => measurer.run({ type: 'snapping', on })}
        />
      </Panel>
      <Panel title={t('ar.howTo')}>
        <Tips practice={practice} />
      </Panel>
      {!practice && (
        <>
          <RowLink
            icon="camera-retake-outline"
            title={t('ar.restart')}
            testID="ar-restart-btn"
            onPress={handleRestart}
          />
          <RowLink icon="cube-scan" title={t('ar.practice')} testID="ar-practice-btn" onPress={onPractice} />
        </>
      )}
      <RowLink
        icon="export-variant"
        title={t('ar.exportTrace')}
        subtitle={t('ar.exportTraceHint')}
        testID="ar-trace-btn"
        disabled={!measurer.hasTrace()}
        onPress={handleExport}
      />
    </BottomPanel>
  );
}
