import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';
import ActionButton from '../../components/common/ActionButton';
import ContentCard from '../../components/common/ContentCard';
import ScrollContent from '../../components/common/ScrollContent';
import SecondaryText from '../../components/common/SecondaryText';
import {getLocationLabel} from '../../locales/registrationTexts';
import type {Registration} from '../../models/registration';
import {copyText} from '../../redux/actions/navigatorActions';
import {useAppDispatch} from '../../redux/hooks';
import FailedUploadLink from '../common/FailedUploadLink';
import RegistrationPhotos from '../photos/RegistrationPhotos';
import RegistrationLinks from '../workOrders/RegistrationLinks';
import LocationCard from './LocationCard';
import RegistrationFacts from './RegistrationFacts';

interface RegistrationDetailsProps {
  registration: Registration;
}

const RegistrationDetails = ({registration}: RegistrationDetailsProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {id, type, location, comment, syncState} = registration;

  return (
    <ScrollContent>
      {syncState === 'failed' && <FailedUploadLink />}
      <LocationCard id={id} type={type} location={location}>
        <ActionButton
          variant="text"
          label={t('navigator.copy')}
          onPress={() => dispatch(copyText(getLocationLabel(location)))}
        />
      </LocationCard>
      {!!comment && (
        <ContentCard>
          <SecondaryText>{t('registrations.form.comment')}</SecondaryText>
          <Text variant="bodyLarge" selectable>
            {comment}
          </Text>
        </ContentCard>
      )}
      <RegistrationPhotos registrationId={id} columnCount={2} />
      <RegistrationLinks registration={registration} />
      <RegistrationFacts registration={registration} />
    </ScrollContent>
  );
};

export default RegistrationDetails;
