import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {SafeAreaView, useSafeAreaInsets} from 'react-native-safe-area-context';
import ScreenHeader, {
  type ScreenHeaderProps,
} from '../../components/common/ScreenHeader';
import {shadow, spacing, useAppTheme} from '../../components/common/theme';
import {useIsKeyboardVisible} from '../../components/common/useIsKeyboardVisible';
import StatusBanners from './StatusBanners';

/** In a lower window, the keyboard, header and footer leave too little height for a field. */
const MIN_TYPING_HEIGHT = 480;

interface ScreenLayoutProps extends Pick<
  ScreenHeaderProps,
  'title' | 'subtitle' | 'actions'
> {
  /** A `tab` has the status banners, a `page` a back arrow, a `form` a close button. */
  kind?: 'tab' | 'page' | 'form';
  /** The primary action. It stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

const Screen = ({
  kind = 'page',
  footer,
  children,
  ...headerProps
}: ScreenLayoutProps) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {goBack} = useNavigation();
  const leadingAction = {
    tab: undefined,
    page: {icon: 'arrow-left', label: t('common.back'), onPress: goBack},
    form: {icon: 'close', label: t('common.close'), onPress: goBack},
  }[kind];
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const isBodyOnly = useIsKeyboardVisible() && height < MIN_TYPING_HEIGHT;
  const showsFooter = !!footer && !isBodyOnly;
  const bodyBottomEdge = kind === 'tab' || showsFooter ? 'off' : 'additive';

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, and so may cover the padding for it.
      keyboardVerticalOffset={kind === 'tab' ? 0 : -insets.bottom}
      style={[styles.fill, {backgroundColor: colors.page}]}>
      {!isBodyOnly && (
        <ScreenHeader {...headerProps} leadingAction={leadingAction} />
      )}
      {kind === 'tab' && <StatusBanners shape="strip" />}
      <SafeAreaView
        edges={{
          left: 'additive',
          right: 'additive',
          top: isBodyOnly ? 'additive' : 'off',
          bottom: bodyBottomEdge,
        }}
        style={styles.fill}>
        {children}
      </SafeAreaView>
      {showsFooter && (
        <SafeAreaView
          edges={['left', 'right', 'bottom']}
          style={[styles.footer, {backgroundColor: colors.card}]}>
          <View style={styles.footerContent}>{footer}</View>
        </SafeAreaView>
      )}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  footer: {boxShadow: shadow.floating},
  footerContent: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    gap: spacing.sm,
  },
});

export default Screen;
