import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radii, shadows, sizes, spacing } from '../../styles';
import { AppText, Touchable } from '../common';

interface MapPillProps {
  message: string;
  action?: { icon: LucideIcon; onPress: () => void };
}

/** A short message that floats over a map. With `action` it is a button. */
export const MapPill = ({ message, action }: MapPillProps) => {
  const text = (
    <AppText variant="label" style={styles.text}>
      {message}
    </AppText>
  );
  return action ? (
    <Touchable onPress={() => action.onPress()} style={[layout.row, styles.pill]}>
      {text}
      <action.icon size={sizes.smallIcon} color={colors.primary} />
    </Touchable>
  ) : (
    <View accessible role="status" aria-live="polite" style={[layout.row, styles.pill]}>
      {text}
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    ...shadows.floating,
    flexShrink: 1,
    alignSelf: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.page,
  },
  text: { flexShrink: 1 },
});
