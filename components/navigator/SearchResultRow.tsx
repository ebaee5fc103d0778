import {useTranslation} from 'react-i18next';
import {getDistanceM} from '../../models/geometry';
import type {Coordinate} from '../../models/position';
import type {SearchResult, SearchResultKind} from '../../models/searchResult';
import ListRow from '../common/ListRow';
import SecondaryText from '../common/SecondaryText';
import {useFormatter} from '../common/useFormatter';

const ICON_BY_KIND: Record<SearchResultKind, string> = {
  reference: 'map-marker-outline',
  road: 'road-variant',
  roadName: 'sign-direction',
  object: 'cube-outline',
  project: 'folder-marker-outline',
};

interface SearchResultRowProps {
  result: SearchResult;
  origin: Coordinate | null;
  onPress(): void;
}

const SearchResultRow = ({result, origin, onPress}: SearchResultRowProps) => {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {kind, outOfRange} = result;
  const detail =
    kind === 'project' ? t('navigator.search.project') : result.detail;

  return (
    <ListRow
      icon={outOfRange ? 'map-marker-alert-outline' : ICON_BY_KIND[kind]}
      tone={outOfRange ? 'warning' : 'brand'}
      title={result.label}
      description={
        outOfRange
          ? t('navigator.search.outOfRange', {...outOfRange})
          : [detail, result.municipalityName].filter(Boolean).join(' · ')
      }
      trailing={
        origin && (
          <SecondaryText>
            {formatter.formatDistance(getDistanceM(origin, result))}
          </SecondaryText>
        )
      }
      onPress={onPress}
    />
  );
};

export default SearchResultRow;
