import {StyleSheet, View} from 'react-native';
import {Icon, Text} from 'react-native-paper';
import {radius, spacing, type Tone, useToneColors} from './theme';
import {useErrorAnnouncement} from './useErrorAnnouncement';

interface InlineAlertProps {
  tone: Tone;
  icon?: string;
  message: string;
  /** Whether a screen reader says it when it appears; by default for an error. */
  isAnnounced?: boolean;
}

const InlineAlert = ({
  tone,
  icon = 'alert-circle-outline',
  message,
  isAnnounced = tone === 'error',
}: InlineAlertProps) => {
  const {color, backgroundColor} = useToneColors(tone);
  useErrorAnnouncement(isAnnounced ? message : undefined);

  return (
    <View
      role="alert"
      aria-live={isAnnounced ? 'off' : 'polite'}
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
