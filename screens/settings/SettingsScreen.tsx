import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import ScrollContent from '../../components/common/ScrollContent';
import SecondaryText from '../../components/common/SecondaryText';
import {useAppSelector} from '../../redux/hooks';
import {selectUser} from '../../redux/slices/sessionSlice';
import SignOutButton from '../auth/SignOutButton';
import Screen from '../common/Screen';
import AccountSections from './AccountSections';
import PreferenceSections from './PreferenceSections';
import SyncSection from './SyncSection';

const SettingsScreen = () => {
  const {t} = useTranslation();
  const user = useAppSelector(selectUser);

  return (
    <Screen
      kind="tab"
      title={t('settings.title')}
      subtitle={user && `${user.displayName} · ${user.orgName}`}>
      <ScrollContent>
        <SyncSection />
        <PreferenceSections />
        <AccountSections />
        <SignOutButton />
        <SecondaryText style={styles.credit}>
          {t('settings.roadDataCredit')} {t('settings.basemapCredit')}
        </SecondaryText>
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  credit: {textAlign: 'center'},
});

export default SettingsScreen;
