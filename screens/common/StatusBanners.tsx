import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import StatusBanner, {
  type BannerShape,
} from '../../components/common/StatusBanner';
import {spacing, useToneColors} from '../../components/common/theme';
import {useFormatter} from '../../components/common/useFormatter';
import {useAppSelector} from '../../redux/hooks';
import {
  selectLicence,
  selectNeedsSignIn,
} from '../../redux/slices/sessionSlice';
import RecordingBanner from '../tracking/RecordingBanner';
import SyncBanner from './SyncBanner';

interface StatusBannersProps {
  shape: BannerShape;
}

/** Everything that each Home tab must tell the user. */
const StatusBanners = ({shape}: StatusBannersProps) => {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const errorColors = useToneColors('error');
  const warningColors = useToneColors('warning');
  const needsSignIn = useAppSelector(selectNeedsSignIn);
  const access = useAppSelector(selectLicence)?.access;

  return (
    <View pointerEvents="box-none" style={shape === 'pill' && styles.pills}>
      <RecordingBanner shape={shape} />
      <SyncBanner shape={shape} />
      {needsSignIn && (
        <StatusBanner
          shape={shape}
          icon="account-alert-outline"
          label={t('auth.signInAgain.banner')}
          {...errorColors}
          onPress={() => navigation.navigate('SignInAgain')}
        />
      )}
      {access?.state === 'warning' && (
        <StatusBanner
          shape={shape}
          icon="key-alert-outline"
          label={t(`auth.licence.warning.${access.cause}`, {
            time: formatter.formatDateTime(access.blocksAt),
          })}
          {...warningColors}
          onPress={() => navigation.navigate('Home', {screen: 'Settings'})}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});

export default StatusBanners;
