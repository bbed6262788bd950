import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { colors, radii, sizes, spacing, type ColorName } from '../../../styles';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface MenuRowProps extends AccessibilityProps {
  label: string;
  status?: string;
  icon?: LucideIcon;
  color?: ColorName;
  /** Replaces the chevron that a row with `onPress` has. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Shown below the label. */
  children?: ReactNode;
}

export const MenuRow = ({
  label,
  status,
  icon: Icon,
  color = 'ink',
  trailing,
  onPress,
  children,
  ...accessibilityProps
}: MenuRowProps) => {
  const content = (
    <>
      {Icon && <Icon size={sizes.smallIcon} color={colors[color]} />}
      <View style={styles.text}>
        <AppText variant="label" color={color}>
          {label}
        </AppText>
        {status !== undefined && (
          <AppText variant="caption" color="muted">
            {status}
          </AppText>
        )}
        {children}
      </View>
      {trailing === undefined && onPress ? (
        <ChevronRight size={sizes.smallIcon} color={colors.muted} />
      ) : (
        trailing
      )}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} {...accessibilityProps}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, gap: spacing.xxs / 2 },
});
