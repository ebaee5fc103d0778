import Svg, {Path, Rect} from 'react-native-svg';
import {lightTheme} from '../common/theme';

const {card, text, offline} = lightTheme.colors;

interface LogoProps {
  size: number;
}

const Logo = ({size}: LogoProps) => (
  <Svg width={size} height={size} viewBox="0 0 84 84">
    <Rect width={84} height={84} rx={20} fill={card} />
    <Path d="M34 16h16l18 52H16z" fill={text} />
    <Path d="M42 21v9m0 7v10m0 7v12" stroke={offline} strokeWidth={4} />
  </Svg>
);

export default Logo;
