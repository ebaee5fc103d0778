import type {ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import CurvedField from '../common/CurvedField';
import {MAX_CONTENT_WIDTH, spacing, useAppTheme} from '../common/theme';

interface HeroLayoutProps {
  hero: ReactNode;
  children: ReactNode;
}

/** A scrolling page with `hero` on the curved field and `children` below it. */
const HeroLayout = ({hero, children}: HeroLayoutProps) => {
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, {backgroundColor: colors.card}]}>
      <View style={{height: insets.top, backgroundColor: colors.brand}} />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}>
        <CurvedField style={styles.hero}>{hero}</CurvedField>
        <View
          style={[styles.body, {paddingBottom: insets.bottom + spacing.md}]}>
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  page: {flex: 1},
  scrollContent: {flexGrow: 1},
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
  body: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    padding: spacing.xl,
    gap: spacing.md,
  },
});

export default HeroLayout;
