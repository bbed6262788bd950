import { UNKNOWN_VALUE } from '@headland/contract';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../../styles';
import { AppText } from '../AppText';
import { Card } from '../Card';

interface CountTilesProps {
  /** `color` applies to a count above zero. */
  tiles: { label: string; count: number | undefined; color: ColorName }[];
}

export const CountTiles = ({ tiles }: CountTilesProps) => (
  <View style={styles.row}>
    {tiles.map(({ label, count, color }) => (
      <Card key={label} accessible style={styles.tile}>
        <AppText variant="title" color={count ? color : 'muted'}>
          {count ?? UNKNOWN_VALUE}
        </AppText>
        <AppText variant="caption" color="muted" align="center">
          {label}
        </AppText>
      </Card>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: 0,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xxs,
  },
});
