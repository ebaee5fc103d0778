import {StyleSheet, View} from 'react-native';
import Logo from '../../components/auth/Logo';
import {useAppTheme} from '../../components/common/theme';

/** Continues the launch screen while the stored state loads. */
const StartupScreen = () => {
  const {colors} = useAppTheme();

  return (
    <View style={[styles.screen, {backgroundColor: colors.brand}]}>
      <Logo size={96} />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});

export default StartupScreen;
