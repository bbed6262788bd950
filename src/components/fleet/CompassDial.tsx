import { formatDirection } from '@headland/contract';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';
import { colors, fonts } from '../../styles';

const RADIUS = 96;
const TICK_ANGLES = Array.from({ length: 36 }, (_, index) => index * 10);
const CARDINAL_POINTS = [
  { label: 'N', x: 0, y: -60 },
  { label: 'E', x: 67, y: 6 },
  { label: 'S', x: 0, y: 73 },
  { label: 'W', x: -66, y: 6 },
];

interface CompassDialProps {
  headingDeg: number | null;
  cogDeg: number | null;
  size: number;
}

/** A north-up dial. The hull points along the heading and the dashed arrow along the course. */
export const CompassDial = ({ headingDeg, cogDeg, size }: CompassDialProps) => (
  <View
    accessible
    role="img"
    aria-label={`Compass: heading ${formatDirection(headingDeg)}, course ${formatDirection(cogDeg)}`}
  >
    <Svg width={size} height={size} viewBox="-100 -100 200 200">
      <Circle r={RADIUS} fill={colors.page} stroke={colors.border} strokeWidth={2} />
      {TICK_ANGLES.map(angle => (
        <Line
          key={angle}
          y1={4 - RADIUS}
          y2={(angle % 30 === 0 ? 16 : 10) - RADIUS}
          stroke={angle % 30 === 0 ? colors.muted : colors.disabled}
          strokeWidth={angle % 90 === 0 ? 2.5 : 1.5}
          transform={`rotate(${angle})`}
        />
      ))}
      {CARDINAL_POINTS.map(({ label, x, y }) => (
        <Text
          key={label}
          x={x}
          y={y}
          textAnchor="middle"
          fontFamily={fonts.medium}
          fontSize={17}
          fill={label === 'N' ? colors.ink : colors.muted}
        >
          {label}
        </Text>
      ))}
      {headingDeg !== null && (
        <Path
          d="M0 -50 C10 -38 14 -24 14 -10 V38 Q14 42 10 42 H-10 Q-14 42 -14 38 V-10 C-14 -24 -10 -38 0 -50 Z"
          fill={colors.primary}
          transform={`rotate(${headingDeg})`}
        />
      )}
      {cogDeg !== null && (
        <G transform={`rotate(${cogDeg})`}>
          <Line y2={-78} stroke={colors.accent} strokeWidth={3} strokeDasharray="7 5" />
          <Path d="M0 -95 L9 -76 H-9 Z" fill={colors.accent} />
        </G>
      )}
      <Circle r={4} fill={colors.page} stroke={colors.ink} strokeWidth={1.5} />
    </Svg>
  </View>
);
