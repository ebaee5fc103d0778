import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import HeroLayout from '../../components/auth/HeroLayout';
import ActionButton from '../../components/common/ActionButton';
import IconBadge from '../../components/common/IconBadge';
import InlineAlert from '../../components/common/InlineAlert';
import SecondaryText from '../../components/common/SecondaryText';
import {radius, spacing, useAppTheme} from '../../components/common/theme';
import {checkLicence} from '../../redux/actions/sessionActions';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {
  selectLicence,
  selectNeedsSignIn,
  selectUser,
} from '../../redux/slices/sessionSlice';
import type {ScreenProps} from '../common/ScreenProps';
import SyncStatusRow from '../settings/SyncStatusRow';
import StopRecordingCard from '../tracking/StopRecordingCard';
import SignOutButton from './SignOutButton';

/** The server's untranslated text when the administrator gave no reason. */
const DEFAULT_REVOCATION_REASON = 'licence revoked';

const LicenceBlockedScreen = ({navigation}: ScreenProps<'LicenceBlocked'>) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const licence = useAppSelector(selectLicence);
  const needsSignIn = useAppSelector(selectNeedsSignIn);
  const [isChecking, setIsChecking] = useState(false);

  if (licence?.access.state !== 'blocked') {
    return null;
  }
  const {cause} = licence.access;
  // Only a revocation has a reason in the administrator's own words.
  const reason = cause === 'revoked' ? licence.check?.reason : undefined;

  const recheckLicence = async () => {
    setIsChecking(true);
    await dispatch(checkLicence());
    setIsChecking(false);
  };

  return (
    <HeroLayout
      hero={
        <>
          <IconBadge icon="key-alert-outline" tone="warning" size={72} />
          <Text
            variant="headlineSmall"
            role="heading"
            style={[styles.centered, styles.title, {color: colors.onBrand}]}>
            {t(`auth.licence.blocked.${cause}.title`)}
          </Text>
          <Text
            variant="bodyLarge"
            style={[styles.centered, {color: colors.onBrand}]}>
            {t(
              user?.role === 'licence_admin'
                ? 'auth.licence.administratorMessage'
                : `auth.licence.blocked.${cause}.message`,
            )}
          </Text>
        </>
      }>
      {!!reason && reason !== DEFAULT_REVOCATION_REASON && (
        <InlineAlert
          tone="warning"
          icon="message-text-outline"
          message={t('auth.licence.reason', {reason})}
        />
      )}
      <View style={[styles.status, {backgroundColor: colors.page}]}>
        <SyncStatusRow />
      </View>
      <StopRecordingCard />
      <View style={styles.actions}>
        {needsSignIn ? (
          <ActionButton
            label={t('auth.signInAgain.title')}
            onPress={() => navigation.navigate('SignInAgain')}
          />
        ) : (
          <ActionButton
            label={t('auth.licence.checkAgain')}
            isLoading={isChecking}
            onPress={recheckLicence}
          />
        )}
        <SignOutButton />
        <SecondaryText style={styles.centered}>
          {t('auth.licence.signedInAs', {email: user?.email})}
        </SecondaryText>
      </View>
    </HeroLayout>
  );
};

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
  title: {marginTop: spacing.md},
  status: {borderRadius: radius.card},
  actions: {marginTop: 'auto', gap: spacing.xs},
});

export default LicenceBlockedScreen;
