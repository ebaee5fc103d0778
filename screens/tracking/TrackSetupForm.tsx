import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import ScrollContent from '../../components/common/ScrollContent';
import IssueList from '../../components/tracking/IssueList';
import {type TrackSetup, trackSetupSchema} from '../../models/track';
import {saveTrackSetup, startTrack} from '../../redux/actions/trackActions';
import {useAppDispatch} from '../../redux/hooks';
import DiscardSheet from '../common/DiscardSheet';
import Screen from '../common/Screen';
import {useLeaveGuard} from '../common/useLeaveGuard';
import TrackSetupFields from './TrackSetupFields';
import {useRecordingIssues} from './useRecordingIssues';

interface TrackSetupFormProps {
  defaultValues: TrackSetup;
  /** Otherwise the form only saves the choices for the next Start. */
  startsTrack: boolean;
}

const TrackSetupForm = ({defaultValues, startsTrack}: TrackSetupFormProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {goBack} = useNavigation();
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(trackSetupSchema),
    defaultValues,
  });
  const issues = useRecordingIssues();
  const guard = useLeaveGuard(formState.isDirty);

  const submitForm = handleSubmit(async setup => {
    if (
      await dispatch(startsTrack ? startTrack(setup) : saveTrackSetup(setup))
    ) {
      guard.allowLeave();
      goBack();
    }
  });

  return (
    <Screen
      kind="form"
      title={t(startsTrack ? 'tracking.newTrack' : 'tracking.setup.title')}
      subtitle={t('tracking.setup.subtitle')}
      footer={
        <ActionButton
          icon={startsTrack ? 'play' : undefined}
          label={t(startsTrack ? 'tracking.setup.start' : 'common.save')}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }>
      <ScrollContent>
        {startsTrack && <IssueList issues={issues} />}
        <TrackSetupFields control={control} />
      </ScrollContent>
      <DiscardSheet guard={guard} />
    </Screen>
  );
};

export default TrackSetupForm;
