import {StyleSheet} from 'react-native';
import {Text} from 'react-native-paper';
import {useAppTheme} from '../common/theme';

interface StreetNameProps {
  name: string;
}

export const STREET_NAME_HEIGHT = 16;

/** Has the size of the names on the tiles beside it, at every font scale. */
const StreetName = ({name}: StreetNameProps) => {
  const {colors, mapColors, dark} = useAppTheme();

  return (
    <Text
      variant="labelSmall"
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.name, {color: dark ? colors.text : mapColors.label}]}>
      {name}
    </Text>
  );
};

const styles = StyleSheet.create({
  name: {
    width: '100%',
    fontSize: 11,
    lineHeight: STREET_NAME_HEIGHT,
    textAlign: 'center',
  },
});

export default StreetName;
