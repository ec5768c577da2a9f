import { showDate } from '@jobsite/shared/i18n';
import type { SavedMeasurement } from '@jobsite/shared/types';
import { showArea, showLength } from '@jobsite/shared/units';
import type { ReactElement } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { useText } from '../../hooks/useText';
import { BottomPanel, CardList, RowLink, StatusTag, Txt } from '../base';

interface MeasurementChooserProps {
  measurements: readonly SavedMeasurement[];
  onChoose: (measurement: SavedMeasurement) => void;
  onClose: () => void;
}

export function MeasurementChooser({ measurements, onChoose, onClose }: MeasurementChooserProps): ReactElement {
  const t = useText();
  const format = useFormat();
  return (
    <BottomPanel
      title={t('calculator.useMeasurement')}
      scrolls={false}
      testID="measurement-chooser-panel"
      onClose={onClose}
    >
      <CardList
        data={measurements}
        keyExtractor={({ id }) => id}
        renderItem={(measurement) => (
          <RowLink
            icon="tape-measure"
            title={measurement.name || t(`toolName.${measurement.tool}`)}
            subtitle={showDate(measurement.createdAt, format.locale, 'moment')}
            testID={`use-${measurement.id}-btn`}
            onPress={() => onChoose(measurement)}
          >
            <Txt kind="lead">{(measurement.unit === 'm2' ? showArea : showLength)(measurement.value, format)}</Txt>
            {measurement.practice && <StatusTag accent="amber" text={t('calculator.practiceTag')} />}
          </RowLink>
        )}
      />
    </BottomPanel>
  );
}
