import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import LoadingState from '../../components/common/LoadingState';
import SearchField from '../../components/common/SearchField';
import StateMessage from '../../components/common/StateMessage';
import {spacing} from '../../components/common/theme';
import KindFilter from '../../components/registry/KindFilter';
import {OBJECT_ICON} from '../../components/registry/kindIcons';
import {useObjectTexts} from '../../components/registry/useObjectTexts';
import {useKindCountsQuery} from '../../redux/queries/objectQueries';
import Screen from '../common/Screen';
import SyncButton from '../common/SyncButton';
import ObjectList from './ObjectList';
import RegistryMap from './RegistryMap';

const RegistryScreen = () => {
  const {t} = useTranslation();
  const {formatCount} = useObjectTexts();
  const query = useKindCountsQuery();
  const [text, setText] = useState('');
  const [kind, setKind] = useState<string | null>(null);
  const [showsMap, setShowsMap] = useState(false);
  const kindCounts = query.data;

  if (!kindCounts?.length) {
    return (
      <Screen title={t('registry.title')}>
        {kindCounts ? (
          <StateMessage
            icon={OBJECT_ICON}
            {...t('registry.empty', {returnObjects: true})}>
            <SyncButton />
          </StateMessage>
        ) : (
          <LoadingState query={query} />
        )}
      </Screen>
    );
  }
  const objectCount = kindCounts
    .filter(count => kind === null || count.kind === kind)
    .reduce((sum, count) => sum + count.objectCount, 0);
  const viewAction = {
    icon: showsMap ? 'format-list-bulleted' : 'map-outline',
    label: t(showsMap ? 'registry.showList' : 'registry.showMap'),
    onPress: () => setShowsMap(!showsMap),
  };
  const clearFilter = () => {
    setText('');
    setKind(null);
  };

  return (
    <Screen
      title={t('registry.title')}
      subtitle={formatCount(objectCount)}
      actions={[viewAction]}>
      {!showsMap && (
        <View style={styles.search}>
          <SearchField
            placeholder={t('registry.search')}
            value={text}
            onChangeText={setText}
          />
        </View>
      )}
      <KindFilter
        kindCounts={kindCounts}
        selectedKind={kind}
        onSelect={setKind}
      />
      {showsMap ? (
        <RegistryMap kind={kind} />
      ) : (
        <ObjectList text={text} kind={kind} onClearFilter={clearFilter} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: {paddingTop: spacing.lg, paddingHorizontal: spacing.lg},
});

export default RegistryScreen;
