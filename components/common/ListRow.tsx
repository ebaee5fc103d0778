import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, Text, TouchableRipple} from 'react-native-paper';
import IconBadge from './IconBadge';
import SecondaryText from './SecondaryText';
import {spacing, type Tone, useAppTheme} from './theme';

interface ListRowProps {
  icon: string;
  tone?: Tone;
  title: string;
  description?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?(): void;
}

const ListRow = ({
  icon,
  tone,
  title,
  description,
  trailing,
  onPress,
}: ListRowProps) => {
  const {colors} = useAppTheme();
  const row = (
    <View style={styles.row}>
      <IconBadge icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="labelLarge">{title}</Text>
        {!!description && <SecondaryText>{description}</SecondaryText>}
      </View>
      {trailing ??
        (onPress && (
          <Icon source="chevron-right" size={24} color={colors.outline} />
        ))}
    </View>
  );

  return onPress ? (
    <TouchableRipple role="button" onPress={() => onPress()}>
      {row}
    </TouchableRipple>
  ) : (
    row
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: {flex: 1},
});

export default ListRow;
