import {StyleSheet, View, type ViewProps} from 'react-native';
import {radius, shadow, useAppTheme} from '../common/theme';

/** A card that floats over the map. */
const MapCard = ({style, ...props}: ViewProps) => {
  const {colors} = useAppTheme();
  return (
    <View
      style={[styles.card, {backgroundColor: colors.card}, style]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  card: {borderRadius: radius.mapCard, boxShadow: shadow.floating},
});

export default MapCard;
