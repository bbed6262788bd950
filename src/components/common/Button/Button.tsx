import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing, type ColorName } from '../../../styles';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface Palette {
  text: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const PALETTES = {
  primary: { text: 'inverse', fill: 'primary' },
  secondary: { text: 'ink', fill: 'secondaryLight' },
  danger: { text: 'inverse', fill: 'error' },
  outline: { text: 'primary', fill: 'page', border: 'primary' },
  text: { text: 'primary' },
  dialogPrimary: { text: 'inverse', fill: 'dialogPrimary' },
  dialogSecondary: { text: 'inverse', fill: 'dialogSecondary' },
} satisfies Record<string, Palette>;

const DISABLED_PALETTE: Palette = { text: 'muted', fill: 'border' };

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof PALETTES;
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) => {
  const { text, fill, border }: Palette = isDisabled ? DISABLED_PALETTE : PALETTES[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {Icon && !isBusy && <Icon size={sizes.smallIcon} color={colors[text]} />}
      <AppText variant="button" color={text} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: { flexShrink: 1 },
});
