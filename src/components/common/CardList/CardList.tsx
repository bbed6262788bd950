import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radii, spacing } from '../../../styles';
import { MoreRow, type NextPage } from '../MoreRow';

type ListProps<Item> = Pick<
  FlashListProps<Item>,
  'keyExtractor' | 'onRefresh' | 'refreshing' | 'testID'
>;

interface CardListProps<Item> extends ListProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  header?: ReactNode;
  /** Present while there are more items, which scrolling to the end loads. */
  nextPage?: NextPage | null;
  emptyState: ReactElement;
}

/** A virtualised list whose rows, divided by rules, form one card. */
export const CardList = <Item,>({
  items,
  renderRow,
  header,
  nextPage,
  emptyState,
  ...listProps
}: CardListProps<Item>) => {
  const lastIndex = items.length - 1;
  const renderItem = useCallback(
    ({ item, index }: { item: Item; index: number }) => (
      <View style={layout.column}>
        <View
          style={[
            styles.row,
            index === 0 ? styles.first : styles.rule,
            index === lastIndex && styles.last,
          ]}
        >
          {renderRow(item)}
        </View>
      </View>
    ),
    [renderRow, lastIndex],
  );

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={
        <View style={[layout.column, styles.header, Boolean(header) && styles.filledHeader]}>
          {header}
        </View>
      }
      ListEmptyComponent={emptyState}
      ListFooterComponent={nextPage && <MoreRow label="Show older" nextPage={nextPage} />}
      onEndReached={nextPage?.isPending ? undefined : nextPage?.run}
      // A new first row must come into view, not be added above the visible ones.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  header: { gap: spacing.sm, paddingTop: spacing.md },
  filledHeader: { paddingBottom: spacing.md },
  row: { backgroundColor: colors.surface },
  rule: { borderTopWidth: 1, borderTopColor: colors.border },
  first: { borderTopLeftRadius: radii.md, borderTopRightRadius: radii.md },
  last: { borderBottomLeftRadius: radii.md, borderBottomRightRadius: radii.md },
});
