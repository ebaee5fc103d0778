import {useTranslation} from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import MapSheetLayout from '../../components/map/MapSheetLayout';
import {getKindName} from '../../locales/objectTexts';
import {getFreshFix} from '../../models/positionState';
import {isOnSite} from '../../models/registryObject';
import {useAppSelector} from '../../redux/hooks';
import {useObjectQuery} from '../../redux/queries/objectQueries';
import {selectCanWrite} from '../../redux/slices/sessionSlice';
import MissingRecordScreen from '../common/MissingRecordScreen';
import Screen from '../common/Screen';
import type {ScreenProps} from '../common/ScreenProps';
import {useServices} from '../common/ServicesContext';
import ObjectDetails from './ObjectDetails';
import ObjectMap from './ObjectMap';
import {useOpenRoute} from './useOpenRoute';

const ObjectDetailScreen = ({
  navigation,
  route,
}: ScreenProps<'ObjectDetail'>) => {
  const {t, i18n} = useTranslation();
  const {position} = useServices().roads;
  const canWrite = useAppSelector(selectCanWrite);
  const openRoute = useOpenRoute();
  const query = useObjectQuery(route.params.objectId);
  const object = query.currentData;

  if (!object) {
    return (
      <MissingRecordScreen
        title={t('registry.object')}
        query={query}
        missingTexts={t('registry.missing', {returnObjects: true})}
      />
    );
  }
  const {id, name, lat, lon} = object;
  const openForm = () => {
    const fix = getFreshFix(position.getState());
    const coordinate = fix && isOnSite(fix, object) ? undefined : {lat, lon};
    navigation.navigate('RegistrationForm', {objectId: id, coordinate});
  };

  return (
    <Screen
      title={name}
      subtitle={getKindName(i18n, object.kind)}
      actions={[
        {
          icon: 'directions',
          label: t('registry.routeTo', {name}),
          onPress: () => openRoute(name, object),
        },
      ]}
      footer={
        canWrite && (
          <ActionButton
            icon="plus"
            label={t('registrations.new')}
            onPress={openForm}
          />
        )
      }>
      <MapSheetLayout
        renderMap={bottomPadding => (
          <ObjectMap object={object} bottomPadding={bottomPadding} />
        )}>
        <ObjectDetails object={object} />
      </MapSheetLayout>
    </Screen>
  );
};

export default ObjectDetailScreen;
