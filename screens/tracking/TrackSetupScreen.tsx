import {skipToken} from '@reduxjs/toolkit/query/react';
import {useTranslation} from 'react-i18next';
import LoadingState from '../../components/common/LoadingState';
import {buildOrderStretch, type TrackSetup} from '../../models/track';
import {useTrackSetupQuery} from '../../redux/queries/trackQueries';
import {useWorkOrderQuery} from '../../redux/queries/workOrderQueries';
import Screen from '../common/Screen';
import type {ScreenProps} from '../common/ScreenProps';
import TrackSetupForm from './TrackSetupForm';

const TrackSetupScreen = ({route}: ScreenProps<'TrackSetup'>) => {
  const {t} = useTranslation();
  const {mode, workOrderId} = route.params;
  const setupQuery = useTrackSetupQuery();
  const orderQuery = useWorkOrderQuery(workOrderId ?? skipToken);
  const lastSetup = setupQuery.data;

  if (lastSetup === undefined || orderQuery.isLoading) {
    return (
      <Screen kind="form" title={t('tracking.setup.title')}>
        <LoadingState query={setupQuery} />
      </Screen>
    );
  }
  const newSetup: TrackSetup = {
    ...buildOrderStretch(orderQuery.data ?? null),
    activity: lastSetup?.activity ?? 'ploughing',
    vehicleName: lastSetup?.vehicleName ?? '',
  };
  return (
    <TrackSetupForm
      defaultValues={(mode === 'edit' && lastSetup) || newSetup}
      startsTrack={mode === 'start'}
      sourceOrderId={workOrderId}
    />
  );
};

export default TrackSetupScreen;
