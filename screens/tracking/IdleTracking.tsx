import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import InlineAlert from '../../components/common/InlineAlert';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import {spacing} from '../../components/common/theme';
import {useFormatter} from '../../components/common/useFormatter';
import {ICON_BY_ACTIVITY} from '../../components/tracking/activityIcons';
import RecordButton from '../../components/tracking/RecordButton';
import {useTrackTexts} from '../../components/tracking/useTrackTexts';
import {LIMITS} from '../../models/limits';
import {hasReachedPointLimit, type TrackSetup} from '../../models/track';
import {startTrack} from '../../redux/actions/trackActions';
import {useAppDispatch} from '../../redux/hooks';
import {
  useTrackSetupQuery,
  useTracksQuery,
} from '../../redux/queries/trackQueries';
import TrackingFrame from './TrackingFrame';

const IdleTracking = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {navigate} = useNavigation();
  const {formatWork} = useTrackTexts();
  const limit = useFormatter().formatNumber(LIMITS.pointsPerTrack);
  const {data: setup, isLoading} = useTrackSetupQuery();
  const hasStoppedAtLimit = useTracksQuery({limit: 1}).data?.some(
    hasReachedPointLimit,
  );
  const [isStarting, setIsStarting] = useState(false);

  const describeSetup = (choices: TrackSetup) =>
    formatWork(choices) +
    (choices.workOrderId ? ` · ${t('tracking.setup.workOrder')}` : '');
  const handleStart = async () => {
    if (!setup) {
      navigate('TrackSetup', {mode: 'start'});
      return;
    }
    setIsStarting(true);
    await dispatch(startTrack(setup));
    setIsStarting(false);
  };

  return (
    <TrackingFrame
      subtitle={t('tracking.ready')}
      summary={
        <View style={styles.summary}>
          {hasStoppedAtLimit && (
            <InlineAlert
              tone="warning"
              message={t('tracking.limitReached', {limit})}
            />
          )}
          <RowGroup>
            <ListRow
              icon={setup ? ICON_BY_ACTIVITY[setup.activity] : 'road-variant'}
              title={setup?.name ?? t('tracking.setup.choose')}
              description={
                setup ? describeSetup(setup) : t('tracking.setup.chooseHint')
              }
              onPress={() => navigate('TrackSetup', {mode: 'edit'})}
            />
          </RowGroup>
        </View>
      }
      button={
        <RecordButton
          action="start"
          isLoading={isLoading || isStarting}
          onPress={handleStart}
        />
      }
      caption={t('tracking.captions.idle')}
    />
  );
};

const styles = StyleSheet.create({summary: {gap: spacing.sm}});

export default IdleTracking;
