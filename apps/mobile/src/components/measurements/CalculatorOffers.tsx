import { calculatorsFor } from '@jobsite/shared/calculators';
import type { SavedMeasurement } from '@jobsite/shared/types';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../hooks/useText';
import { goTo } from '../../stores/router';
import { GAP, TOOL_GLYPHS } from '../../theme';
import { Panel, Pill } from '../base';

/** The calculators that this length or area can fill. */
export function CalculatorOffers({ measurement }: { measurement: SavedMeasurement }): ReactElement | null {
  const t = useText();
  const ids = calculatorsFor(measurement);
  if (ids.length === 0) return null;

  return (
    <Panel title={t('measurement.useIn')}>
      <View style={styles.offers}>
        {ids.map((id) => (
          <Pill
            key={id}
            icon={TOOL_GLYPHS[id]}
            label={t(`toolName.${id}`)}
            testID={`use-in-${id}-btn`}
            onPress={() => goTo({ screen: 'Calculator', params: { id, measurementId: measurement.id } })}
          />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({ offers: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.sm } });
