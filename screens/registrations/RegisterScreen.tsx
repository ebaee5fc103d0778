import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../redux/hooks';
import {selectCanWrite} from '../../redux/slices/sessionSlice';
import LocationGate from '../common/LocationGate';
import RegisterContent from './RegisterContent';

/** A user who only reads needs no location permission. */
const RegisterScreen = () => {
  const {t} = useTranslation();
  const canWrite = useAppSelector(selectCanWrite);

  return canWrite ? (
    <LocationGate title={t('common.tabs.register')}>
      <RegisterContent />
    </LocationGate>
  ) : (
    <RegisterContent />
  );
};

export default RegisterScreen;
