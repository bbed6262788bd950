import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes } from '../../../styles';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a thumb-sized target and feedback while pressed. */
export const Touchable = ({ style, ...pressableProps }: TouchableProps) => (
  <Pressable
    role="button"
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.65 },
});
