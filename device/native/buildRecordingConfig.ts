import BackgroundGeolocation from 'react-native-background-geolocation';
import type {Config} from 'react-native-background-geolocation';
import designTokens from '../../assets/designTokens.json';
import type {RecordingNotification} from '../BackgroundLocation';

/** Buffers every fix between Start and Stop; the app applies its own filter. */
export function buildRecordingConfig(
  notification: RecordingNotification,
  hasBackgroundPermission: boolean,
): Config {
  const {ActivityType, DesiredAccuracy, LocationFilterPolicy, LogLevel} =
    BackgroundGeolocation;
  return {
    geolocation: {
      desiredAccuracy: DesiredAccuracy.High,
      activityType: ActivityType.OtherNavigation,
      distanceFilter: 0,
      disableElasticity: true,
      locationUpdateInterval: 1000,
      allowIdenticalLocations: true,
      filter: {policy: LocationFilterPolicy.PassThrough},
      pausesLocationUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      // Naming the level already granted suppresses the library's own dialogs.
      locationAuthorizationRequest: hasBackgroundPermission
        ? 'Always'
        : 'WhenInUse',
      disableLocationAuthorizationAlert: true,
    },
    activity: {disableStopDetection: true, disableMotionActivityUpdates: true},
    app: {
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
      notification: {
        ...notification,
        channelName: notification.title,
        smallIcon: 'drawable/ic_notification',
        color: designTokens.colors.light.brand,
      },
    },
    persistence: {
      maxDaysToPersist: 365,
      locationsOrderDirection: 'ASC',
      disableProviderChangeRecord: true,
    },
    // The library's log would contain positions.
    logger: {logLevel: LogLevel.Off},
  };
}
