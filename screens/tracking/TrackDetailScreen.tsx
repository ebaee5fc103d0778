import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useTrackTexts} from '../../components/tracking/useTrackTexts';
import {canChangeRecord} from '../../models/authorship';
import {deleteTrack} from '../../redux/actions/trackActions';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {useTrackQuery} from '../../redux/queries/trackQueries';
import {selectUser} from '../../redux/slices/sessionSlice';
import DeleteSheet from '../common/DeleteSheet';
import MissingRecordScreen from '../common/MissingRecordScreen';
import Screen from '../common/Screen';
import type {ScreenProps} from '../common/ScreenProps';
import TrackDetails from './TrackDetails';

const TrackDetailScreen = ({route}: ScreenProps<'TrackDetail'>) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {formatWork} = useTrackTexts();
  const user = useAppSelector(selectUser);
  const query = useTrackQuery(route.params.trackId);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const track = query.currentData;

  if (!track) {
    return (
      <MissingRecordScreen
        title={t('tracking.detail.title')}
        query={query}
        missingTexts={{
          title: t('tracking.detail.missingTitle'),
          message: t('tracking.detail.missingMessage'),
        }}
      />
    );
  }
  const canDelete = canChangeRecord(user, track) && track.state !== 'recording';
  const deleteAction = {
    icon: 'delete-outline',
    label: t('tracking.detail.delete'),
    onPress: () => setIsDeleteSheetOpen(true),
  };

  return (
    <Screen
      title={track.name}
      subtitle={formatWork(track)}
      actions={canDelete ? [deleteAction] : []}>
      <TrackDetails key={track.id} track={track} />
      {isDeleteSheetOpen && (
        <DeleteSheet
          title={t('tracking.detail.deleteTitle')}
          message={t('tracking.detail.deleteMessage')}
          confirmLabel={t('tracking.detail.delete')}
          onDelete={() => dispatch(deleteTrack(track.id))}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      )}
    </Screen>
  );
};

export default TrackDetailScreen;
