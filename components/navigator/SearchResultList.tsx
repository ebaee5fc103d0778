import type {Coordinate} from '../../models/position';
import {getSearchResultKey, type SearchResult} from '../../models/searchResult';
import RowGroup from '../common/RowGroup';
import SearchResultRow from './SearchResultRow';

export interface SearchResultListProps {
  results: SearchResult[];
  origin: Coordinate | null;
  onSelect(result: SearchResult): void;
}

const SearchResultList = ({
  results,
  origin,
  onSelect,
}: SearchResultListProps) => (
  <RowGroup>
    {results.map(result => (
      <SearchResultRow
        key={getSearchResultKey(result)}
        result={result}
        origin={origin}
        onPress={() => onSelect(result)}
      />
    ))}
  </RowGroup>
);

export default SearchResultList;
