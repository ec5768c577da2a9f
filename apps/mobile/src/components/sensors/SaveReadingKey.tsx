import type { TakenReading } from '@jobsite/shared/sensing';
import { useState, type ReactElement } from 'react';
import { buzz } from '../../device/haptics';
import { useText } from '../../hooks/useText';
import { saveNewMeasurement } from '../../stores/measurement-store';
import { tell } from '../../stores/messages-store';
import { DockKey, FigureRow } from '../base';
import { MeasurementNamePanel, type MeasurementWords } from '../measurements/MeasurementNamePanel';

interface SaveReadingKeyProps {
  meter: { taken(): TakenReading | null };
  show: (taken: TakenReading) => string;
  disabled: boolean;
}

/** Takes the reading at the tap, so that the phone can be picked up to type its name. */
export function SaveReadingKey({ meter, show, disabled }: SaveReadingKeyProps): ReactElement {
  const t = useText();
  const [taken, setTaken] = useState<TakenReading | null>(null);

  const handleSave = async (words: MeasurementWords): Promise<boolean> => {
    if (!taken || !(await saveNewMeasurement({ ...taken, ...words }))) return false;
    buzz('success');
    tell({ key: 'common.saved' });
    return true;
  };

  return (
    <>
      <DockKey
        icon="content-save"
        label={t('common.save')}
        testID="save-reading-btn"
        disabled={disabled}
        onPress={() => setTaken(meter.taken())}
      />
      {taken && (
        <MeasurementNamePanel title={t('common.save')} onSave={handleSave} onClose={() => setTaken(null)}>
          <FigureRow label={t(`toolName.${taken.tool}`)} value={show(taken)} testID="taken-text" />
        </MeasurementNamePanel>
      )}
    </>
  );
}
