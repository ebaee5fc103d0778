import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import LoadingState from '../../components/common/LoadingState';
import SearchField from '../../components/common/SearchField';
import StateMessage from '../../components/common/StateMessage';
import {spacing} from '../../components/common/theme';
import ProjectCard from '../../components/projects/ProjectCard';
import {sortByDistance} from '../../models/geometry';
import {useAppSelector} from '../../redux/hooks';
import {
  useProjects,
  useProjectsQuery,
} from '../../redux/queries/projectQueries';
import {selectCanWrite} from '../../redux/slices/sessionSlice';
import Screen from '../common/Screen';
import type {ScreenProps} from '../common/ScreenProps';
import {useListOrigin} from '../common/useListOrigin';
import PhotoListRow from './PhotoListRow';

/** A shorter list fits on the screen and needs no search field. */
const MIN_SEARCHABLE_COUNT = 8;

const ProjectsScreen = ({navigation: {navigate}}: ScreenProps<'Projects'>) => {
  const {t} = useTranslation();
  const canWrite = useAppSelector(selectCanWrite);
  const origin = useListOrigin();
  const [searchText, setSearchText] = useState('');
  const query = useProjectsQuery(searchText);
  const isSearchable =
    useProjects().length >= MIN_SEARCHABLE_COUNT || !!searchText;

  const emptyState = searchText ? (
    <StateMessage
      icon="magnify"
      title={t('projects.noMatch.title')}
      message={t('projects.noMatch.message')}
    />
  ) : (
    <StateMessage
      icon="folder-marker-outline"
      title={t('projects.empty.title')}
      message={t(
        canWrite ? 'projects.empty.message' : 'projects.empty.readOnlyMessage',
      )}
    />
  );

  return (
    <Screen
      title={t('projects.title')}
      subtitle={t('projects.subtitle')}
      footer={
        canWrite && (
          <ActionButton
            icon="plus"
            label={t('projects.new')}
            onPress={() => navigate('ProjectForm')}
          />
        )
      }>
      {isSearchable && (
        <View style={styles.search}>
          <SearchField
            placeholder={t('projects.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      {query.data ? (
        <FlatList
          data={sortByDistance(query.data, origin, ({center}) => center)}
          renderItem={({item}) => (
            <ProjectCard
              project={item}
              origin={origin}
              onPress={() => navigate('ProjectDetail', {projectId: item.id})}
            />
          )}
          ListEmptyComponent={emptyState}
          ListFooterComponent={<PhotoListRow projectId={null} />}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      ) : (
        <LoadingState query={query} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: {padding: spacing.lg, paddingBottom: spacing.xs},
  list: {flexGrow: 1, padding: spacing.lg, gap: spacing.md},
});

export default ProjectsScreen;
