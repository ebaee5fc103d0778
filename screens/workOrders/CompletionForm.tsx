import {zodResolver} from '@hookform/resolvers/zod';
import type {ComponentProps} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import CommentField from '../../components/registrations/CommentField';
import {
  buildCompletionSchema,
  getOpenCount,
  type WorkOrder,
} from '../../models/workOrder';
import {completeOrder} from '../../redux/actions/workOrderActions';
import {useAppDispatch} from '../../redux/hooks';
import FormScreen from '../common/FormScreen';

interface CompletionFormProps {
  order: WorkOrder;
  /** A pull has removed `order` since the form opened. */
  isWithdrawn: boolean;
}

const CompletionForm = ({order, isWithdrawn}: CompletionFormProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(buildCompletionSchema(order)),
    defaultValues: {comment: ''},
  });
  const {field, fieldState} = useController({
    control: form.control,
    name: 'comment',
  });
  const openCount = getOpenCount(order);
  const isPartial = openCount > 0;

  const getPrompt = (): ComponentProps<typeof ListRow> => {
    if (isWithdrawn) {
      return {
        icon: 'alert-outline',
        tone: 'warning',
        title: t('workOrders.completion.withdrawnTitle'),
        description: t('workOrders.missing.message'),
      };
    }
    return isPartial
      ? {
          icon: 'alert-outline',
          tone: 'warning',
          title: t('workOrders.completion.partialTitle', {count: openCount}),
          description: t('workOrders.completion.partialMessage'),
        }
      : {
          icon: 'check',
          tone: 'success',
          title: t('workOrders.completion.title'),
          description: t('workOrders.completion.message'),
        };
  };

  return (
    <FormScreen
      title={t('workOrders.detail.complete')}
      subtitle={order.title}
      submitLabel={t(
        isPartial
          ? 'workOrders.completion.confirmPartial'
          : 'workOrders.detail.complete',
      )}
      isSubmitDisabled={isWithdrawn}
      form={form}
      onSubmit={({comment}) => dispatch(completeOrder(order.id, comment))}>
      <RowGroup>
        <ListRow {...getPrompt()} />
      </RowGroup>
      <CommentField
        ref={field.ref}
        label={t(
          isPartial
            ? 'registrations.form.comment'
            : 'workOrders.optionalComment',
        )}
        value={field.value}
        errorMessage={
          fieldState.error && t('workOrders.completion.commentRequired')
        }
        onChangeText={field.onChange}
      />
    </FormScreen>
  );
};

export default CompletionForm;
