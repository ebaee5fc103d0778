import Svg, {Circle, Path} from 'react-native-svg';
import {useAppTheme} from '../common/theme';

interface PositionArrowProps {
  hasHeading: boolean;
}

export const POSITION_ARROW_SIZE = {width: 40, height: 40};

/** Points north; the map rotates it. Without a heading it is a dot. */
const PositionArrow = ({hasHeading}: PositionArrowProps) => {
  const {colors} = useAppTheme();
  const discRadius = hasHeading ? 18 : 14;

  return (
    <Svg {...POSITION_ARROW_SIZE} viewBox="-20 -20 40 40">
      <Circle r={discRadius + 1} fill={colors.action} opacity={0.25} />
      <Circle r={discRadius} fill={colors.onBrand} />
      {hasHeading ? (
        <Path d="M0 -13 L9.5 10 L0 5.5 L-9.5 10 Z" fill={colors.action} />
      ) : (
        <Circle r={10} fill={colors.action} />
      )}
    </Svg>
  );
};

export default PositionArrow;
