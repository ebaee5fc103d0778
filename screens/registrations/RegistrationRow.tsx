import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import RegistrationCard from '../../components/registrations/RegistrationCard';
import type {Registration} from '../../models/registration';
import {useAppSelector} from '../../redux/hooks';
import {selectUser} from '../../redux/slices/sessionSlice';
import PhotoThumbnail from '../photos/PhotoThumbnail';

interface RegistrationRowProps {
  registration: Registration;
}

/** A list row that opens the registration. */
const RegistrationRow = ({registration}: RegistrationRowProps) => {
  const {navigate} = useNavigation();
  const user = useAppSelector(selectUser);
  const {id, firstPhotoId, createdBy} = registration;

  return (
    <RegistrationCard
      registration={registration}
      photo={firstPhotoId && <PhotoThumbnail photoId={firstPhotoId} />}
      isOwn={createdBy === user?.id}
      onPress={() => navigate('RegistrationDetail', {registrationId: id})}
    />
  );
};

export default memo(RegistrationRow);
