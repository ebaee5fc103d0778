import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import {useProjectPhotoPagesInfiniteQuery} from '../../redux/queries/photoQueries';

interface PhotoListRowProps {
  /** Null for the photos without a project; that row is hidden while there are none. */
  projectId: string | null;
}

const PhotoListRow = ({projectId}: PhotoListRowProps) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {data, hasNextPage} = useProjectPhotoPagesInfiniteQuery(projectId);
  const count = data?.pages.flat().length ?? 0;

  return (
    (projectId !== null || count > 0) && (
      <RowGroup>
        <ListRow
          icon="image-multiple-outline"
          title={t(
            projectId
              ? 'projects.photos.title'
              : 'projects.photos.withoutProject',
          )}
          description={
            hasNextPage
              ? t('photos.countOverLimit', {limit: count})
              : t('photos.count', {count})
          }
          onPress={() => navigate('ProjectPhotos', {projectId})}
        />
      </RowGroup>
    )
  );
};

export default PhotoListRow;
