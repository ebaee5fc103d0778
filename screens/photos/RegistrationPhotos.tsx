import {useRegistrationPhotosQuery} from '../../redux/queries/photoQueries';
import PhotoGrid from './PhotoGrid';

interface RegistrationPhotosProps {
  registrationId: string;
  columnCount?: number;
}

const RegistrationPhotos = ({
  registrationId,
  columnCount,
}: RegistrationPhotosProps) => {
  const {currentData: photos = []} = useRegistrationPhotosQuery(registrationId);
  return <PhotoGrid photos={photos} columnCount={columnCount} />;
};

export default RegistrationPhotos;
