import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import SecondaryText from './SecondaryText';
import {fontFamily, spacing, touchSize} from './theme';

interface DetailRowProps {
  label: string;
  value: string | ReactElement;
}

const DetailRow = ({label, value}: DetailRowProps) => (
  <View style={styles.row}>
    <SecondaryText variant="bodyLarge" style={styles.label}>
      {label}
    </SecondaryText>
    {typeof value === 'string' ? (
      <Text variant="bodyLarge" selectable style={styles.value}>
        {value}
      </Text>
    ) : (
      value
    )}
  </View>
);

const styles = StyleSheet.create({
  row: {
    minHeight: touchSize.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: {maxWidth: '55%'},
  value: {flex: 1, textAlign: 'right', fontFamily: fontFamily.semiBold},
});

export default DetailRow;
