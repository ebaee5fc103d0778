import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import InlineAlert from '../../components/common/InlineAlert';
import ScrollContent from '../../components/common/ScrollContent';
import type {OpenedDraft} from '../../services/registrations/DraftService';
import Screen from '../common/Screen';
import {useLeaveGuard} from '../common/useLeaveGuard';
import LeaveDraftSheet from './LeaveDraftSheet';
import RegistrationFields from './RegistrationFields';
import {useDraftForm} from './useDraftForm';

interface RegistrationFormProps {
  openedDraft: OpenedDraft;
}

const RegistrationForm = ({openedDraft}: RegistrationFormProps) => {
  const {t} = useTranslation();
  const {goBack} = useNavigation();
  const form = useDraftForm(openedDraft);
  const {draft, status} = form;
  const guard = useLeaveGuard(status !== 'untouched');

  const closeForm = () => {
    guard.allowLeave();
    goBack();
  };

  return (
    <Screen
      kind="form"
      title={t(
        draft.isNew ? 'registrations.new' : 'registrations.form.editTitle',
      )}
      subtitle={
        status === 'untouched' ? undefined : t(`registrations.draft.${status}`)
      }
      footer={
        <>
          {form.hasLocationError && (
            <InlineAlert
              tone="error"
              message={t('registrations.location.missingError')}
            />
          )}
          <ActionButton
            label={t('registrations.form.save')}
            isLoading={form.isSubmitting}
            onPress={() => form.submitForm(closeForm)}
          />
        </>
      }>
      <ScrollContent>
        <RegistrationFields form={form} />
      </ScrollContent>
      {guard.isAsking && <LeaveDraftSheet draft={draft} guard={guard} />}
    </Screen>
  );
};

export default RegistrationForm;
