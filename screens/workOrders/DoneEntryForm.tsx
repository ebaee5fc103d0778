import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import InlineAlert from '../../components/common/InlineAlert';
import RowGroup from '../../components/common/RowGroup';
import CommentField from '../../components/registrations/CommentField';
import ObjectRow from '../../components/registry/ObjectRow';
import {useOrderTexts} from '../../components/workOrders/useOrderTexts';
import {
  type DoneEntryFields,
  doneEntrySchema,
  isLastOpenItem,
  type OrderItem,
  type WorkOrder,
} from '../../models/workOrder';
import {markObjectDone} from '../../redux/actions/workOrderActions';
import {useAppDispatch} from '../../redux/hooks';
import PhotoField from '../photos/PhotoField';
import {useListOrigin} from '../registry/useListOrigin';
import OrderFormScreen from './OrderFormScreen';

interface DoneEntryFormProps {
  order: WorkOrder;
  item: OrderItem;
  /** A pull has removed `order` or `item` since the form opened. */
  isWithdrawn: boolean;
}

const DoneEntryForm = ({order, item, isWithdrawn}: DoneEntryFormProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {getMarkDoneLabel} = useOrderTexts();
  // It also keeps GPS running, so that the entry gets a fresh position.
  const origin = useListOrigin();
  const form = useForm<DoneEntryFields>({
    resolver: zodResolver(doneEntrySchema),
    defaultValues: {comment: '', addedPhotos: []},
  });
  const comment = useController({control: form.control, name: 'comment'}).field;
  const photos = useController({
    control: form.control,
    name: 'addedPhotos',
  }).field;

  return (
    <OrderFormScreen
      title={t('workOrders.entry.title')}
      subtitle={order.title}
      submitLabel={
        isWithdrawn ? t('common.save') : getMarkDoneLabel(order, item)
      }
      form={form}
      onSubmit={fields => dispatch(markObjectDone(order, item, fields))}>
      <RowGroup>
        <ObjectRow object={item} origin={origin} />
      </RowGroup>
      {isWithdrawn && (
        <InlineAlert
          tone="warning"
          message={t('workOrders.entry.orderChanged')}
        />
      )}
      {!isWithdrawn && isLastOpenItem(order, item) && (
        <InlineAlert
          tone="info"
          icon="flag-checkered"
          message={t('workOrders.entry.lastObject')}
        />
      )}
      <CommentField
        ref={comment.ref}
        label={t('workOrders.optionalComment')}
        value={comment.value}
        onChangeText={comment.onChange}
      />
      <PhotoField photos={photos.value} onChange={photos.onChange} />
    </OrderFormScreen>
  );
};

export default DoneEntryForm;
