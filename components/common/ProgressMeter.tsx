import {StyleSheet, View} from 'react-native';
import {radius, useAppTheme} from './theme';

interface ProgressMeterProps {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
}

const ProgressMeter = ({fraction, accessibilityLabel}: ProgressMeterProps) => {
  const {colors} = useAppTheme();
  const percent = Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, {backgroundColor: colors.divider}]}>
      <View
        style={[
          styles.bar,
          {width: `${percent}%`, backgroundColor: colors.brandText},
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {height: 8, borderRadius: radius.pill, overflow: 'hidden'},
});

export default ProgressMeter;
