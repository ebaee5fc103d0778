import {useRegistrationPhotosQuery} from '../../redux/queries/photoQueries';
import PhotoGrid from './PhotoGrid';

interface RegistrationPhotosProps {
  registrationId: string;
}

const RegistrationPhotos = ({registrationId}: RegistrationPhotosProps) => {
  const {currentData: photos = []} = useRegistrationPhotosQuery(registrationId);
  return <PhotoGrid photos={photos} />;
};

export default RegistrationPhotos;
