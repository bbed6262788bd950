import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes } from '../../styles';
import { AppText, Touchable } from '../common';

interface MapButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** A white disc that floats over a map. */
export const MapButton = ({ icon: Icon, label, onPress }: MapButtonProps) => (
  <Touchable aria-label={label} onPress={() => onPress()} style={styles.disc}>
    <Icon size={sizes.icon} color={colors.ink} strokeWidth={1.75} />
  </Touchable>
);

interface MapToggleProps extends MapButtonProps {
  /** One short word from `label`, shown under the icon. */
  caption: string;
  isOn: boolean;
}

/** A disc that fills while its layer is on. */
export const MapToggle = ({ icon: Icon, label, caption, isOn, onPress }: MapToggleProps) => {
  const color = isOn ? 'inverse' : 'muted';
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onPress()}
      style={[styles.disc, isOn && styles.filled]}
    >
      <Icon size={18} color={colors[color]} />
      <AppText
        variant="captionStrong"
        color={color}
        allowFontScaling={false}
        style={styles.caption}
      >
        {caption}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  disc: {
    ...shadows.floating,
    width: sizes.disc,
    height: sizes.disc,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.page,
  },
  filled: { backgroundColor: colors.primary },
  caption: { fontSize: 10, lineHeight: 13 },
});
