import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { lookStyles, useLook } from '../../hooks/useLook';
import { CORNER, GAP, type Accent, type GlyphName } from '../../theme';
import { Glyph } from './Glyph';
import { Txt } from './Txt';

const MARKS: Record<Accent, GlyphName> = {
  blue: 'information',
  green: 'check-circle',
  amber: 'alert',
  red: 'alert-octagon',
};

interface CalloutProps {
  text: string;
  accent?: Accent;
  icon?: GlyphName;
  testID?: string;
}

/** A notice: a tinted box with a stripe at its start edge. Children go under the text. */
export function Callout(props: CalloutProps & { title?: string; children?: ReactNode }): ReactElement {
  const { title, text, accent = 'blue', icon, testID, children } = props;
  const { fill, tint } = useLook().colors[accent];
  const styles = useStyles();
  return (
    <View
      testID={testID}
      role={accent === 'red' ? 'alert' : undefined}
      style={[styles.callout, { backgroundColor: tint, borderColor: fill }]}
    >
      <Glyph name={icon ?? MARKS[accent]} tone={accent} />
      <View style={styles.words}>
        {!!title && <Txt kind="label">{title}</Txt>}
        <Txt>{text}</Txt>
        {children}
      </View>
    </View>
  );
}

/** A short status: always a mark and a word beside its colour. */
export function StateMark({ text, accent = 'blue', icon, testID }: CalloutProps): ReactElement {
  const { fill, onFill } = useLook().colors[accent];
  const styles = useStyles();
  return (
    <View style={[styles.tag, { backgroundColor: fill }]}>
      <Glyph name={icon ?? MARKS[accent]} size={18} color={onFill} />
      <Txt kind="tag" testID={testID} style={[styles.tagText, { color: onFill }]}>
        {text}
      </Txt>
    </View>
  );
}

const useStyles = lookStyles(({ name }) => ({
  callout: {
    flexDirection: 'row',
    gap: GAP.sm,
    padding: GAP.md,
    borderRadius: CORNER.control,
    borderWidth: name === 'highVisibility' ? 2 : 0,
    borderStartWidth: 5,
  },
  words: { flex: 1, gap: GAP.xs },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: GAP.xs,
    maxWidth: '100%',
    paddingHorizontal: GAP.sm,
    paddingVertical: 2,
    borderRadius: CORNER.answer,
  },
  tagText: { flexShrink: 1 },
}));
