import {isSameDay} from 'date-fns/isSameDay';
import {type ReactElement, useMemo} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import LoadingState from '../../components/common/LoadingState';
import SectionTitle from '../../components/common/SectionTitle';
import {spacing} from '../../components/common/theme';
import {useFormatter} from '../../components/common/useFormatter';
import {useSyncRefresh} from './useSyncRefresh';

interface DayListProps<Item> {
  /** An infinite query whose items are ordered by time. */
  query: {
    currentData?: {pages: Item[][]};
    isError: boolean;
    hasNextPage: boolean;
    fetchNextPage(): unknown;
    refetch(): unknown;
  };
  getTime(item: Item): number;
  renderItem(item: Item): ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
  /** The height in dp that a floating button covers. */
  bottomInset?: number;
  testID?: string;
}

/** Records under day headings, loaded a page at a time. Pulling it down syncs. */
const DayList = <Item extends {id: string}>({
  query,
  getTime,
  renderItem,
  emptyState,
  header,
  bottomInset = 0,
  testID,
}: DayListProps<Item>) => {
  const formatter = useFormatter();
  const items = useMemo(
    () => query.currentData?.pages.flat(),
    [query.currentData],
  );
  const refreshProps = useSyncRefresh();

  if (!items) {
    return (
      <View style={[styles.fill, {paddingBottom: bottomInset}]}>
        <LoadingState query={query} />
      </View>
    );
  }

  const isFirstOfDay = (index: number) =>
    index === 0 || !isSameDay(getTime(items[index]), getTime(items[index - 1]));

  return (
    <FlatList
      {...refreshProps}
      testID={testID}
      data={items}
      renderItem={({item, index}) => (
        <View style={styles.row}>
          {isFirstOfDay(index) && (
            <SectionTitle title={formatter.formatDayHeading(getTime(item))} />
          )}
          {renderItem(item)}
        </View>
      )}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}

      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={[
        styles.list,
        {paddingBottom: spacing.lg + bottomInset},
      ]}
    />
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  list: {flexGrow: 1, paddingHorizontal: spacing.lg},
  row: {marginTop: spacing.md, gap: spacing.sm},
});

export default DayList;
