import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import IconBadge from './IconBadge';
import SecondaryText from './SecondaryText';
import {spacing, type Tone} from './theme';
import {useIsCompactHeight} from './useIsCompactHeight';
import {useIsLandscape} from './useIsLandscape';

interface StateMessageProps {
  icon: string;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons for the next action. */
  children?: ReactNode;
}

/** Fills a screen's body with an empty, error or permission state. */
const StateMessage = ({
  icon,
  tone,
  title,
  message,
  children,
}: StateMessageProps) => {
  const isCompact = useIsCompactHeight();
  // On a phone in landscape, the icon would push the buttons off the screen.
  const showsIcon = !(useIsLandscape() && isCompact);

  return (
    <ScrollView
      // Inside an empty list on iOS, a bounce would take the pull-to-refresh gesture.
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.container, isCompact && styles.compact]}>
      {showsIcon && (
        <IconBadge icon={icon} tone={tone} size={isCompact ? 64 : 96} />
      )}
      <Text
        variant="titleLarge"
        role="heading"
        style={[styles.text, styles.title]}>
        {title}
      </Text>
      <SecondaryText variant="bodyLarge" style={styles.text}>
        {message}
      </SecondaryText>
      {!!children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    gap: spacing.sm,
  },
  compact: {padding: spacing.lg},
  title: {marginTop: spacing.md},
  text: {textAlign: 'center', maxWidth: 340},
  actions: {
    width: '100%',
    maxWidth: 296,
    marginTop: spacing.lg,
    gap: spacing.sm,
  },
});

export default StateMessage;
