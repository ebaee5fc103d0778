import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import LoadingState from '../../components/common/LoadingState';
import SecondaryText from '../../components/common/SecondaryText';
import SectionTitle from '../../components/common/SectionTitle';
import {spacing} from '../../components/common/theme';
import AttributeList from '../../components/registry/AttributeList';
import type {RegistryObject} from '../../models/registryObject';
import {useRegistrationPagesInfiniteQuery} from '../../redux/queries/registrationQueries';
import HistoryEntry from './HistoryEntry';
import ObjectFacts from './ObjectFacts';

interface ObjectDetailsProps {
  object: RegistryObject;
}

/** Facts and attributes, and then everyone's registrations, newest first. */
const ObjectDetails = ({object}: ObjectDetailsProps) => {
  const {t} = useTranslation();
  const query = useRegistrationPagesInfiniteQuery({objectId: object.id});
  const history = query.currentData?.pages.flat();

  return (
    <FlatList
      testID="object-details"
      data={history}
      renderItem={({item}) => (
        <HistoryEntry registration={item} isLast={item === history?.at(-1)} />
      )}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      ListHeaderComponent={
        <View style={styles.header}>
          <ObjectFacts object={object} />
          <AttributeList attributes={object.attributes} />
          <SectionTitle title={t('registry.detail.history')} />
        </View>
      }
      ListEmptyComponent={
        history ? (
          <SecondaryText variant="bodyLarge" style={styles.empty}>
            {t('registry.detail.noHistory')}
          </SecondaryText>
        ) : (
          <LoadingState query={query} />
        )
      }
      contentContainerStyle={styles.list}
    />
  );
};

const styles = StyleSheet.create({
  list: {padding: spacing.lg},
  header: {gap: spacing.md, marginBottom: spacing.md},
  empty: {marginHorizontal: spacing.xs},
});

export default ObjectDetails;
