import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import SectionTitle from '../../components/common/SectionTitle';
import ChoiceRow from '../../components/settings/ChoiceRow';
import GpsIntervalRow from '../../components/settings/GpsIntervalRow';
import {updateSettings} from '../../redux/actions/settingsActions';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectPermissions} from '../../redux/slices/permissionsSlice';
import {selectSettings} from '../../redux/slices/settingsSlice';
import RoadDataSettingsRow from '../roadData/RoadDataSettingsRow';

const PHOTO_QUALITIES = ['low', 'standard', 'high'] as const;
const LANGUAGES = ['system', 'en', 'nb'] as const;
const COLOR_SCHEMES = ['system', 'light', 'dark'] as const;

const PreferenceSections = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const settings = useAppSelector(selectSettings);
  const permissionStatuses = Object.values(useAppSelector(selectPermissions));

  return (
    <>
      <SectionTitle title={t('settings.fieldWork')} />
      <RowGroup>
        <RoadDataSettingsRow />
        <GpsIntervalRow
          intervalS={settings.gpsIntervalS}
          onChange={gpsIntervalS => dispatch(updateSettings({gpsIntervalS}))}
        />
        <ChoiceRow
          icon="image-outline"
          title={t('settings.photoQuality.title')}
          options={PHOTO_QUALITIES.map(value => ({
            value,
            label: t(`settings.photoQuality.${value}`),
            description: t(`settings.photoQuality.${value}Description`),
          }))}
          value={settings.photoQuality}
          onChange={photoQuality => dispatch(updateSettings({photoQuality}))}
        />
        <ListRow
          icon="shield-check-outline"
          title={t('permissions.title')}
          description={t('permissions.summary', {
            grantedCount: permissionStatuses.filter(
              status => status === 'granted',
            ).length,
            totalCount: permissionStatuses.length,
          })}
          onPress={() => navigation.navigate('DeviceAccess')}
        />
      </RowGroup>
      <SectionTitle title={t('settings.display')} />
      <RowGroup>
        <ChoiceRow
          icon="translate"
          title={t('settings.language.title')}
          options={LANGUAGES.map(value => ({
            value,
            label: t(`settings.language.${value}`),
          }))}
          value={settings.language}
          onChange={language => dispatch(updateSettings({language}))}
        />
        <ChoiceRow
          icon="theme-light-dark"
          title={t('settings.colorScheme.title')}
          options={COLOR_SCHEMES.map(value => ({
            value,
            label: t(`settings.colorScheme.${value}`),
          }))}
          value={settings.colorScheme}
          onChange={colorScheme => dispatch(updateSettings({colorScheme}))}
        />
      </RowGroup>
    </>
  );
};

export default PreferenceSections;
