import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, type ColorName } from '../../../styles';
import { AppText } from '../AppText';

const MAX_COUNT = 99;

interface CountDotProps {
  /** A count, or `!` for a hint. Zero shows nothing. */
  value: number | '!';
  fill: ColorName;
}

/** Sits on the top right corner of its parent, whose accessibility label must state the value. */
export const CountDot = ({ value, fill }: CountDotProps) =>
  value === 0 ? null : (
    <View style={[styles.dot, { backgroundColor: colors[fill] }]}>
      <AppText variant="captionStrong" color="inverse" allowFontScaling={false}>
        {value !== '!' && value > MAX_COUNT ? `${MAX_COUNT}+` : value}
      </AppText>
    </View>
  );

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: -spacing.xxs,
    right: -spacing.xs,
    minWidth: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.surface,
    pointerEvents: 'none',
  },
});
