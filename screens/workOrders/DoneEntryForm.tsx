import {useTranslation} from 'react-i18next';
import InlineAlert from '../../components/common/InlineAlert';
import RowGroup from '../../components/common/RowGroup';
import CommentField from '../../components/registrations/CommentField';
import ObjectRow from '../../components/registry/ObjectRow';
import {useOrderTexts} from '../../components/workOrders/useOrderTexts';
import {
  isLastOpenItem,
  type OrderItem,
  type WorkOrder,
} from '../../models/workOrder';
import {markObjectDone} from '../../redux/actions/workOrderActions';
import {useAppDispatch} from '../../redux/hooks';
import type {OpenedDraft} from '../../services/registrations/DraftService';
import {useListOrigin} from '../common/useListOrigin';
import PhotoField from '../photos/PhotoField';
import DraftFormScreen from '../registrations/DraftFormScreen';
import {useDraftForm} from '../registrations/useDraftForm';

interface DoneEntryFormProps {
  order: WorkOrder;
  item: OrderItem;
  openedDraft: OpenedDraft;
  /** A pull has removed `order` or `item` since the form opened. */
  isWithdrawn: boolean;
}

const DoneEntryForm = ({
  order,
  item,
  openedDraft,
  isWithdrawn,
}: DoneEntryFormProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {getMarkDoneLabel} = useOrderTexts();
  // It also keeps GPS running, so that the entry gets a fresh position.
  const origin = useListOrigin();
  const form = useDraftForm(openedDraft);
  const {draft, updateDraft} = form;

  return (
    <DraftFormScreen
      title={t('workOrders.entry.title')}
      subtitle={order.title}
      submitLabel={
        isWithdrawn ? t('common.save') : getMarkDoneLabel(order, item)
      }
      form={form}
      onSubmit={entry => dispatch(markObjectDone(order, item, entry))}>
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
        ref={form.commentRef}
        label={t('workOrders.optionalComment')}
        value={draft.comment}
        onChangeText={comment => updateDraft({comment})}
      />
      <PhotoField
        photos={draft.addedPhotos}
        onChange={addedPhotos => updateDraft({addedPhotos})}
      />
    </DraftFormScreen>
  );
};

export default DoneEntryForm;
