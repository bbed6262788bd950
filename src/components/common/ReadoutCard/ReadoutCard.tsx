import { StyleSheet, View } from 'react-native';
import { layout, spacing } from '../../../styles';
import { AppText } from '../AppText';
import { RowCard } from '../RowCard';

interface ReadoutCardProps {
  /** Values by label, in order. A null value leaves its row out. */
  readouts: Record<string, string | null>;
}

export const ReadoutCard = ({ readouts }: ReadoutCardProps) => (
  <RowCard>
    {Object.entries(readouts)
      .filter(([, value]) => value !== null)
      .map(([label, value]) => (
        <View key={label} accessible style={[layout.wrappingRow, styles.row]}>
          <AppText color="muted">{label}</AppText>
          <AppText variant="label" align="right" selectable style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
  </RowCard>
);

const styles = StyleSheet.create({
  row: { rowGap: 0, paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
  value: { flexGrow: 1, flexShrink: 1 },
});
