import {type Control, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import InlineAlert from '../../components/common/InlineAlert';
import SectionTitle from '../../components/common/SectionTitle';
import TextField from '../../components/common/TextField';
import ActivitySelector from '../../components/tracking/ActivitySelector';
import {LIMITS} from '../../models/limits';
import {
  buildOrderStretch,
  type TrackSetup,
  type TrackStretch,
} from '../../models/track';
import type {WorkOrder} from '../../models/workOrder';
import {useMaintenanceRoute} from '../../redux/queries/maintenanceRouteQueries';
import StretchPicker from './StretchPicker';
import WorkOrderField from './WorkOrderField';

interface TrackSetupFieldsProps {
  control: Control<TrackSetup>;
  /** The order that the form was opened from. Picking a stretch keeps it. */
  sourceOrderId?: string;
}

const TrackSetupFields = ({control, sourceOrderId}: TrackSetupFieldsProps) => {
  const {t} = useTranslation();
  const name = useController({control, name: 'name'});
  const vehicleName = useController({control, name: 'vehicleName'});
  const activity = useController({control, name: 'activity'}).field;
  const workOrderId = useController({control, name: 'workOrderId'}).field;
  const routeId = useController({control, name: 'maintenanceRouteId'}).field;
  const route = useMaintenanceRoute(routeId.value);
  const max = LIMITS.trackNameMaxLength;

  const changeStretch = (stretch: TrackStretch) => {
    name.field.onChange(stretch.name);
    workOrderId.onChange(stretch.workOrderId);
    routeId.onChange(stretch.maintenanceRouteId);
  };
  const changeOrder = (order: WorkOrder | null) =>
    name.field.value
      ? workOrderId.onChange(order?.id ?? null)
      : changeStretch(buildOrderStretch(order));

  return (
    <>
      <TextField
        ref={name.field.ref}
        label={t('tracking.setup.name')}
        value={name.field.value}
        onChangeText={text =>
          changeStretch({
            name: text,
            workOrderId: workOrderId.value,
            maintenanceRouteId: null,
          })
        }
        errorMessage={
          name.fieldState.error && t('tracking.setup.nameError', {max})
        }
        returnKeyType="done"
      />
      <StretchPicker
        selectedName={name.field.value}
        onSelect={(stretch, routeActivity = activity.value) => {
          changeStretch({
            ...stretch,
            workOrderId: sourceOrderId ?? stretch.workOrderId,
          });
          activity.onChange(routeActivity);
        }}
      />
      <WorkOrderField workOrderId={workOrderId.value} onChange={changeOrder} />
      <SectionTitle title={t('tracking.setup.activity')} />
      {route && route.activity !== activity.value && (
        <InlineAlert
          tone="warning"
          message={t('maintenanceRoutes.otherActivity', {
            activity: t(`tracking.activities.${route.activity}`),
          })}
        />
      )}
      <ActivitySelector
        selectedActivity={activity.value}
        onSelect={activity.onChange}
      />
      <TextField
        ref={vehicleName.field.ref}
        label={t('tracking.setup.vehicle')}
        value={vehicleName.field.value}
        onChangeText={vehicleName.field.onChange}
        errorMessage={
          vehicleName.fieldState.error &&
          t('tracking.setup.vehicleError', {max})
        }
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
};

export default TrackSetupFields;
