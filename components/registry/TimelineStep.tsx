import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import IconBadge from '../common/IconBadge';
import {spacing, type Tone, useAppTheme} from '../common/theme';

interface TimelineStepProps {
  icon: string;
  tone: Tone;
  isLast: boolean;
  children: ReactNode;
}

/** An entry beside a badge, with a line down to the next entry. */
const TimelineStep = ({icon, tone, isLast, children}: TimelineStepProps) => {
  const {colors} = useAppTheme();

  return (
    <View style={styles.step}>
      <View style={styles.axis}>
        <IconBadge icon={icon} tone={tone} size={32} />
        {!isLast && (
          <View style={[styles.line, {backgroundColor: colors.divider}]} />
        )}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  step: {flexDirection: 'row', gap: spacing.sm},
  axis: {alignItems: 'center'},
  line: {flex: 1, width: 2},
  content: {flex: 1, paddingBottom: spacing.md},
});

export default TimelineStep;
