import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { lookStyles, useLook } from '../../hooks/useLook';
import { useText } from '../../hooks/useText';
import { GAP, type GlyphName } from '../../theme';
import { Glyph } from './Glyph';
import { Txt } from './Txt';

interface VacancyProps {
  icon: GlyphName;
  title: string;
  text?: string;
  /** What to do next: one or two buttons. */
  children?: ReactNode;
  testID?: string;
}

/** Stands where content would: an empty list, a refusal, a failure. */
export function Vacancy({ icon, title, text, children, testID }: VacancyProps): ReactElement {
  const styles = useStyles();
  return (
    <View testID={testID} style={styles.vacancy}>
      <View style={styles.disc}>
        <Glyph name={icon} size={48} tone="secondary" />
      </View>
      <Txt kind="heading" role="heading" centered style={styles.words}>
        {title}
      </Txt>
      {!!text && (
        <Txt tone="secondary" centered style={styles.words}>
          {text}
        </Txt>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function Waiting(): ReactElement {
  const t = useText();
  const { colors } = useLook();
  const styles = useStyles();
  return (
    <ActivityIndicator size="large" color={colors.blue.fill} aria-label={t('common.loading')} style={styles.vacancy} />
  );
}

/** For a screen whose record is still loading (undefined) or is gone (null). */
export function NoRecord({ record }: { record: null | undefined }): ReactElement {
  const t = useText();
  if (record === undefined) return <Waiting />;
  return <Vacancy icon="file-question-outline" title={t('common.missingTitle')} text={t('common.missingBody')} />;
}

const useStyles = lookStyles(({ colors, name }) => ({
  vacancy: { alignItems: 'center', gap: GAP.md, paddingVertical: GAP.xxl, paddingHorizontal: GAP.sm },
  disc: {
    width: 96,
    height: 96,
    borderRadius: 48,
    alignItems: 'center',
    justifyContent: 'center',
    ...(name === 'highVisibility'
      ? { borderWidth: 2, borderColor: colors.outline }
      : { backgroundColor: colors.divider }),
  },
  words: { alignSelf: 'stretch' },
  actions: { width: '100%', maxWidth: 400, gap: GAP.md, marginTop: GAP.sm },
}));
