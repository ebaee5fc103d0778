import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import DateRangeFilter from '../../components/common/DateRangeFilter';
import FilterBar from '../../components/common/FilterBar';
import {useFormatter} from '../../components/common/useFormatter';
import type {DateRange} from '../../models/dateRange';
import {
  useTrackListTotalsQuery,
  useTrackPagesInfiniteQuery,
} from '../../redux/queries/trackQueries';
import DayList from '../common/DayList';
import Screen from '../common/Screen';
import EmptyHistory from './EmptyHistory';
import TrackRow from './TrackRow';

interface TrackHistoryProps {
  /** For the roles that only read, the history is the Tracking tab. */
  kind: 'tab' | 'page';
}

const TrackHistory = ({kind}: TrackHistoryProps) => {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const [dateRange, setDateRange] = useState<DateRange | null>(null);
  const query = useTrackPagesInfiniteQuery({dateRange});
  const totals = useTrackListTotalsQuery({dateRange}).data;

  return (
    <Screen
      kind={kind}
      title={t(
        kind === 'tab' ? 'common.tabs.tracking' : 'tracking.history.title',
      )}
      subtitle={
        totals?.trackCount
          ? t('tracking.history.totals', {
              count: totals.trackCount,
              distance: formatter.formatDistance(totals.distanceM),
            })
          : undefined
      }>
      <FilterBar>
        <DateRangeFilter
          direction="past"
          range={dateRange}
          onChange={setDateRange}
        />
      </FilterBar>
      <DayList
        query={query}
        getTime={track => track.startedAt}
        renderItem={track => <TrackRow track={track} />}
        emptyState={
          <EmptyHistory
            isFiltered={!!dateRange}
            onClearFilter={() => setDateRange(null)}
          />
        }
      />
    </Screen>
  );
};

export default TrackHistory;
