import { showDate } from '@jobsite/shared/i18n';
import { PLANS, type Plan } from '@jobsite/shared/types';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Callout, CardList, GlyphButton, RowLink, ScreenFrame, StoredPicture, Vacancy } from '../../components/base';
import { ImportButton } from '../../components/plans/ImportButton';
import { PlanOptionsPanel } from '../../components/plans/PlanOptionsPanel';
import { useFormat } from '../../hooks/useFormat';
import { lookStyles } from '../../hooks/useLook';
import { useRecords } from '../../hooks/useRecords';
import { useText } from '../../hooks/useText';
import { latestFirst } from '../../stores/collection-store';
import { goTo, type RouteProps } from '../../stores/router';
import { CORNER } from '../../theme';
import { EDITOR_COLORS } from '../../theme/plan-editor';

const LATEST_IMPORTED = latestFirst<Plan>(({ createdAt }) => createdAt);

export default function PlanListScreen({ route }: RouteProps<'Plans'>): ReactElement {
  const t = useText();
  const styles = useStyles();
  const { locale } = useFormat();
  const navigation = useNavigation();
  const collection = useRecords(PLANS, LATEST_IMPORTED);
  const [chosen, setChosen] = useState<Plan>();
  const measurementId = route.params?.measurementId;

  const open = (id: string): void => {
    // A long import may end after the person has gone elsewhere.
    if (!navigation.isFocused()) return;
    if (measurementId) goTo({ screen: 'PlanEditor', params: { id, measurementId } }, 'replace');
    else goTo({ screen: 'PlanEditor', params: { id } });
  };

  return (
    <ScreenFrame
      title={t('toolName.plans')}
      testID="plans-screen"
      scrolls={false}
      footer={<ImportButton onImported={open} />}
    >
      <CardList
        collection={collection}
        data={collection.records}
        keyExtractor={({ id }) => id}
        header={measurementId && <Callout icon="tape-measure" text={t('plans.chooseForNote')} />}
        empty={<Vacancy icon="floor-plan" title={t('plans.empty')} testID="plans-empty" />}
        renderItem={(plan) => (
          <RowLink
            testID="plan-btn"
            title={plan.name}
            subtitle={`${t('plans.pages', { count: plan.pages.length })}\n${showDate(plan.createdAt, locale)}`}
            leading={<StoredPicture file={plan.thumbnail} resizeMode="contain" aria-hidden style={styles.thumbnail} />}
            trailing={
              <GlyphButton
                icon="dots-vertical"
                label={t('plans.options', { name: plan.name })}
                testID="plan-options-btn"
                onPress={() => setChosen(plan)}
              />
            }
            onPress={() => open(plan.id)}
          />
        )}
      />
      {chosen && <PlanOptionsPanel plan={chosen} onClose={() => setChosen(undefined)} />}
    </ScreenFrame>
  );
}

const useStyles = lookStyles(({ colors, textScale }) => ({
  thumbnail: {
    // Large text needs the room more.
    width: 84 / textScale,
    height: 84,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: CORNER.control,
    backgroundColor: EDITOR_COLORS.paper,
  },
}));
