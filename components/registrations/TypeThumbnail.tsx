import {StyleSheet, View} from 'react-native';
import {Icon} from 'react-native-paper';
import type {RegistrationType} from '../../models/registration';
import {useToneColors} from '../common/theme';
import {APPEARANCE_BY_TYPE} from './typeAppearance';

interface TypeThumbnailProps {
  type: RegistrationType;
}

/** Fills the thumbnail of a registration that has no photo to show. */
const TypeThumbnail = ({type}: TypeThumbnailProps) => {
  const {icon, tone} = APPEARANCE_BY_TYPE[type];
  const {color, backgroundColor} = useToneColors(tone);
  return (
    <View style={[styles.thumbnail, {backgroundColor}]}>
      <Icon source={icon} size={32} color={color} />
    </View>
  );
};

const styles = StyleSheet.create({
  thumbnail: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});

export default TypeThumbnail;
