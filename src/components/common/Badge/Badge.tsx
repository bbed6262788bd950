import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, type ColorName } from '../../../styles';
import { AppText } from '../AppText';

/** The text colour for each fill. */
const TEXT_COLORS = {
  error: 'inverse',
  primary: 'inverse',
  success: 'inverse',
  suspect: 'inverse',
  muted: 'inverse',
  ink: 'inverse',
  warning: 'ink',
  caution: 'ink',
  fresh: 'ink',
  delayed: 'ink',
  stale: 'ink',
  border: 'ink',
} as const satisfies Partial<Record<ColorName, ColorName>>;

export type BadgeFill = keyof typeof TEXT_COLORS;

interface BadgeProps {
  label: string;
  fill: BadgeFill;
}

export const Badge = ({ label, fill }: BadgeProps) => (
  <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
    <AppText variant="captionStrong" color={TEXT_COLORS[fill]}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingVertical: spacing.xxs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
  },
});
