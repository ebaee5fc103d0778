import {useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'react-native';

interface FocusedStatusBarProps {
  isOverDarkContent: boolean;
}

/** Sets the status bar's style while the enclosing screen is focused. */
const FocusedStatusBar = ({isOverDarkContent}: FocusedStatusBarProps) => {
  const isFocused = useIsFocused();

  return (
    isFocused && (
      <StatusBar
        barStyle={isOverDarkContent ? 'light-content' : 'dark-content'}
      />
    )
  );
};

export default FocusedStatusBar;
