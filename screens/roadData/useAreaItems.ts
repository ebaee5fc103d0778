import {useIsFocused} from '@react-navigation/native';
import {buildAreaItems, type AreaItem} from '../../models/roadArea';
import {useAppSelector} from '../../redux/hooks';
import {useServerAreasQuery} from '../../redux/queries/roadDataQueries';
import {selectRoadData} from '../../redux/slices/roadDataSlice';
import {selectIsOnline} from '../../redux/slices/syncSlice';

interface AreaItems {
  items: AreaItem[];
  /** The request for the server's list. */
  query: {
    isError: boolean;
    isFetching: boolean;
    isUninitialized: boolean;
    refetch(): unknown;
  };
}

/** The counties, checked against the server on each focus and reconnection. */
export function useAreaItems(): AreaItems {
  const roadData = useAppSelector(selectRoadData);
  const isOnline = useAppSelector(selectIsOnline);
  const isFocused = useIsFocused();
  const query = useServerAreasQuery(undefined, {
    skip: !isOnline || !isFocused,
    refetchOnMountOrArgChange: true,
  });
  return {items: buildAreaItems(query.data ?? [], roadData), query};
}
