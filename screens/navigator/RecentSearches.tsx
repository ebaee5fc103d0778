import {useTranslation} from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import ScrollContent from '../../components/common/ScrollContent';
import SectionTitle from '../../components/common/SectionTitle';
import StateMessage from '../../components/common/StateMessage';
import SearchResultList, {
  type SearchResultListProps,
} from '../../components/navigator/SearchResultList';
import {deleteRecentSearches} from '../../redux/actions/navigatorActions';
import {useAppDispatch} from '../../redux/hooks';
import {useRecentSearchesQuery} from '../../redux/queries/searchQueries';

const RecentSearches = (listProps: Omit<SearchResultListProps, 'results'>) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {data: results = [], isLoading} = useRecentSearchesQuery();

  if (results.length === 0) {
    return (
      !isLoading && (
        <StateMessage
          icon="map-search-outline"
          title={t('navigator.search.intro.title')}
          message={t('navigator.search.intro.message')}
        />
      )
    );
  }
  return (
    <ScrollContent>
      <SectionTitle title={t('navigator.search.recent')} />
      <SearchResultList {...listProps} results={results} />
      <ActionButton
        variant="text"
        label={t('navigator.search.clearRecent')}
        onPress={() => dispatch(deleteRecentSearches())}
      />
    </ScrollContent>
  );
};

export default RecentSearches;
