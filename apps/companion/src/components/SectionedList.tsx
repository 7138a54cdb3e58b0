import { List, RowGroupItem, SectionTitle, spacing } from '@tidystamp/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export interface Section<Item> {
  key: string;
  title: string;
  items: Item[];
}

type ListEntry<Item> =
  | { type: 'title'; key: string; title: string }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

interface SectionedListProps<Item> {
  /** A section without items is omitted. */
  sections: Section<Item>[];
  getItemKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  header?: ReactElement;
  emptyState: ReactElement;
  onRefresh: () => Promise<unknown>;
  /** A button fixed between the list and the tab bar. */
  action?: ReactNode;
}

/** The body of a tab: virtualized groups of rows under titles. */
export function SectionedList<Item>({
  sections,
  getItemKey,
  renderRow,
  header,
  emptyState,
  onRefresh,
  action,
}: SectionedListProps<Item>): ReactNode {
  const entries = sections
    .filter(({ items }) => items.length > 0)
    .flatMap(({ key, title, items }): ListEntry<Item>[] => [
      { type: 'title', key, title },
      ...items.map((item, index) => ({
        type: 'row' as const,
        key: getItemKey(item),
        item,
        isFirst: index === 0,
        isLast: index === items.length - 1,
      })),
    ]);

  return (
    <>
      <List
        variant="rows"
        data={entries}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        maintainVisibleContentPosition={{ disabled: true }}
        onRefresh={onRefresh}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        renderItem={({ item: entry, index }) =>
          entry.type === 'title' ? (
            <View style={[styles.title, index === 0 && styles.firstTitle]}>
              <SectionTitle title={entry.title} />
            </View>
          ) : (
            <RowGroupItem isFirst={entry.isFirst} isLast={entry.isLast}>
              {renderRow(entry.item)}
            </RowGroupItem>
          )
        }
      />
      {Boolean(action) && <View style={styles.action}>{action}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: spacing.md },
  firstTitle: { paddingTop: 0 },
  action: { padding: spacing.lg, paddingTop: spacing.sm },
});
