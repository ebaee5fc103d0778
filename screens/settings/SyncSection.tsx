import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import ContentCard from '../../components/common/ContentCard';
import SectionTitle from '../../components/common/SectionTitle';
import {spacing} from '../../components/common/theme';
import {syncNow} from '../../redux/actions/syncActions';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {useFailedUploadsQuery} from '../../redux/queries/syncQueries';
import {selectNeedsSignIn} from '../../redux/slices/sessionSlice';
import {selectIsOnline} from '../../redux/slices/syncSlice';
import FailedUploadItem from './FailedUploadItem';
import SyncStatusRow from './SyncStatusRow';

const INLINE_FAILURE_COUNT = 2;

const SyncSection = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const needsSignIn = useAppSelector(selectNeedsSignIn);
  const {data: failedUploads = []} = useFailedUploadsQuery();

  return (
    <>
      <ContentCard isFullBleed>
        <SyncStatusRow />
        <ActionButton
          variant="tonal"
          icon="sync"
          label={t('sync.syncNow')}
          isDisabled={!isOnline}
          onPress={() =>
            needsSignIn
              ? navigation.navigate('SignInAgain')
              : dispatch(syncNow())
          }
          style={styles.button}
        />
      </ContentCard>
      {failedUploads.length > 0 && (
        <SectionTitle title={t('sync.failedUploads.title')} />
      )}
      {failedUploads.slice(0, INLINE_FAILURE_COUNT).map(upload => (
        <FailedUploadItem key={upload.entityId} upload={upload} />
      ))}
      {failedUploads.length > INLINE_FAILURE_COUNT && (
        <ActionButton
          variant="text"
          label={t('sync.failedUploads.showAll', {count: failedUploads.length})}
          onPress={() => navigation.navigate('FailedUploads')}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: {marginHorizontal: spacing.lg, marginBottom: spacing.lg},
});

export default SyncSection;
