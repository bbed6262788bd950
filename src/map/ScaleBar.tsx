import { toRadians } from '@headland/contract';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, spacing, typography } from '../styles';
import { ATTRIBUTION_SIZE } from './mapTheme';
import type { MapCamera } from './scene';
import { computeScale } from './viewport/projection';

interface ScaleBarProps {
  camera: MapCamera;
  bottomInset: number;
}

/** Below this zoom the scale differs too much between the top and the bottom of the map. */
const MIN_ZOOM = 4;
const MAX_WIDTH = 110;
const NAUTICAL_MILES_PER_DEGREE = 60;
const DISTANCES_NM = [500, 200, 100, 50, 20, 10, 5, 2, 1, 0.5, 0.2, 0.1];

export const ScaleBar = memo(({ camera: { center, zoom }, bottomInset }: ScaleBarProps) => {
  const pointsPerNm =
    computeScale(zoom) / (NAUTICAL_MILES_PER_DEGREE * Math.cos(toRadians(center.lat)));
  const distanceNm = DISTANCES_NM.find(distance => distance * pointsPerNm <= MAX_WIDTH);
  if (zoom < MIN_ZOOM || distanceNm === undefined) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.scale, { bottom: bottomInset + ATTRIBUTION_SIZE.height }]}>
      <Text allowFontScaling={false} style={styles.text}>
        {distanceNm} NM
      </Text>
      <View style={[styles.bar, { width: distanceNm * pointsPerNm }]} />
    </View>
  );
});

const styles = StyleSheet.create({
  scale: { position: 'absolute', left: spacing.xs, pointerEvents: 'none' },
  text: { ...typography.caption, color: colors.ink, marginLeft: spacing.xxs, marginBottom: -3 },
  bar: { height: 5, borderWidth: 1, borderTopWidth: 0, borderColor: colors.ink },
});
