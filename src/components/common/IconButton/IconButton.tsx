import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, type ColorName } from '../../../styles';
import { Touchable } from '../Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  fill?: ColorName;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export const IconButton = ({
  icon: Icon,
  label,
  onPress,
  color = 'muted',
  fill,
  isBusy = false,
  isDisabled = false,
}: IconButtonProps) => (
  <Touchable
    aria-label={label}
    aria-busy={isBusy}
    disabled={isDisabled || isBusy}
    onPress={() => onPress()}
    style={[styles.button, fill && { backgroundColor: colors[fill] }]}
  >
    {isBusy ? (
      <ActivityIndicator aria-hidden color={colors[color]} />
    ) : (
      <Icon size={sizes.icon} color={colors[color]} />
    )}
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
