import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import InlineAlert from '../../components/common/InlineAlert';
import ScrollContent from '../../components/common/ScrollContent';
import type {ValidRegistrationDraft} from '../../models/registrationDraft';
import Screen from '../common/Screen';
import {useLeaveGuard} from '../common/useLeaveGuard';
import LeaveDraftSheet from './LeaveDraftSheet';
import type {DraftForm} from './useDraftForm';

interface DraftFormScreenProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  form: DraftForm;
  /** Resolves to whether the draft was saved. */
  onSubmit(draft: ValidRegistrationDraft): Promise<boolean>;
  children: ReactNode;
}

/** A form that closes after a save, and offers to keep its draft when it is left. */
const DraftFormScreen = ({
  title,
  subtitle,
  submitLabel,
  form,
  onSubmit,
  children,
}: DraftFormScreenProps) => {
  const {t} = useTranslation();
  const {goBack} = useNavigation();
  const {draft, status} = form;
  const guard = useLeaveGuard(status !== 'untouched');
  const statusText =
    status !== 'untouched' && t(`registrations.draft.${status}`);

  const submitForm = () =>
    form.submitForm(async validDraft => {
      if (await onSubmit(validDraft)) {
        guard.allowLeave();
        goBack();
      }
    });

  return (
    <Screen
      kind="form"
      title={title}
      subtitle={[statusText, subtitle].filter(Boolean).join(' · ')}
      footer={
        <>
          {form.hasLocationError && (
            <InlineAlert
              tone="error"
              message={t('registrations.location.missingError')}
            />
          )}
          <ActionButton
            label={submitLabel}
            isDisabled={form.isLocating}
            isLoading={form.isSubmitting}
            onPress={submitForm}
          />
        </>
      }>
      <ScrollContent>{children}</ScrollContent>
      {guard.needsConfirmation && (
        <LeaveDraftSheet draft={draft} guard={guard} />
      )}
    </Screen>
  );
};

export default DraftFormScreen;
