import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import type {RecordingIssue} from '../../components/tracking/IssueList';
import {requestPermission} from '../../redux/actions/permissionActions';
import {
  openBatterySettings,
  resumeRecording,
} from '../../redux/actions/trackActions';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {useBatteryRestrictionQuery} from '../../redux/queries/trackQueries';
import {selectPermissions} from '../../redux/slices/permissionsSlice';
import {selectHasRoadData} from '../../redux/slices/roadDataSlice';
import {useServices} from '../common/ServicesContext';
import {useRecorderState} from './useRecorderState';

/** Checks again when the user returns from the system settings. */
function useIsBatteryRestricted(): boolean {
  const {lifecycle} = useServices().device;
  const {data = false, refetch} = useBatteryRestrictionQuery();
  useEffect(
    () => lifecycle.subscribe(isForeground => isForeground && refetch()),
    [lifecycle, refetch],
  );
  return data;
}

/** The most harmful first. */
export function useRecordingIssues(): RecordingIssue[] {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {navigate} = useNavigation();
  const permissions = useAppSelector(selectPermissions);
  const isPresent = {
    storageFailure: useRecorderState(state => state.hasStorageFailure),
    locationFailure: useRecorderState(state => state.hasLocationFailure),
    preciseLocation: permissions.preciseLocation !== 'granted',
    backgroundLocation: permissions.backgroundLocation !== 'granted',
    battery: useIsBatteryRestricted(),
    roadData: !useAppSelector(selectHasRoadData),
  };

  const issues: RecordingIssue[] = [
    ...(['storageFailure', 'locationFailure'] as const).map(name => ({
      name,
      fixLabel: t('common.retry'),
      onFix: () => dispatch(resumeRecording()),
    })),
    ...(['location', 'preciseLocation', 'backgroundLocation'] as const).map(
      name => ({
        name,
        fixLabel: t(
          permissions[name] === 'blocked'
            ? 'tracking.issues.change'
            : 'permissions.allow',
        ),
        onFix: () => dispatch(requestPermission(name)),
      }),
    ),
    {
      name: 'battery',
      fixLabel: t('tracking.issues.change'),
      onFix: () => dispatch(openBatterySettings()),
    },
    {
      name: 'roadData',
      fixLabel: t('tracking.issues.download'),
      onFix: () => navigate('RoadData'),
    },
  ];
  // Without the location permission, no other issue matters.
  return issues.filter(({name}) =>
    permissions.location === 'granted'
      ? name !== 'location' && isPresent[name]
      : name === 'location',
  );
}
