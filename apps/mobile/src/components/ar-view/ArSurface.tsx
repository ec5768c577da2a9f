import type { ArSession } from '@jobsite/shared/ports';
import { isPracticeSession } from '@jobsite/shared/practice';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIXED_COLORS } from '../../theme';
import { CameraSurface } from './CameraSurface';
import { PracticeSurface } from './PracticeSurface';

interface ArSurfaceProps {
  session: ArSession;
  /** The screen's controls. They lie over the picture, whose exact middle is where the tracker aims. */
  children: ReactNode;
}

/** The picture of any backend, with its overlay. Keep it mounted from `start` until `stop`. */
export function ArSurface({ session, children }: ArSurfaceProps): ReactElement {
  const controls = <View style={styles.controls}>{children}</View>;
  return (
    <View style={styles.surface} testID="ar-surface-view">
      {isPracticeSession(session) ? (
        <PracticeSurface session={session}>{controls}</PracticeSurface>
      ) : (
        <CameraSurface session={session}>{controls}</CameraSurface>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden', backgroundColor: FIXED_COLORS.black },
  controls: { flex: 1, pointerEvents: 'box-none' },
});
