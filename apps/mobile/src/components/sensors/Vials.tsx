import type { TiltMeter, TiltReading } from '@jobsite/shared/tilt';
import { memo, useId, type ReactElement } from 'react';
import { Animated } from 'react-native';
import { Circle, Defs, Ellipse, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useNeedle } from '../../hooks/useNeedle';
import { FIXED_COLORS } from '../../theme';
import { INSTRUMENT_COLORS } from '../../theme/instrument-colors';
import { Bezel, DIAL_UNITS, DialLayer, FACE_RADIUS, Numeral, polar } from './DialParts';

interface VialProps {
  meter: TiltMeter;
  size: number;
  /** The liquid turns green. */
  centred: boolean;
}

const { bezel, bubble, etching, rim } = INSTRUMENT_COLORS;
const BUBBLE_RADIUS = 14;
const MARKED_DEGREES = [2, 5, 15];

/** How far the bubble goes. As in a curved vial, it is most sensitive near the middle and never leaves the glass. */
function travel(degrees: number): number {
  return (78 * degrees) / (Math.abs(degrees) + 4);
}

const toRight = ({ x, angle }: TiltReading): number => (angle > 0 ? (travel(angle) * x) / angle : 0);
const toBottom = ({ y, angle }: TiltReading): number => (angle > 0 ? (-travel(angle) * y) / angle : 0);

function liquidOf(centred: boolean): [string, string] {
  const { liquid, liquidShade, liquidTrue, liquidTrueShade } = INSTRUMENT_COLORS;
  return centred ? [liquidTrue, liquidTrueShade] : [liquid, liquidShade];
}

function Bubble({ meter, size, width }: Omit<VialProps, 'centred'> & { width: number }): ReactElement {
  const translateX = Animated.multiply(useNeedle(meter, toRight), size / DIAL_UNITS);
  const translateY = Animated.multiply(useNeedle(meter, toBottom), size / DIAL_UNITS);
  return (
    <DialLayer style={{ transform: [{ translateX }, { translateY }] }}>
      <Ellipse testID="bubble" rx={width} ry={BUBBLE_RADIUS} fill={bubble} stroke={etching} strokeWidth={2} />
      <Path
        d="M-9 -2A10 10 0 0 1 -1 -9"
        stroke={INSTRUMENT_COLORS.liquidShade}
        strokeWidth={2}
        strokeLinecap="round"
        fill="none"
      />
    </DialLayer>
  );
}

/** For a phone that lies flat. */
export const RoundVial = memo(function RoundVial({ meter, size, centred }: VialProps): ReactElement {
  const gradient = useId();
  const [liquid, shade] = liquidOf(centred);
  const target = BUBBLE_RADIUS + 4;
  const hairs = [0, 90, 180, 270].map((turn) => `M${polar(target, turn)}L${polar(FACE_RADIUS, turn)}`).join('');
  return (
    <>
      <DialLayer>
        <Defs>
          <RadialGradient id={gradient}>
            <Stop offset={0.6} stopColor={liquid} />
            <Stop offset={1} stopColor={shade} />
          </RadialGradient>
        </Defs>
        <Bezel face={`url(#${gradient})`} />
        <Path d={hairs} stroke={etching} strokeWidth={1} />
        {/* The bubble's outer edge touches a ring at that ring's angle. */}
        {MARKED_DEGREES.map((degrees) => (
          <Circle key={degrees} r={travel(degrees) + BUBBLE_RADIUS} stroke={etching} strokeWidth={0.7} fill="none" />
        ))}
        {MARKED_DEGREES.map((degrees) => (
          <Numeral key={degrees} at={polar(travel(degrees) + BUBBLE_RADIUS + 8.5, 40)} color={etching} size={8}>
            {`${degrees}°`}
          </Numeral>
        ))}
        <Circle r={target} stroke={etching} strokeWidth={2.5} fill="none" />
      </DialLayer>
      <Bubble meter={meter} size={size} width={BUBBLE_RADIUS} />
    </>
  );
});

/** For a phone that stands on an edge. */
export const TubeVial = memo(function TubeVial({ meter, size, centred }: VialProps): ReactElement {
  const gradient = useId();
  const [liquid, shade] = liquidOf(centred);
  const width = BUBBLE_RADIUS + 5;
  const marks = (at: number, half: number): string => `M${-at} ${-half}V${half}M${at} ${-half}V${half}`;
  return (
    <>
      <DialLayer>
        <Defs>
          <LinearGradient id={gradient} x1={0} x2={0} y1={0} y2={1}>
            <Stop offset={0} stopColor={shade} />
            <Stop offset={0.4} stopColor={liquid} />
            <Stop offset={1} stopColor={shade} />
          </LinearGradient>
        </Defs>
        <Rect x={-99} y={-50} width={198} height={100} rx={12} fill={bezel} stroke={rim} strokeWidth={1} />
        <Rect x={-94} y={-24} width={188} height={48} rx={20} fill={`url(#${gradient})`} stroke={rim} />
        <Path d="M-6 -42H6L0 -30ZM-6 42H6L0 30Z" fill={FIXED_COLORS.signal} />
        {[2, 5].flatMap((degrees) =>
          [-1, 1].map((side) => (
            <Numeral
              key={side * degrees}
              at={[side * (travel(degrees) + width), 36]}
              color={FIXED_COLORS.white}
              size={9}
            >
              {`${degrees}°`}
            </Numeral>
          )),
        )}
        <Path
          d={[2, 5].map((degrees) => marks(travel(degrees) + width, 24)).join('')}
          stroke={etching}
          strokeWidth={0.7}
        />
        <Path d={marks(width + 4, 24)} stroke={etching} strokeWidth={2.5} />
      </DialLayer>
      <Bubble meter={meter} size={size} width={width} />
    </>
  );
});
