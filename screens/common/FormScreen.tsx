import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import {
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import ConfirmationSheet from '../../components/common/ConfirmationSheet';
import ScrollContent from '../../components/common/ScrollContent';
import Screen from './Screen';
import {useLeaveGuard} from './useLeaveGuard';

interface FormScreenProps<Input extends FieldValues, Output> {
  title: string;
  subtitle?: string;
  submitIcon?: string;
  submitLabel: string;
  isSubmitDisabled?: boolean;
  form: UseFormReturn<Input, unknown, Output>;
  /** Resolves to whether the values were saved. */
  onSubmit(values: Output): Promise<boolean>;
  children: ReactNode;
}

/** A form that closes after a save, and asks before it drops input. */
const FormScreen = <Input extends FieldValues, Output>({
  submitIcon,
  submitLabel,
  isSubmitDisabled,
  form,
  onSubmit,
  children,
  ...titles
}: FormScreenProps<Input, Output>) => {
  const {t} = useTranslation();
  const {goBack} = useNavigation();
  const {isDirty, isSubmitting} = useFormState({control: form.control});
  const guard = useLeaveGuard(isDirty);
  // The button stays on the screen during the closing animation.
  const [isSaved, setIsSaved] = useState(false);

  const submitForm = form.handleSubmit(async values => {
    if (await onSubmit(values)) {
      setIsSaved(true);
      guard.allowLeave();
      goBack();
    }
  });

  return (
    <Screen
      kind="form"
      {...titles}
      footer={
        <ActionButton
          icon={submitIcon}
          label={submitLabel}
          isLoading={isSubmitting || isSaved}
          isDisabled={isSubmitDisabled}
          onPress={submitForm}
        />
      }>
      <ScrollContent>{children}</ScrollContent>
      {guard.needsConfirmation && (
        <ConfirmationSheet
          isDestructive
          title={t('common.discard.title')}
          message={t('common.discard.message')}
          confirmLabel={t('common.discard.confirm')}
          onConfirm={guard.confirmLeave}
          onCancel={guard.cancelLeave}
        />
      )}
    </Screen>
  );
};

export default FormScreen;
