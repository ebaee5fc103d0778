import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import OptionSheet from '../../components/common/OptionSheet';
import {useFormatter} from '../../components/common/useFormatter';
import type {TrackActivity, TrackStretch} from '../../models/track';
import {useMaintenanceRoutesQuery} from '../../redux/queries/maintenanceRouteQueries';
import {useTrackStretchesQuery} from '../../redux/queries/trackQueries';

interface StretchPickerProps {
  selectedName: string;
  onSelect(stretch: TrackStretch, routeActivity?: TrackActivity): void;
}

const StretchPicker = ({selectedName, onSelect}: StretchPickerProps) => {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {data: routes = []} = useMaintenanceRoutesQuery();
  const {data: stretches = []} = useTrackStretchesQuery();
  const [isOpen, setIsOpen] = useState(false);

  const choices = [
    ...routes.map(({id, name, activity, lengthM}) => ({
      label: name,
      description: t('maintenanceRoutes.description', {
        activity: t(`tracking.activities.${activity}`),
        distance: formatter.formatDistance(lengthM),
      }),
      icon: 'map-marker-path',
      selectChoice: () =>
        onSelect({name, workOrderId: null, maintenanceRouteId: id}, activity),
    })),
    ...stretches.map(stretch => ({
      label: stretch.name,
      description: undefined,
      icon: 'history',
      selectChoice: () => onSelect(stretch),
    })),
  ];

  return (
    choices.length > 0 && (
      <>
        <ActionButton
          variant="tonal"
          icon="format-list-bulleted"
          label={t('tracking.setup.pick')}
          onPress={() => setIsOpen(true)}
        />
        {isOpen && (
          <OptionSheet
            title={t('tracking.setup.choose')}
            options={choices.map(({label, description, icon}, value) => ({
              value,
              label,
              description,
              icon,
            }))}
            selectedValue={choices.findIndex(
              ({label}) => label === selectedName,
            )}
            onSelect={index => choices[index].selectChoice()}
            onClose={() => setIsOpen(false)}
          />
        )}
      </>
    )
  );
};

export default StretchPicker;
