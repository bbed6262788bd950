import {
  convertSpeed,
  formatHeight,
  formatSpeed,
  SPEED_UNIT_LABELS,
  type Preferences,
  type WeatherSample,
} from '@headland/contract';
import { useMemo, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { G, Line, Text } from 'react-native-svg';
import { colors, spacing } from '../../styles';
import { formatClock, formatDateTime, formatZone } from '../../utils/time';
import { AppText, Card } from '../common';
import { AXIS_TEXT, PANEL_HEIGHT, TrendPanel } from './TrendPanel';
import { listTimeTicks, TREND_SPAN_MS } from './trendSeries';

const MARGIN_LEFT = 28;
const MARGIN_RIGHT = 16;
const WIND_TOP = 26;
const WAVES_TOP = WIND_TOP + PANEL_HEIGHT + 40;
const AXIS_TOP = WAVES_TOP + PANEL_HEIGHT;
const HEIGHT = AXIS_TOP + 40;
const WIDTH_BEFORE_LAYOUT = 256;

interface TrendGraphProps {
  /** Oldest first. */
  samples: readonly WeatherSample[];
  endMs: number;
  preferences: Preferences;
}

const findNearestSample = (samples: readonly WeatherSample[], timeMs: number) => {
  const distances = samples.map(sample => Math.abs(Date.parse(sample.at) - timeMs));
  return samples[distances.indexOf(Math.min(...distances))];
};

/** Wind and waves over the 24 hours up to `endMs`. A touch reads out the nearest sample. */
export const TrendGraph = ({ samples, endMs, preferences }: TrendGraphProps) => {
  const { speedUnit, timeMode } = preferences;
  const [width, setWidth] = useState(WIDTH_BEFORE_LAYOUT);
  const [selected, setSelected] = useState<WeatherSample>();
  const startMs = endMs - TREND_SPAN_MS;
  const plotWidth = Math.max(1, width - MARGIN_LEFT - MARGIN_RIGHT);
  const getX = (timeMs: number) => ((timeMs - startMs) / TREND_SPAN_MS) * plotWidth;

  const { wind, waves } = useMemo(
    () => ({
      wind: samples.map(({ at, windKn }) => ({
        timeMs: Date.parse(at),
        value: windKn === null ? null : convertSpeed(windKn, speedUnit),
      })),
      waves: samples.map(({ at, waveM }) => ({ timeMs: Date.parse(at), value: waveM })),
    }),
    [samples, speedUnit],
  );

  const selectTouchedSample = ({ nativeEvent }: GestureResponderEvent) => {
    const fraction = (nativeEvent.locationX - MARGIN_LEFT) / plotWidth;
    setSelected(findNearestSample(samples, startMs + fraction * TREND_SPAN_MS));
  };

  return (
    <Card style={styles.card}>
      <View aria-live="polite">
        <AppText variant="label">
          {selected
            ? `Wind ${formatSpeed(selected.windKn, speedUnit)} · Waves ${formatHeight(selected.waveM)}`
            : 'Touch the graph to read its values'}
        </AppText>
        <AppText variant="caption" color="muted">
          {selected
            ? formatDateTime(selected.at, timeMode)
            : `Up to ${formatDateTime(endMs, timeMode)}`}
        </AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={`Wind and wave trend over 24 hours, ${samples.length} samples`}
        style={styles.plot}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectTouchedSample}
        onResponderMove={selectTouchedSample}
      >
        <Svg width="100%" height={HEIGHT}>
          <G transform={`translate(${MARGIN_LEFT} ${WIND_TOP})`}>
            <TrendPanel
              name="wind"
              title={`True wind (${SPEED_UNIT_LABELS[speedUnit]})`}
              color={colors.primary}
              samples={wind}
              startMs={startMs}
              width={plotWidth}
            />
          </G>
          <G transform={`translate(${MARGIN_LEFT} ${WAVES_TOP})`}>
            <TrendPanel
              name="wave"
              title="Waves (m)"
              color={colors.secondary}
              samples={waves}
              startMs={startMs}
              width={plotWidth}
            />
          </G>
          <G transform={`translate(${MARGIN_LEFT} ${AXIS_TOP})`}>
            {listTimeTicks(endMs, timeMode).map(timeMs => (
              <G key={timeMs} transform={`translate(${getX(timeMs)} 0)`}>
                <Line y2={4} stroke={colors.outline} />
                <Text y={18} textAnchor="middle" {...AXIS_TEXT}>
                  {formatClock(timeMs, timeMode)}
                </Text>
              </G>
            ))}
            <Text x={plotWidth / 2} y={36} textAnchor="middle" {...AXIS_TEXT}>
              {`Time (${formatZone(endMs, timeMode)})`}
            </Text>
            {selected && (
              <Line
                y2={WIND_TOP - AXIS_TOP}
                stroke={colors.ink}
                strokeDasharray="4 3"
                transform={`translate(${getX(Date.parse(selected.at))} 0)`}
              />
            )}
          </G>
        </Svg>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingRight: spacing.xxs },
  // Touches must land on this view, because `locationX` is relative to the touched one.
  plot: { pointerEvents: 'box-only' },
});
