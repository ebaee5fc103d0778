import {useTranslation} from 'react-i18next';
import {saveRegistration} from '../../redux/actions/registrationActions';
import {useAppDispatch} from '../../redux/hooks';
import type {OpenedDraft} from '../../services/registrations/DraftService';
import DraftFormScreen from './DraftFormScreen';
import RegistrationFields from './RegistrationFields';
import {useDraftForm} from './useDraftForm';

interface RegistrationFormProps {
  openedDraft: OpenedDraft;
}

const RegistrationForm = ({openedDraft}: RegistrationFormProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const form = useDraftForm(openedDraft);

  return (
    <DraftFormScreen
      title={t(
        form.draft.isNew ? 'registrations.new' : 'registrations.form.editTitle',
      )}
      submitLabel={t('registrations.form.save')}
      form={form}
      onSubmit={draft => dispatch(saveRegistration(draft))}>
      <RegistrationFields form={form} />
    </DraftFormScreen>
  );
};

export default RegistrationForm;
