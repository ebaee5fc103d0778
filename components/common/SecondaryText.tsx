import type {ComponentProps} from 'react';
import {Text} from 'react-native-paper';
import {useAppTheme} from './theme';

const SecondaryText = ({style, ...props}: ComponentProps<typeof Text>) => {
  const {colors} = useAppTheme();

  return (
    <Text
      variant="bodyMedium"
      style={[{color: colors.secondaryText}, style]}
      {...props}
    />
  );
};

export default SecondaryText;
