import { MEASUREMENTS } from '@jobsite/shared/types';
import { useNavigation } from '@react-navigation/native';
import { lazy, Suspense, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoRecord, ScreenFrame } from '../../components/base';
import { usePlanSession } from '../../hooks/usePlanSession';
import { useRecord } from '../../hooks/useRecords';
import { useText } from '../../hooks/useText';
import type { RouteProps } from '../../stores/router';
import { EDITOR_COLORS } from '../../theme/plan-editor';

// Keeps the gesture and animation libraries out of what a browser loads at start-up.
const PlanWorkbench = lazy(() => import('../../components/plans/PlanWorkbench'));

export default function PlanEditorScreen({ route: { params } }: RouteProps<'PlanEditor'>): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const session = usePlanSession(params.id, Number(params.page));
  const brought = useRecord(MEASUREMENTS, params.measurementId);

  // A stroke from the edge of the screen must not go back.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  if (session === null) {
    return (
      <ScreenFrame title={t('toolName.plans')} testID="plan-editor-screen">
        <NoRecord record={null} />
      </ScreenFrame>
    );
  }
  return (
    <View style={styles.ground}>
      <Suspense>{session && brought !== undefined && <PlanWorkbench session={session} brought={brought} />}</Suspense>
    </View>
  );
}

const styles = StyleSheet.create({ ground: { flex: 1, backgroundColor: EDITOR_COLORS.canvas } });
