import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ActivityIndicator,
  Icon,
  Text,
  TouchableRipple,
} from 'react-native-paper';
import {radius, spacing, useAppTheme} from '../common/theme';
import {useIsCompactHeight} from '../common/useIsCompactHeight';

interface RecordButtonProps {
  action: 'start' | 'stop';
  isLoading?: boolean;
  onPress(): void;
}

const RecordButton = ({action, isLoading, onPress}: RecordButtonProps) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const size = useIsCompactHeight() ? 104 : 128;
  const [fillColor, ringColor] =
    action === 'start'
      ? [colors.brand, colors.brandContainer]
      : [colors.recording, colors.errorContainer];

  return (
    <View style={[styles.ring, {backgroundColor: ringColor}]}>
      <TouchableRipple
        borderless
        role="button"
        aria-label={t(`tracking.${action}`)}
        disabled={isLoading}
        rippleColor="rgba(255, 255, 255, 0.3)"
        onPress={() => onPress()}
        style={[styles.button, {backgroundColor: fillColor}]}>
        <View style={[styles.content, {width: size, height: size}]}>
          {isLoading ? (
            <ActivityIndicator size={size / 3} color={colors.onBrand} />
          ) : (
            <Icon
              source={action === 'start' ? 'play' : 'stop'}
              size={size / 3}
              color={colors.onBrand}
            />
          )}
          <Text
            variant="titleLarge"
            maxFontSizeMultiplier={1.3}
            style={{color: colors.onBrand}}>
            {t(`tracking.${action}`)}
          </Text>
        </View>
      </TouchableRipple>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {padding: spacing.sm, borderRadius: radius.pill},
  button: {borderRadius: radius.pill},
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.xs,
  },
});

export default RecordButton;
