import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import {locationResults, useScreenResult} from '../common/screenResults';
import LocationCard from './LocationCard';
import LocationPrompt from './LocationPrompt';
import NearbyRegistrations from './NearbyRegistrations';
import type {DraftForm} from './useDraftForm';

interface LocationFieldProps {
  form: DraftForm;
}

const LocationField = ({form}: LocationFieldProps) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {id, type, location, isNew} = form.draft;
  const requestId = useScreenResult(locationResults, form.setLocation);
  const openPicker = (startsWithKeyboard: boolean) =>
    navigate('LocationPicker', {requestId, location, startsWithKeyboard});

  if (!location) {
    return <LocationPrompt form={form} onOpenPicker={openPicker} />;
  }
  return (
    <>
      <LocationCard id={id} type={type} location={location}>
        <ActionButton
          variant="text"
          label={t('registrations.location.adjust')}
          accessibilityLabel={t('registrations.location.adjustLabel')}
          onPress={() => openPicker(false)}
        />
      </LocationCard>
      {isNew && <NearbyRegistrations location={location} />}
    </>
  );
};

export default LocationField;
