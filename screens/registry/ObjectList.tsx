import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import ContentCard from '../../components/common/ContentCard';
import LoadingState from '../../components/common/LoadingState';
import StateMessage from '../../components/common/StateMessage';
import {spacing} from '../../components/common/theme';
import {useGrowingLimit} from '../../components/common/useGrowingLimit';
import ObjectRow from '../../components/registry/ObjectRow';
import {useObjectsQuery} from '../../redux/queries/objectQueries';
import {useListOrigin} from '../common/useListOrigin';
import {useSyncRefresh} from '../common/useSyncRefresh';

interface ObjectListProps {
  text: string;
  kind: string | null;
  onClearFilter(): void;
}

/** The matching objects, nearest first. */
const ObjectList = ({text, kind, onClearFilter}: ObjectListProps) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const origin = useListOrigin();
  const refreshProps = useSyncRefresh();
  const filterKey = JSON.stringify([text, kind]);
  const {limit, increaseLimit} = useGrowingLimit(filterKey);
  const query = useObjectsQuery({text, kind, origin, limit});
  const objects = query.data;

  if (!objects || query.isError) {
    return <LoadingState query={query} />;
  }
  return (
    <FlatList
      // Another filter starts at the top.
      key={filterKey}
      {...refreshProps}
      testID="object-list"
      data={objects}
      renderItem={({item}) => (
        <ContentCard isFullBleed style={styles.row}>
          <ObjectRow
            object={item}
            origin={origin}
            onPress={() => navigate('ObjectDetail', {objectId: item.id})}
          />
        </ContentCard>
      )}
      onEndReached={() => objects.length === limit && increaseLimit()}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListEmptyComponent={
        <StateMessage
          icon="magnify"
          title={t('registry.noMatch.title')}
          message={t('registry.noMatch.message')}>
          <ActionButton
            variant="tonal"
            label={t('registry.noMatch.clear')}
            onPress={onClearFilter}
          />
        </StateMessage>
      }
      contentContainerStyle={styles.list}
    />
  );
};

const styles = StyleSheet.create({
  list: {flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  row: {marginTop: spacing.sm},
});

export default ObjectList;
