import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Text } from 'react-native-svg';
import { colors, fonts } from '../styles';
import { ATTRIBUTION_SIZE } from './mapTheme';
import type { MapViewport } from './scene';
import { listGraticuleLines } from './viewport/listGraticuleLines';

const LABEL_FONT_SIZE = 11;
const LABEL_MARGIN = 4;
const LABEL_HEIGHT = LABEL_FONT_SIZE + LABEL_MARGIN;
const LABEL_WIDTH = 40;

/** Labelled parallels and meridians over a map that does not move, where open sea has no landmark. */
export const Graticule = ({ viewport }: { viewport: MapViewport }) => {
  const { width, height } = viewport;
  const { parallels, meridians } = listGraticuleLines(viewport);
  const labelledParallels = parallels.filter(
    ({ offset }) => offset > 2 * LABEL_HEIGHT && offset < height - ATTRIBUTION_SIZE.height,
  );
  const labelledMeridians = meridians.filter(({ offset }) => offset < width - LABEL_WIDTH);

  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width={width} height={height}>
        <G stroke={colors.primaryDark} strokeOpacity={0.18}>
          {parallels.map(({ label, offset }) => (
            <Line key={label} x1={0} x2={width} y1={offset} y2={offset} />
          ))}
          {meridians.map(({ label, offset }) => (
            <Line key={label} x1={offset} x2={offset} y1={0} y2={height} />
          ))}
        </G>
        <G fill={colors.primaryDark} fontFamily={fonts.medium} fontSize={LABEL_FONT_SIZE}>
          {labelledParallels.map(({ label, offset }) => (
            <Text key={label} x={LABEL_MARGIN} y={offset - LABEL_MARGIN}>
              {label}
            </Text>
          ))}
          {labelledMeridians.map(({ label, offset }) => (
            <Text key={label} x={offset + LABEL_MARGIN} y={LABEL_HEIGHT}>
              {label}
            </Text>
          ))}
        </G>
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
