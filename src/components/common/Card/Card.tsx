import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, shadows, spacing } from '../../../styles';

export const Card = ({ style, ...viewProps }: ViewProps) => (
  <View style={[styles.card, style]} {...viewProps} />
);

const styles = StyleSheet.create({
  card: {
    ...shadows.card,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
});
