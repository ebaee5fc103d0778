import {useEffect} from 'react';
import RouteCard from '../../components/navigator/RouteCard';
import {getLastFix} from '../../models/positionState';
import {updateRoute} from '../../redux/actions/routeActions';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {
  endRoute,
  selectRoute,
  selectRouteLine,
} from '../../redux/slices/routeSlice';
import {selectIsOnline} from '../../redux/slices/syncSlice';
import {usePosition} from '../common/usePosition';

/** Shows the active route and keeps it up to date with the position. */
const RouteFooter = () => {
  const dispatch = useAppDispatch();
  const position = usePosition();
  const route = useAppSelector(selectRoute);
  const line = useAppSelector(selectRouteLine);
  const isOnline = useAppSelector(selectIsOnline);

  useEffect(() => {
    dispatch(updateRoute());
  }, [dispatch, isOnline, position]);

  return (
    route && (
      <RouteCard
        route={route}
        line={line}
        fix={getLastFix(position)}
        isOnline={isOnline}
        onEnd={() => dispatch(endRoute())}
      />
    )
  );
};

export default RouteFooter;
