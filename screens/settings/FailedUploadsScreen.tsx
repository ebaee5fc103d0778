import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import LoadingState from '../../components/common/LoadingState';
import StateMessage from '../../components/common/StateMessage';
import {spacing} from '../../components/common/theme';
import {retryUploads} from '../../redux/actions/syncActions';
import {useAppDispatch} from '../../redux/hooks';
import {useFailedUploadsQuery} from '../../redux/queries/syncQueries';
import Screen from '../common/Screen';
import type {ScreenProps} from '../common/ScreenProps';
import FailedUploadItem from './FailedUploadItem';

const FailedUploadsScreen = ({navigation}: ScreenProps<'FailedUploads'>) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const query = useFailedUploadsQuery();
  const uploads = query.data ?? [];

  return (
    <Screen
      title={t('sync.failedUploads.title')}
      subtitle={t('sync.failedUploads.subtitle')}
      footer={
        uploads.length > 0 && (
          <ActionButton
            label={t('sync.failedUploads.retryAll')}
            onPress={() => dispatch(retryUploads(uploads))}
          />
        )
      }>
      {!query.data && <LoadingState query={query} />}
      {query.data?.length === 0 && (
        <StateMessage
          icon="cloud-check-outline"
          tone="success"
          title={t('sync.failedUploads.emptyTitle')}
          message={t('sync.failedUploads.emptyMessage')}>
          <ActionButton
            variant="tonal"
            label={t('common.close')}
            onPress={navigation.goBack}
          />
        </StateMessage>
      )}
      {uploads.length > 0 && (
        <FlatList
          data={uploads}
          keyExtractor={upload => upload.entityId}
          renderItem={({item}) => <FailedUploadItem upload={item} />}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: {padding: spacing.lg, gap: spacing.md},
});

export default FailedUploadsScreen;
