import { showNumber } from '@jobsite/shared/units';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Callout, Choices, Glyph, OpenSettingsButton, ScreenFrame, Tap, Txt } from '../../components/base';
import { buzz } from '../../device/haptics';
import { useFormat } from '../../hooks/useFormat';
import { useText } from '../../hooks/useText';
import { useWorkLight } from '../../hooks/useWorkLight';
import { FIXED_COLORS, GAP } from '../../theme';
import { INSTRUMENT_COLORS } from '../../theme/instrument-colors';

const SWITCH_SIZE = 280;

export default function FlashlightScreen(): ReactElement {
  const [light, { steps, step, lit, problem }] = useWorkLight();
  const t = useText();
  const { locale } = useFormat();
  const color = lit ? FIXED_COLORS.black : FIXED_COLORS.white;
  const options = Array.from({ length: steps ?? 0 }, (_, index) => ({
    value: index + 1,
    label: showNumber(index + 1, locale),
    icon: index + 1 === steps ? ('white-balance-sunny' as const) : undefined,
  }));

  const handleToggle = (): void => {
    buzz('placed');
    void light.toggle();
  };

  return (
    <ScreenFrame title={t('toolName.flashlight')} testID="flashlight-screen">
      {problem && (
        <Callout accent="amber" text={t(`torch.${problem}`)} testID="torch-problem">
          {problem === 'denied' && <OpenSettingsButton />}
        </Callout>
      )}
      <View style={styles.middle}>
        <Tap testID="torch-btn" disabled={!steps} style={[styles.toggle, lit && styles.lit]} onPress={handleToggle}>
          <Glyph name={steps === 0 ? 'flashlight-off' : 'flashlight'} size={104} color={color} />
          <Txt kind="title" centered style={{ color }}>
            {t(lit ? 'torch.turnOff' : 'torch.turnOn')}
          </Txt>
        </Tap>
      </View>
      {options.length > 1 && (
        <Choices
          label={t('torch.brightness')}
          options={options}
          value={step}
          onChange={(chosen) => void light.dim(chosen)}
          testID="brightness"
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  toggle: {
    width: SWITCH_SIZE,
    height: SWITCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.sm,
    padding: GAP.md,
    borderRadius: SWITCH_SIZE / 2,
    borderWidth: 12,
    borderColor: INSTRUMENT_COLORS.rim,
    backgroundColor: INSTRUMENT_COLORS.bezel,
  },
  lit: { borderColor: INSTRUMENT_COLORS.brassShade, backgroundColor: FIXED_COLORS.signal },
});
