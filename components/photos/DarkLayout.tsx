import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import {SafeAreaView} from 'react-native-safe-area-context';
import {darkTheme} from '../common/theme';

interface DarkLayoutProps {
  isRow?: boolean;
  children: ReactNode;
}

/** A full screen around a photo. It is dark in both themes. */
const DarkLayout = ({isRow, children}: DarkLayoutProps) => (
  <ThemeProvider theme={darkTheme}>
    <SafeAreaView style={[styles.screen, isRow && styles.row]}>
      {children}
    </SafeAreaView>
  </ThemeProvider>
);

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: darkTheme.colors.page},
  row: {flexDirection: 'row'},
});

export default DarkLayout;
