import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import IssueList from '../../components/tracking/IssueList';
import {type TrackSetup, trackSetupSchema} from '../../models/track';
import {saveTrackSetup, startTrack} from '../../redux/actions/trackActions';
import {useAppDispatch} from '../../redux/hooks';
import FormScreen from '../common/FormScreen';
import TrackSetupFields from './TrackSetupFields';
import {useRecordingIssues} from './useRecordingIssues';

interface TrackSetupFormProps {
  defaultValues: TrackSetup;
  /** Otherwise the form only saves the choices for the next Start. */
  startsTrack: boolean;
  sourceOrderId?: string;
}

const TrackSetupForm = ({
  defaultValues,
  startsTrack,
  sourceOrderId,
}: TrackSetupFormProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(trackSetupSchema),
    defaultValues,
  });
  const issues = useRecordingIssues();

  return (
    <FormScreen
      title={t(startsTrack ? 'tracking.newTrack' : 'tracking.setup.title')}
      subtitle={t('tracking.setup.subtitle')}
      submitIcon={startsTrack ? 'play' : undefined}
      submitLabel={t(startsTrack ? 'tracking.setup.start' : 'common.save')}
      form={form}
      onSubmit={setup =>
        dispatch(startsTrack ? startTrack(setup) : saveTrackSetup(setup))
      }>
      {startsTrack && <IssueList issues={issues} />}
      <TrackSetupFields control={form.control} sourceOrderId={sourceOrderId} />
    </FormScreen>
  );
};

export default TrackSetupForm;
