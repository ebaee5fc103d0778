import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {darkTheme, radius, spacing, touchSize} from '../common/theme';

interface ShutterButtonProps {
  isBusy: boolean;
  onPress(): void;
}

const ShutterButton = ({isBusy, onPress}: ShutterButtonProps) => {
  const {t} = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('photos.camera.shutter')}
      disabled={isBusy}
      onPress={() => onPress()}
      style={styles.ring}>
      {({pressed}) => (
        <View style={[styles.disc, pressed && styles.pressed]}>
          {isBusy && <ActivityIndicator color={darkTheme.colors.brand} />}
        </View>
      )}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  ring: {
    padding: spacing.xs,
    borderWidth: 3,
    borderRadius: radius.pill,
    borderColor: darkTheme.colors.text,
  },
  disc: {
    width: touchSize.camera,
    height: touchSize.camera,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: darkTheme.colors.text,
  },
  pressed: {transform: [{scale: 0.9}]},
});

export default ShutterButton;
