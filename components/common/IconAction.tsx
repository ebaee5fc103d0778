import {StyleSheet} from 'react-native';
import {IconButton} from 'react-native-paper';
import {touchSize, useAppTheme} from './theme';

export interface IconActionProps {
  icon: string;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: string;
  backgroundColor?: string;
  isDisabled?: boolean;
}

const IconAction = ({
  icon,
  label,
  onPress,
  color,
  backgroundColor,
  isDisabled,
}: IconActionProps) => {
  const {colors} = useAppTheme();

  return (
    <IconButton
      icon={icon}
      size={26}
      iconColor={color ?? colors.secondaryText}
      containerColor={backgroundColor}
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({
  button: {
    width: touchSize.minimum,
    height: touchSize.minimum,
    borderRadius: touchSize.minimum / 2,
    margin: 0,
  },
});

export default IconAction;
