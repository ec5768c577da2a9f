import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { buzz } from '../../device/haptics';
import { useLook } from '../../hooks/useLook';
import { useText } from '../../hooks/useText';
import { tell, type PassingMessage } from '../../stores/messages-store';
import { CORNER, GAP, TOUCH } from '../../theme';
import { Glyph } from './Glyph';
import { Tap } from './Tap';
import { Txt } from './Txt';

const TONES = {
  done: { accent: 'green', icon: 'check-circle', milliseconds: 3000, feeling: 'success' },
  note: { accent: 'amber', icon: 'information', milliseconds: 7000, feeling: 'choice' },
  failed: { accent: 'red', icon: 'alert-octagon', milliseconds: 12_000, feeling: 'error' },
} as const;

/** Lies under the header, clear of the keyboard, and lets touches through to the screen. */
export function MessageBar({ message }: { message: PassingMessage }): ReactElement {
  const t = useText();
  const insets = useSafeAreaInsets();
  const { accent, icon, milliseconds, feeling } = TONES[message.tone ?? 'done'];
  const { fill, onFill } = useLook().colors[accent];
  const { action } = message;
  const text = t(message.key, message.values);

  useEffect(() => {
    buzz(feeling);
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(() => tell(null), message.action ? 2 * milliseconds : milliseconds);
    return () => clearTimeout(timer);
  }, [message, text, feeling, milliseconds]);

  return (
    <View style={[styles.place, { top: insets.top + TOUCH.answer }]}>
      <View role="alert" style={[styles.bar, { backgroundColor: fill }]}>
        <View style={styles.words}>
          <Glyph name={icon} color={onFill} />
          <Txt kind="label" testID="message-text" style={[styles.text, { color: onFill }]}>
            {text}
          </Txt>
        </View>
        {action && (
          <Tap
            testID="message-action-btn"
            style={styles.action}
            onPress={() => {
              tell(null);
              action.onPress();
            }}
          >
            <Txt kind="label" style={[styles.actionText, { color: onFill }]}>
              {t(action.key)}
            </Txt>
          </Tap>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', start: GAP.md, end: GAP.md, alignItems: 'center', pointerEvents: 'box-none' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderRadius: CORNER.card,
    pointerEvents: 'box-none',
  },
  words: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    padding: GAP.md,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
  action: { justifyContent: 'center', paddingHorizontal: GAP.md },
  actionText: { textDecorationLine: 'underline' },
});
