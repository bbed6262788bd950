import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../../styles';
import { Card } from '../Card';

interface RowCardProps {
  children: ReactNode;
}

/** A card of a few rows divided by rules. For a long list, use `CardList`. */
export const RowCard = ({ children }: RowCardProps) => (
  <Card style={styles.card}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((row, index) => (
        <View key={row.key} style={index > 0 && styles.rule}>
          {row}
        </View>
      ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  rule: { borderTopWidth: 1, borderTopColor: colors.border },
});
