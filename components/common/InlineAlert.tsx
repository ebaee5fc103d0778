import {StyleSheet, View} from 'react-native';
import {Icon, Text} from 'react-native-paper';
import {radius, spacing, type Tone, useToneColors} from './theme';

interface InlineAlertProps {
  tone: Tone;
  icon?: string;
  message: string;
}

const InlineAlert = ({
  tone,
  icon = 'alert-circle-outline',
  message,
}: InlineAlertProps) => {
  const {color, backgroundColor} = useToneColors(tone);

  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.alert, {backgroundColor}]}>
      <Icon source={icon} size={20} color={color} />
      <Text variant="labelMedium" style={[styles.message, {color}]}>
        {message}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  alert: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  message: {flex: 1},
});

export default InlineAlert;
