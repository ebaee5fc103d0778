import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import LoadingState from '../../components/common/LoadingState';
import StateMessage from '../../components/common/StateMessage';
import {spacing} from '../../components/common/theme';
import {useAppSelector} from '../../redux/hooks';
import {useProjectPhotoPagesInfiniteQuery} from '../../redux/queries/photoQueries';
import {useProject} from '../../redux/queries/projectQueries';
import {selectCanWrite} from '../../redux/slices/sessionSlice';
import Screen from '../common/Screen';
import type {ScreenProps} from '../common/ScreenProps';
import PhotoTile, {PHOTO_COLUMN_COUNT} from '../photos/PhotoTile';

const ProjectPhotosScreen = ({
  navigation,
  route,
}: ScreenProps<'ProjectPhotos'>) => {
  const {t} = useTranslation();
  const canWrite = useAppSelector(selectCanWrite);
  const project = useProject(route.params.projectId);
  const query = useProjectPhotoPagesInfiniteQuery(route.params.projectId);
  const photos = query.data?.pages.flat();

  return (
    <Screen
      title={t('projects.photos.title')}
      subtitle={project?.name ?? t('projects.none')}
      footer={
        canWrite && (
          <ActionButton
            icon="camera-plus"
            label={t('photos.field.take')}
            onPress={() => navigation.navigate('StampedCamera')}
          />
        )
      }>
      {photos ? (
        <FlatList
          data={photos}
          numColumns={PHOTO_COLUMN_COUNT}
          renderItem={({index}) => <PhotoTile photos={photos} index={index} />}
          onEndReached={() => query.hasNextPage && query.fetchNextPage()}
          ListEmptyComponent={
            <StateMessage
              icon="image-multiple-outline"
              title={t('projects.photos.emptyTitle')}
              message={t('projects.photos.emptyMessage')}
            />
          }
          contentContainerStyle={styles.grid}
        />
      ) : (
        <LoadingState query={query} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  grid: {flexGrow: 1, padding: spacing.md},
});

export default ProjectPhotosScreen;
