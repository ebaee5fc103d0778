import {useNavigation} from '@react-navigation/native';
import type {Coordinate} from '../../models/position';
import {startRoute} from '../../redux/actions/routeActions';
import {useAppDispatch} from '../../redux/hooks';

/** The result shows the route to `destination` in the Navigator. */
export function useOpenRoute(): (
  label: string,
  destination: Coordinate,
) => void {
  const dispatch = useAppDispatch();
  const {navigate} = useNavigation();
  return (label, {lat, lon}) => {
    dispatch(startRoute({label, lat, lon}));
    navigate('Home', {screen: 'Navigator'}, {pop: true});
  };
}
