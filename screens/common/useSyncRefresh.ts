import {useState} from 'react';
import {syncNow} from '../../redux/actions/syncActions';
import {useAppDispatch} from '../../redux/hooks';

/** The props that make a list sync when it is pulled down. */
export function useSyncRefresh(): {
  refreshing: boolean;
  onRefresh(): Promise<void>;
} {
  const dispatch = useAppDispatch();
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    async onRefresh() {
      setRefreshing(true);
      await dispatch(syncNow());
      setRefreshing(false);
    },
  };
}
