import { useScrollToTop } from '@react-navigation/native';
import { memo, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../theme/index.js';
import { Section } from './Card.js';

// FlatList and not FlashList, which can throw when a search shrinks it (Shopify/flash-list#2291).
const SCREENS_MOUNTED = 5;

const flatten = (sections) =>
  sections.flatMap(({ title, rows }) => [
    ...(title && rows.length > 0 ? [{ key: `heading:${title}`, title }] : []),
    ...rows.map((row, index) => ({
      key: row.id,
      row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  ]);

const keyOf = ({ key }) => key;

// Memoised, because FlatList renders all of its mounted items again at each step of a scroll.
const Item = memo(function Item({ item: { title, row, isFirst, isLast }, renderRow }) {
  const styles = useStyles();
  if (!row) return <Section title={title} />;
  return (
    <View style={isLast && styles.gap}>
      <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
        {renderRow(row)}
      </View>
    </View>
  );
});

/**
 * A list of any length that looks like RowCards under Section headings, and mounts only the rows
 * near the view. `sections` are `{ title, rows }`, and each row has an `id`. A change of `resetOn` scrolls it
 * back to the top.
 */
export function CardList({
  sections,
  renderRow,
  header,
  empty,
  footer,
  resetOn,
  onRefresh,
  onEndReached,
}) {
  const styles = useStyles();
  const list = useRef(null);
  const items = useMemo(() => flatten(sections), [sections]);
  const [isRefreshing, setRefreshing] = useState(false);
  useScrollToTop(list);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetOn]);

  function refresh() {
    setRefreshing(true);
    onRefresh().finally(() => setRefreshing(false));
  }

  const renderItem = useCallback(
    ({ item }) => <Item item={item} renderRow={renderRow} />,
    [renderRow],
  );

  return (
    <FlatList
      ref={list}
      tabIndex={0}
      data={items}
      renderItem={renderItem}
      keyExtractor={keyOf}
      ListHeaderComponent={header && <View style={[styles.header, styles.gap]}>{header}</View>}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      refreshing={isRefreshing}
      onRefresh={onRefresh && refresh}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      windowSize={SCREENS_MOUNTED}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  content: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
  header: { gap: SPACE.md },
  gap: { paddingBottom: SPACE.md },
  row: {
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.line,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 0, borderTopLeftRadius: RADIUS.md, borderTopRightRadius: RADIUS.md },
  last: { borderBottomLeftRadius: RADIUS.md, borderBottomRightRadius: RADIUS.md },
}));
