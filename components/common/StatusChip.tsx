import {StyleSheet, View} from 'react-native';
import {Icon, Text} from 'react-native-paper';
import {radius, spacing, type Tone, useToneColors} from './theme';

interface StatusChipProps {
  icon: string;
  label: string;
  tone: Tone;
}

const StatusChip = ({icon, label, tone}: StatusChipProps) => {
  const {color, backgroundColor} = useToneColors(tone);

  return (
    <View style={[styles.chip, {backgroundColor}]}>
      <Icon source={icon} size={16} color={color} />
      <Text
        variant="labelMedium"
        numberOfLines={1}
        style={[styles.label, {color}]}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  label: {flexShrink: 1},
});

export default StatusChip;
