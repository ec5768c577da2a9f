import { MEASUREMENTS, type SavedMeasurement } from '@jobsite/shared/types';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecords } from '../../hooks/useRecords';
import { useText } from '../../hooks/useText';
import { LATEST_MEASURED } from '../../stores/measurement-store';
import { FIXED_COLORS, GAP } from '../../theme';
import { PLAN_INKS, type PlanInk } from '../../theme/plan-editor';
import { BottomPanel, CardList, Glyph, RowLink, Tap, Txt, Vacancy } from '../base';
import { MeasurementRow } from '../measurements/MeasurementRow';

interface ChoicePanelProps<Value> {
  onChoose: (value: Value) => void;
  onClose: () => void;
}

export function InkDisc({ ink, chosen, size = 44 }: { ink: PlanInk; chosen?: boolean; size?: number }): ReactElement {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: PLAN_INKS[ink] }]}>
      {chosen && <Glyph name="check-bold" tone="white" />}
    </View>
  );
}

export function InkPanel({ ink, onChoose, onClose }: ChoicePanelProps<PlanInk> & { ink: PlanInk }): ReactElement {
  const t = useText();
  return (
    <BottomPanel title={t('planInk.title')} testID="ink-panel" onClose={onClose}>
      <View role="radiogroup" aria-label={t('planInk.title')} style={styles.inks}>
        {(Object.keys(PLAN_INKS) as PlanInk[]).map((each) => (
          <Tap
            key={each}
            role="radio"
            aria-checked={each === ink}
            testID={`ink-${each}-btn`}
            style={styles.ink}
            onPress={() => onChoose(each)}
          >
            <InkDisc ink={each} chosen={each === ink} />
            <Txt kind="caption">{t(`planInk.${each}`)}</Txt>
          </Tap>
        ))}
      </View>
    </BottomPanel>
  );
}

export function PagePanel({ total, onChoose, onClose }: ChoicePanelProps<number> & { total: number }): ReactElement {
  const t = useText();
  return (
    <BottomPanel title={t('plans.choosePage')} testID="page-panel" scrolls={false} onClose={onClose}>
      <CardList
        data={Array.from({ length: total }, (_, index) => index + 1)}
        keyExtractor={String}
        renderItem={(page) => (
          <RowLink
            title={t('plans.page', { page, total })}
            testID={`page-${page}-btn`}
            onPress={() => onChoose(page)}
          />
        )}
      />
    </BottomPanel>
  );
}

export function SavedMeasurementPanel({ onChoose, onClose }: ChoicePanelProps<SavedMeasurement>): ReactElement {
  const t = useText();
  const collection = useRecords(MEASUREMENTS, LATEST_MEASURED);
  return (
    <BottomPanel title={t('toolName.measurements')} testID="attach-panel" scrolls={false} onClose={onClose}>
      <CardList
        collection={collection}
        data={collection.records}
        keyExtractor={({ id }) => id}
        renderItem={(measurement) => <MeasurementRow measurement={measurement} onPress={() => onChoose(measurement)} />}
        empty={<Vacancy icon="ruler" title={t('measurement.emptyTitle')} text={t('measurement.emptyBody')} />}
      />
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 22,
    borderWidth: 2,
    borderColor: FIXED_COLORS.white,
  },
  inks: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', gap: GAP.md },
  ink: { alignItems: 'center', gap: GAP.xs },
});
