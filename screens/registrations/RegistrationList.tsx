import {isSameDay} from 'date-fns/isSameDay';
import {type ReactElement, useMemo, useState} from 'react';
import {FlatList, type ListRenderItem, StyleSheet, View} from 'react-native';
import LoadingState from '../../components/common/LoadingState';
import SectionTitle from '../../components/common/SectionTitle';
import {spacing} from '../../components/common/theme';
import {useFormatter} from '../../components/common/useFormatter';
import type {Registration, RegistrationFilter} from '../../models/registration';
import {syncNow} from '../../redux/actions/syncActions';
import {useAppDispatch} from '../../redux/hooks';
import {useRegistrationPagesInfiniteQuery} from '../../redux/queries/registrationQueries';
import RegistrationRow from './RegistrationRow';

interface RegistrationListProps {
  filter: RegistrationFilter;
  header: ReactElement;
  emptyState: ReactElement;
  /** The height in dp that a floating button covers. */
  bottomInset?: number;
}

/** Registrations under day headings, newest first, loaded a page at a time. */
const RegistrationList = ({
  filter,
  header,
  emptyState,
  bottomInset = 0,
}: RegistrationListProps) => {
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const query = useRegistrationPagesInfiniteQuery(filter);
  const registrations = useMemo(
    () => query.currentData?.pages.flat(),
    [query.currentData],
  );
  const [isRefreshing, setIsRefreshing] = useState(false);

  if (!registrations) {
    return <LoadingState query={query} />;
  }

  const refreshList = async () => {
    setIsRefreshing(true);
    await dispatch(syncNow());
    setIsRefreshing(false);
  };
  const renderRow: ListRenderItem<Registration> = ({item, index}) => {
    const startsDay =
      index === 0 ||
      !isSameDay(item.createdAt, registrations[index - 1].createdAt);
    return (
      <View style={styles.row}>
        {startsDay && (
          <SectionTitle title={formatter.formatDayHeading(item.createdAt)} />
        )}
        <RegistrationRow registration={item} />
      </View>
    );
  };

  return (
    <FlatList
      testID="registration-list"
      data={registrations}
      renderItem={renderRow}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      refreshing={isRefreshing}
      onRefresh={refreshList}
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
  list: {flexGrow: 1, paddingHorizontal: spacing.lg},
  row: {marginTop: spacing.md, gap: spacing.sm},
});

export default RegistrationList;
