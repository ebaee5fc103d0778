import {type Control, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import ScrollContent from '../../components/common/ScrollContent';
import SectionTitle from '../../components/common/SectionTitle';
import TextField from '../../components/common/TextField';
import ActivitySelector from '../../components/tracking/ActivitySelector';
import {LIMITS} from '../../models/limits';
import type {TrackSetup, TrackStretch} from '../../models/track';
import StretchPicker from './StretchPicker';

interface TrackSetupFieldsProps {
  control: Control<TrackSetup>;
}

const TrackSetupFields = ({control}: TrackSetupFieldsProps) => {
  const {t} = useTranslation();
  const name = useController({control, name: 'name'});
  const vehicleName = useController({control, name: 'vehicleName'});
  const activity = useController({control, name: 'activity'}).field;
  const workOrderId = useController({control, name: 'workOrderId'}).field;
  const routeId = useController({control, name: 'maintenanceRouteId'}).field;
  const max = LIMITS.trackNameMaxLength;

  const changeStretch = (stretch: TrackStretch) => {
    name.field.onChange(stretch.name);
    workOrderId.onChange(stretch.workOrderId);
    routeId.onChange(stretch.maintenanceRouteId);
  };

  return (
    <ScrollContent>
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
      <StretchPicker selectedName={name.field.value} onSelect={changeStretch} />
      <SectionTitle title={t('tracking.setup.activity')} />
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
    </ScrollContent>
  );
};

export default TrackSetupFields;
