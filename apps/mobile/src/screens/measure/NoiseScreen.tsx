import { leftToRight } from '@jobsite/shared/i18n';
import { shownLevel, type SoundLevel } from '@jobsite/shared/noise';
import { showNumber } from '@jobsite/shared/units';
import type { ReactElement } from 'react';
import { Callout, DockKey, PermissionHelp, ScreenFrame, StateMark, ToolDock, Txt } from '../../components/base';
import { InstrumentFace } from '../../components/sensors/InstrumentFace';
import { NoiseDial } from '../../components/sensors/NoiseDial';
import { NoiseOffsetKey, showOffset } from '../../components/sensors/NoiseOffsetKey';
import { SaveReadingKey } from '../../components/sensors/SaveReadingKey';
import { useFormat } from '../../hooks/useFormat';
import { useNoiseMeter } from '../../hooks/useNoiseMeter';
import { useText } from '../../hooks/useText';

const UNIT = 'dB(A)';
const SUMMARY = ['min', 'average', 'max'] as const;

export default function NoiseScreen(): ReactElement {
  const [meter, { phase, levels, offsetDb, problem }] = useNoiseMeter();
  const t = useText();
  const { locale } = useFormat();
  const stopped = phase === 'stopped';
  const shown = (name: keyof NonNullable<typeof levels>) => (levels ? shownLevel(levels[name], offsetDb) : undefined);
  const live = phase === 'listening' ? shown('live') : undefined;
  const write = (level: SoundLevel | undefined): string =>
    level ? leftToRight(`${level.atLeast ? '≥' : ''}${showNumber(level.db, locale)}`) : '–';
  const withUnit = (level: SoundLevel | undefined): string => leftToRight(`${write(level)} ${UNIT}`);

  const dock = (
    <ToolDock>
      <NoiseOffsetKey meter={meter} offsetDb={offsetDb} level={withUnit(live)} />
      <DockKey
        icon={stopped ? 'microphone' : 'stop'}
        label={t(stopped ? 'noise.start' : 'noise.stop')}
        testID="noise-run-btn"
        lit={stopped}
        onPress={() => (stopped ? meter.start() : meter.stop())}
      />
      <SaveReadingKey
        meter={meter}
        show={({ value, atLeast = false }) => withUnit({ db: value, atLeast })}
        disabled={!levels}
      />
    </ToolDock>
  );

  return (
    <ScreenFrame title={t('toolName.noise')} testID="noise-screen" dock={dock}>
      {problem === 'denied' ? (
        <PermissionHelp denied="microphone" />
      ) : (
        <>
          {problem && (
            <Callout accent="red" icon="microphone-off" text={t(`noise.${problem}`)} testID="noise-problem" />
          )}
          <Txt kind="label" tone="amber" centered>
            {t('noise.estimate')}
          </Txt>
          <InstrumentFace
            reading={write(live)}
            unit={UNIT}
            status={
              <StateMark
                icon={stopped ? 'stop' : 'microphone'}
                accent={stopped ? 'amber' : 'blue'}
                text={t(stopped ? 'noise.stopped' : 'noise.listening')}
                testID="status-text"
              />
            }
            dial={() => <NoiseDial db={live?.db} />}
            figures={SUMMARY.map((name) => ({
              label: t(`noise.${name}`),
              value: write(shown(name)),
              testID: `${name}-text`,
            }))}
          />
          {shown('max')?.atLeast && <Callout accent="amber" text={t('noise.clipped')} testID="noise-clipped" />}
          <Txt kind="caption" tone="secondary" centered testID="hint-text">
            {offsetDb === 0 ? t('noise.uncalibrated') : t('noise.offset', { offset: showOffset(offsetDb, locale) })}
          </Txt>
        </>
      )}
    </ScreenFrame>
  );
}
