import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../components/common/theme';
import MapButton from '../../components/map/MapButton';

interface OwnPositionButtonProps {
  onPress(): void;
}

/** Floats at the lower right of a map's parent. */
const OwnPositionButton = ({onPress}: OwnPositionButtonProps) => {
  const {t} = useTranslation();
  return (
    <View style={styles.button}>
      <MapButton
        icon="crosshairs-gps"
        label={t('registry.showOwnPosition')}
        onPress={onPress}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  button: {position: 'absolute', right: spacing.lg, bottom: spacing.lg},
});

export default OwnPositionButton;
