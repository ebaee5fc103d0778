import {StyleSheet, View} from 'react-native';
import {Icon, Text, TouchableRipple} from 'react-native-paper';
import {spacing, touchSize, useAppTheme} from '../common/theme';

interface IssueRowProps {
  icon: string;
  title: string;
  description?: string;
  actionLabel: string;
  onPress(): void;
}

const IssueRow = ({
  icon,
  title,
  description,
  actionLabel,
  onPress,
}: IssueRowProps) => {
  const {colors} = useAppTheme();

  return (
    <TouchableRipple
      role="button"
      onPress={() => onPress()}
      style={{backgroundColor: colors.warningContainer}}>
      <View style={styles.row}>
        <Icon source={icon} size={24} color={colors.warning} />
        <View style={styles.texts}>
          <Text variant="titleSmall">{title}</Text>
          {!!description && <Text variant="bodyMedium">{description}</Text>}
        </View>
        <Text
          variant="titleSmall"
          style={[styles.action, {color: colors.brandText}]}>
          {actionLabel}
        </Text>
      </View>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: touchSize.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: {flex: 1},
  action: {maxWidth: '34%', textAlign: 'right'},
});

export default IssueRow;
