import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from './theme';
import {useFocusedFieldScroll} from './useFocusedFieldScroll';

interface ScrollContentProps {
  children: ReactNode;
}

/** A screen's scrolling body, with the standard padding and gaps. */
const ScrollContent = ({children}: ScrollContentProps) => (
  <ScrollView
    {...useFocusedFieldScroll()}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.content}>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: spacing.lg, gap: spacing.md},
});

export default ScrollContent;
