import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useAppTheme} from '../../components/common/theme';
import NavigatorLayout from '../../components/navigator/NavigatorLayout';
import SearchButton from '../../components/navigator/SearchButton';
import type {Coordinate} from '../../models/position';
import {useAppSelector} from '../../redux/hooks';
import {selectDestination} from '../../redux/slices/routeSlice';
import FocusedStatusBar from '../common/FocusedStatusBar';
import StatusBanners from '../common/StatusBanners';
import {useKeepAwake} from '../common/useKeepAwake';
import NavigatorButtons from './NavigatorButtons';
import NavigatorMap from './NavigatorMap';
import PointSheet from './PointSheet';
import PositionPanel from './PositionPanel';
import RouteFooter from './RouteFooter';
import {useNavigatorCamera} from './useNavigatorCamera';

const NavigatorContent = () => {
  const navigation = useNavigation();
  const {dark} = useAppTheme();
  const destination = useAppSelector(selectDestination);
  const camera = useNavigatorCamera();
  const [selectedPoint, setSelectedPoint] = useState<Coordinate>();
  useKeepAwake();

  return (
    <>
      <FocusedStatusBar isOverDarkContent={dark} />
      <NavigatorLayout
        renderMap={padding => (
          <NavigatorMap
            camera={camera}
            padding={padding}
            selectedPoint={selectedPoint}
            onSelectPoint={setSelectedPoint}
          />
        )}
        hasPointSheet={!!selectedPoint}
        panel={<PositionPanel />}
        banners={<StatusBanners shape="pill" />}
        footer={
          destination ? (
            <RouteFooter />
          ) : (
            <SearchButton onPress={() => navigation.navigate('Search')} />
          )
        }
        buttons={<NavigatorButtons camera={camera} />}
      />
      {selectedPoint && (
        <PointSheet
          coordinate={selectedPoint}
          onClose={() => setSelectedPoint(undefined)}
        />
      )}
    </>
  );
};

export default NavigatorContent;
