import { memo } from 'react';
import { Circle, G, Line, Polygon, Polyline, Text } from 'react-native-svg';
import { colors, fonts } from '../../styles';
import { listValueTicks, splitIntoRuns, TREND_SPAN_MS, type TrendSample } from './trendSeries';

export const PANEL_HEIGHT = 96;
export const AXIS_TEXT = { fontFamily: fonts.regular, fontSize: 12, fill: colors.muted };
/** With more samples than this, only isolated ones get a dot. */
const MAX_DOTTED_SAMPLES = 50;

interface TrendPanelProps {
  /** Names the series in test ids. */
  name: string;
  title: string;
  color: string;
  samples: readonly TrendSample[];
  startMs: number;
  width: number;
}

/** One quantity over 24 hours with its value axis, drawn from the origin of its SVG group. */
export const TrendPanel = memo(
  ({ name, title, color, samples, startMs, width }: TrendPanelProps) => {
    const ticks = listValueTicks(samples);
    const getX = (timeMs: number) => ((timeMs - startMs) / TREND_SPAN_MS) * width;
    const getY = (value: number) => PANEL_HEIGHT * (1 - value / Math.max(...ticks));

    return (
      <G>
        <Text y={-12} {...AXIS_TEXT} fontFamily={fonts.medium} fill={colors.ink}>
          {title}
        </Text>
        {ticks.map(tick => (
          <G key={tick} transform={`translate(0 ${getY(tick)})`}>
            <Line x2={width} stroke={tick === 0 ? colors.outline : colors.border} />
            <Text x={-6} y={4} textAnchor="end" {...AXIS_TEXT}>
              {tick}
            </Text>
          </G>
        ))}
        {splitIntoRuns(samples).map(run => {
          const points = run.map(({ timeMs, value }) => ({ x: getX(timeMs), y: getY(value) }));
          const line = points.map(({ x, y }) => `${x},${y}`).join(' ');
          const base = `${points.at(-1)?.x},${PANEL_HEIGHT} ${points[0]?.x},${PANEL_HEIGHT}`;
          const hasDots = run.length === 1 || samples.length <= MAX_DOTTED_SAMPLES;
          return (
            <G key={run[0]?.timeMs}>
              <Polygon points={`${line} ${base}`} fill={color} fillOpacity={0.12} />
              <Polyline
                testID={`${name}-line`}
                points={line}
                fill="none"
                stroke={color}
                strokeWidth={2}
                strokeLinejoin="round"
              />
              {hasDots &&
                points.map(({ x, y }) => (
                  <Circle key={x} testID={`${name}-point`} cx={x} cy={y} r={2.5} fill={color} />
                ))}
            </G>
          );
        })}
      </G>
    );
  },
);
