import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  SectionList,
  type SectionListRenderItem,
  StyleSheet,
  View,
} from 'react-native';
import LoadingState from '../../components/common/LoadingState';
import SecondaryText from '../../components/common/SecondaryText';
import SectionTitle from '../../components/common/SectionTitle';
import {spacing} from '../../components/common/theme';
import MapSheetLayout from '../../components/map/MapSheetLayout';
import TimelineRow from '../../components/tracking/TimelineRow';
import type {Registration} from '../../models/registration';
import {getEndTime, type Track} from '../../models/track';
import {buildTimeline, type TimelineEntry} from '../../models/trackDetail';
import {useRegistrationsQuery} from '../../redux/queries/registrationQueries';
import {useTrackDetailQuery} from '../../redux/queries/trackQueries';
import RegistrationRow from '../registrations/RegistrationRow';
import DetailUnavailable from './DetailUnavailable';
import TrackMap from './TrackMap';
import TrackOverview from './TrackOverview';

const MAX_REGISTRATION_COUNT = 1000;

type Row = Registration | TimelineEntry;

interface TrackDetailsProps {
  track: Track;
}

const getRowKey = (row: Row): string =>
  'id' in row ? row.id : `${'isGap' in row}-${row.firstSeq}`;

const renderRow: SectionListRenderItem<Row> = ({item, index, section}) =>
  'id' in item ? (
    <View style={index > 0 && styles.registration}>
      <RegistrationRow registration={item} />
    </View>
  ) : (
    <TimelineRow
      entry={item}
      isFirst={index === 0}
      isLast={index === section.data.length - 1}
    />
  );

const TrackDetails = ({track}: TrackDetailsProps) => {
  const {t} = useTranslation();
  const {data: detail, isError, refetch} = useTrackDetailQuery(track);
  const {data: registrations} = useRegistrationsQuery({
    createdBy: track.createdBy,
    dateRange: {start: track.startedAt, end: getEndTime(track) + 1},
    limit: MAX_REGISTRATION_COUNT,
  });
  const timeline = useMemo(
    () => (detail ? buildTimeline(detail) : []),
    [detail],
  );
  const sections: {key: string; title: string; data: Row[]}[] = [
    {
      key: 'registrations',
      title: t('tracking.detail.registrations'),
      data: registrations ?? [],
    },
    {key: 'timeline', title: t('tracking.detail.stretches'), data: timeline},
  ];
  const hasMap = detail ? detail.legs.length > 0 : !isError;

  const renderMap = (bottomPadding: number) =>
    detail ? (
      <TrackMap
        legs={detail.legs}
        isRecording={track.state === 'recording'}
        registrations={registrations}
        bottomPadding={bottomPadding}
      />
    ) : (
      <LoadingState />
    );

  return (
    <MapSheetLayout renderMap={hasMap ? renderMap : null}>
      <SectionList
        testID="track-details"
        sections={sections.filter(({data}) => data.length > 0)}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        renderSectionHeader={({section}) => (
          <View style={styles.sectionHeader}>
            <SectionTitle title={section.title} />
          </View>
        )}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={
          <>
            {isError && !detail && <DetailUnavailable onRetry={refetch} />}
            <TrackOverview track={track} detail={detail} />
          </>
        }
        ListFooterComponent={
          detail && hasMap && timeline.length === 0 ? (
            <SecondaryText style={styles.note}>
              {t('tracking.detail.noStretches')}
            </SecondaryText>
          ) : null
        }
        contentContainerStyle={styles.list}
      />
    </MapSheetLayout>
  );
};

const styles = StyleSheet.create({
  list: {padding: spacing.lg},
  sectionHeader: {marginTop: spacing.md, marginBottom: spacing.sm},
  registration: {marginTop: spacing.sm},
  note: {margin: spacing.lg, textAlign: 'center'},
});

export default TrackDetails;
