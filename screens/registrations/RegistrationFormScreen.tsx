import {useTranslation} from 'react-i18next';
import {useOpenedDraftQuery} from '../../redux/queries/registrationQueries';
import MissingRecordScreen from '../common/MissingRecordScreen';
import type {ScreenProps} from '../common/ScreenProps';
import RegistrationForm from './RegistrationForm';

const RegistrationFormScreen = ({route}: ScreenProps<'RegistrationForm'>) => {
  const {t} = useTranslation();
  const query = useOpenedDraftQuery({...route.params, formKey: route.key});

  return query.data ? (
    <RegistrationForm openedDraft={query.data} />
  ) : (
    <MissingRecordScreen
      title={t('registrations.registration')}
      query={query}
      missingTexts={t('registrations.missing', {returnObjects: true})}
    />
  );
};

export default RegistrationFormScreen;
