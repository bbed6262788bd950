import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../styles';
import { AppText } from '../common';

interface ReadoutColumnsProps {
  /** Values by label, in order. */
  readouts: Record<string, string>;
}

const MAX_SINGLE_ROW_FONT_SCALE = 1.2;
/** Larger text would leave little of the map above the panel. */
const MAX_FONT_SCALE = 1.4;
const MAX_UNWRAPPED_LENGTH = 12;

export const ReadoutColumns = ({ readouts }: ReadoutColumnsProps) => {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.row, fontScale > MAX_SINGLE_ROW_FONT_SCALE && styles.wrapping]}>
      {Object.entries(readouts).map(([label, value]) => (
        <View
          key={label}
          accessible
          style={[styles.column, value.length > MAX_UNWRAPPED_LENGTH && styles.longColumn]}
        >
          <AppText variant="caption" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {label}
          </AppText>
          <AppText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: spacing.sm, rowGap: spacing.xs },
  wrapping: { flexWrap: 'wrap' },
  column: { flexGrow: 1 },
  longColumn: { flexShrink: 1, minWidth: 90 },
});
