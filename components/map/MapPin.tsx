import Svg, {Circle, Path} from 'react-native-svg';
import {useAppTheme} from '../common/theme';

export const MAP_PIN_SIZE = {width: 48, height: 52};

const MapPin = () => {
  const {colors} = useAppTheme();

  return (
    <Svg {...MAP_PIN_SIZE} viewBox="0 0 48 52">
      <Path
        d="M24 50.5 C20 41 7 32 7 20 A17 17 0 0 1 41 20 C41 32 28 41 24 50.5 Z"
        fill={colors.action}
        stroke={colors.onBrand}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Circle cx={24} cy={20} r={6} fill={colors.onBrand} />
    </Svg>
  );
};

export default MapPin;
