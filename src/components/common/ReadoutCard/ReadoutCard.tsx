import { StyleSheet, View } from 'react-native';
import { colors, layout, spacing } from '../../../styles';
import { AppText } from '../AppText';
import { Card } from '../Card';

interface ReadoutCardProps {
  /** Values by label, in order. A null value leaves its row out. */
  readouts: Record<string, string | null>;
}

export const ReadoutCard = ({ readouts }: ReadoutCardProps) => (
  <Card style={styles.card}>
    {Object.entries(readouts)
      .filter(([, value]) => value !== null)
      .map(([label, value], index) => (
        <View
          key={label}
          accessible
          style={[layout.wrappingRow, styles.row, index > 0 && styles.rule]}
        >
          <AppText color="muted">{label}</AppText>
          <AppText variant="label" align="right" selectable style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xxs },
  row: { rowGap: 0, paddingVertical: spacing.sm },
  rule: { borderTopWidth: 1, borderTopColor: colors.border },
  value: { flexGrow: 1, flexShrink: 1 },
});
