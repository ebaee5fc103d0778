import {useNavigation} from '@react-navigation/native';
import FailedUploadCard from '../../components/settings/FailedUploadCard';
import type {FailedUpload} from '../../models/outbox';
import {retryUploads} from '../../redux/actions/syncActions';
import {useAppDispatch} from '../../redux/hooks';

interface FailedUploadItemProps {
  upload: FailedUpload;
}

const FailedUploadItem = ({upload}: FailedUploadItemProps) => {
  const dispatch = useAppDispatch();
  const {navigate} = useNavigation();
  const id = upload.entityId;
  const openRecord = {
    registration: () => navigate('RegistrationDetail', {registrationId: id}),
    project: () => navigate('ProjectDetail', {projectId: id}),
    track: () => navigate('TrackDetail', {trackId: id}),
    workOrder: () => navigate('WorkOrderDetail', {workOrderId: id}),
    photo: undefined,
  }[upload.entity];

  return (
    <FailedUploadCard
      upload={upload}
      onOpen={openRecord}
      onRetry={() => dispatch(retryUploads([upload]))}
    />
  );
};

export default FailedUploadItem;
