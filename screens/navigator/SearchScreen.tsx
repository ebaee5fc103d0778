import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import SearchField from '../../components/common/SearchField';
import {spacing} from '../../components/common/theme';
import type {SearchResult} from '../../models/searchResult';
import {saveRecentSearch} from '../../redux/actions/navigatorActions';
import {startRoute} from '../../redux/actions/routeActions';
import {useAppDispatch} from '../../redux/hooks';
import Screen from '../common/Screen';
import type {ScreenProps} from '../common/ScreenProps';
import {useInitialFix, useKeepGpsOn} from '../common/usePosition';
import RecentSearches from './RecentSearches';
import SearchResults from './SearchResults';
import {useSearch} from './useSearch';

const SearchScreen = ({navigation}: ScreenProps<'Search'>) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  // A fixed origin keeps the order of the rows stable.
  const origin = useInitialFix();
  const [input, setInput] = useState('');
  const text = input.trim();
  const search = useSearch({text, origin});

  // GPS stays on, so that the route starts from the current position.
  useKeepGpsOn();

  const selectResult = (result: SearchResult) => {
    dispatch(startRoute(result));
    dispatch(saveRecentSearch(result));
    navigation.goBack();
  };

  const selectOnlyResult = () => {
    const {results, isStoredPending} = search;
    if (!isStoredPending && results.length === 1 && !results[0].outOfRange) {
      selectResult(results[0]);
    }
  };

  return (
    <Screen title={t('common.search')}>
      <View style={styles.field}>
        <SearchField
          autoFocus
          placeholder={t('navigator.search.placeholder')}
          value={input}
          onChangeText={setInput}
          onSubmitEditing={selectOnlyResult}
        />
      </View>
      {text ? (
        <SearchResults {...search} origin={origin} onSelect={selectResult} />
      ) : (
        <RecentSearches origin={origin} onSelect={selectResult} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  field: {paddingTop: spacing.lg, paddingHorizontal: spacing.lg},
});

export default SearchScreen;
