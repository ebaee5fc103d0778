import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from './theme';

interface FilterBarProps {
  children: ReactNode;
}

/** A horizontally scrolling row of `FilterChip` children. */
const FilterBar = ({children}: FilterBarProps) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.bar}
    contentContainerStyle={styles.content}>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  bar: {flexGrow: 0, flexShrink: 0},
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});

export default FilterBar;
