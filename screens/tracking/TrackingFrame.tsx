import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import IssueList from '../../components/tracking/IssueList';
import TrackingLayout from '../../components/tracking/TrackingLayout';
import LiveBanners from './LiveBanners';
import LiveMap from './LiveMap';
import {useOpenNewTrack} from './useOpenNewTrack';
import {useRecordingIssues} from './useRecordingIssues';

interface TrackingFrameProps {
  subtitle: string;
  summary: ReactNode;
  button: ReactNode;
  /** Left out beside a warning, which needs its height and can contradict it. */
  caption: string;
}

/** What the Tracking tab shows both before and after Start. */
const TrackingFrame = ({subtitle, caption, ...content}: TrackingFrameProps) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const openNewTrack = useOpenNewTrack();
  const issues = useRecordingIssues();
  const actions = [
    {
      icon: 'plus',
      label: t('tracking.newTrack'),
      onPress: () => openNewTrack(),
    },
    {
      icon: 'history',
      label: t('tracking.history.title'),
      onPress: () => navigate('TrackHistory'),
    },
  ];

  return (
    <TrackingLayout
      {...content}
      header={{title: t('common.tabs.tracking'), subtitle, actions}}
      banners={<LiveBanners />}
      notices={<IssueList issues={issues} />}
      map={<LiveMap />}
      caption={issues.length === 0 ? caption : null}
    />
  );
};

export default TrackingFrame;
