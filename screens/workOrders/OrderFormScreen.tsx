import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import {
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import ActionButton from '../../components/common/ActionButton';
import ScrollContent from '../../components/common/ScrollContent';
import DiscardSheet from '../common/DiscardSheet';
import Screen from '../common/Screen';
import {useLeaveGuard} from '../common/useLeaveGuard';

interface OrderFormScreenProps<Values extends FieldValues> {
  title: string;
  subtitle: string;
  submitLabel: string;
  form: UseFormReturn<Values>;
  /** Resolves to whether the values were saved. */
  onSubmit(values: Values): Promise<boolean>;
  children: ReactNode;
}

/** A form that closes after a save, and asks before it drops input. */
const OrderFormScreen = <Values extends FieldValues>({
  submitLabel,
  form,
  onSubmit,
  children,
  ...titles
}: OrderFormScreenProps<Values>) => {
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
          label={submitLabel}
          isLoading={isSubmitting || isSaved}
          onPress={submitForm}
        />
      }>
      <ScrollContent>{children}</ScrollContent>
      <DiscardSheet guard={guard} />
    </Screen>
  );
};

export default OrderFormScreen;
