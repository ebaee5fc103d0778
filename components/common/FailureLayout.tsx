import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import ScreenHeader from './ScreenHeader';
import StateMessage from './StateMessage';
import {useAppTheme} from './theme';

type FailureLayoutProps = Omit<ComponentProps<typeof StateMessage>, 'icon'>;

/** A whole screen for a failure that leaves the app without navigation. */
const FailureLayout = (props: FailureLayoutProps) => {
  const {colors} = useAppTheme();

  return (
    <View style={[styles.fill, {backgroundColor: colors.card}]}>
      <ScreenHeader title="Vegmeter" />
      <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.fill}>
        <StateMessage icon="alert-circle-outline" {...props} />
      </SafeAreaView>
    </View>
  );
};

const styles = StyleSheet.create({fill: {flex: 1}});

export default FailureLayout;
