import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from './theme';

interface ButtonRowProps {
  children: ReactNode;
}

/** Buttons side by side, which stack when their labels do not fit. */
const ButtonRow = ({children}: ButtonRowProps) => (
  <View style={styles.row}>
    {Children.map(
      children,
      button => button && <View style={styles.cell}>{button}</View>,
    )}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  cell: {flexGrow: 1, maxWidth: '100%'},
});

export default ButtonRow;
