import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {radius, shadow, spacing, useAppTheme} from './theme';

interface ContentCardProps {
  children: ReactNode;
  onPress?(): void;
  accessibilityLabel?: string;
  /** Removes the padding, for rows and maps that reach the card's edges. */
  isFullBleed?: boolean;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
}

const ContentCard = ({
  children,
  onPress,
  accessibilityLabel,
  isFullBleed,
  style,
  contentStyle,
}: ContentCardProps) => {
  const {colors} = useAppTheme();
  const content = (
    <View style={[styles.clip, !isFullBleed && styles.padding, contentStyle]}>
      {children}
    </View>
  );

  return (
    <View style={[styles.card, {backgroundColor: colors.card}, style]}>
      {onPress ? (
        <TouchableRipple
          borderless
          role="button"
          aria-label={accessibilityLabel}
          onPress={() => onPress()}
          style={styles.clip}>
          {content}
        </TouchableRipple>
      ) : (
        content
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {borderRadius: radius.card, boxShadow: shadow.card},
  clip: {borderRadius: radius.card, overflow: 'hidden'},
  padding: {padding: spacing.lg},
});

export default ContentCard;
