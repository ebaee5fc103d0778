import {useTranslation} from 'react-i18next';
import LoadingState from '../../components/common/LoadingState';
import type {TrackSetup} from '../../models/track';
import {useTrackSetupQuery} from '../../redux/queries/trackQueries';
import Screen from '../common/Screen';
import type {ScreenProps} from '../common/ScreenProps';
import TrackSetupForm from './TrackSetupForm';

const TrackSetupScreen = ({route}: ScreenProps<'TrackSetup'>) => {
  const {t} = useTranslation();
  const {mode} = route.params;
  const query = useTrackSetupQuery();
  const lastSetup = query.data;

  if (lastSetup === undefined) {
    return (
      <Screen kind="form" title={t('tracking.setup.title')}>
        <LoadingState query={query} />
      </Screen>
    );
  }
  const newSetup: TrackSetup = {
    name: '',
    workOrderId: null,
    maintenanceRouteId: null,
    activity: lastSetup?.activity ?? 'ploughing',
    vehicleName: lastSetup?.vehicleName ?? '',
  };
  return (
    <TrackSetupForm
      defaultValues={(mode === 'edit' && lastSetup) || newSetup}
      startsTrack={mode === 'start'}
    />
  );
};

export default TrackSetupScreen;
