import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Text} from 'react-native-paper';
import HeroLayout from '../../components/auth/HeroLayout';
import Logo from '../../components/auth/Logo';
import {spacing, useAppTheme} from '../../components/common/theme';
import {useIsKeyboardVisible} from '../../components/common/useIsKeyboardVisible';
import CredentialsForm from './CredentialsForm';

const SignInScreen = () => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  // The hero shrinks so that the Sign in button stays above the keyboard.
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <HeroLayout
      hero={
        !isKeyboardVisible && (
          <>
            <Logo size={84} />
            <Text
              variant="displayMedium"
              role="heading"
              style={[styles.name, {color: colors.onBrand}]}>
              Vegmeter
            </Text>
            <Text
              variant="bodyLarge"
              style={[styles.tagline, {color: colors.onBrand}]}>
              {t('auth.tagline')}
            </Text>
          </>
        )
      }>
      <CredentialsForm />
    </HeroLayout>
  );
};

const styles = StyleSheet.create({
  name: {marginTop: spacing.sm},
  tagline: {textAlign: 'center'},
});

export default SignInScreen;
