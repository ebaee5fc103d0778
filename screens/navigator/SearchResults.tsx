import {useTranslation} from 'react-i18next';
import InlineAlert from '../../components/common/InlineAlert';
import LoadingState from '../../components/common/LoadingState';
import ScrollContent from '../../components/common/ScrollContent';
import StateMessage from '../../components/common/StateMessage';
import SearchResultList, {
  type SearchResultListProps,
} from '../../components/navigator/SearchResultList';
import type {Search} from './useSearch';

const SearchResults = ({
  isStoredPending,
  isServerPending,
  isStoredOnly,
  ...listProps
}: Search & SearchResultListProps) => {
  const {t} = useTranslation();

  if (listProps.results.length > 0) {
    return (
      <ScrollContent>
        <SearchResultList {...listProps} />
        {isStoredOnly && (
          <InlineAlert
            tone="warning"
            icon="cloud-off-outline"
            message={t('navigator.search.storedOnly')}
          />
        )}
      </ScrollContent>
    );
  }
  if (isStoredPending || isServerPending) {
    return <LoadingState />;
  }
  return (
    <StateMessage
      icon="map-search-outline"
      title={t('navigator.search.empty.title')}
      message={t(
        isStoredOnly
          ? 'navigator.search.empty.storedOnlyMessage'
          : 'navigator.search.empty.message',
      )}
    />
  );
};

export default SearchResults;
