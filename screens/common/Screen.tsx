import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import ScreenHeader, {
  type ScreenHeaderProps,
} from '../../components/common/ScreenHeader';
import {shadow, spacing, useAppTheme} from '../../components/common/theme';
import StatusBanners from './StatusBanners';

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
  const bodyBottomEdge = kind === 'tab' || footer ? 'off' : 'additive';

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, {backgroundColor: colors.page}]}>
      <ScreenHeader {...headerProps} leadingAction={leadingAction} />
      {kind === 'tab' && <StatusBanners shape="strip" />}
      <SafeAreaView
        edges={{
          left: 'additive',
          right: 'additive',
          top: 'off',
          bottom: bodyBottomEdge,
        }}
        style={styles.fill}>
        {children}
      </SafeAreaView>
      {!!footer && (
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
