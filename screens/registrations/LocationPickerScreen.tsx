import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import SecondaryText from '../../components/common/SecondaryText';
import LocationSummary from '../../components/registrations/LocationSummary';
import type {Coordinate} from '../../models/position';
import type {RecordLocation} from '../../models/recordLocation';
import {findPinLocation} from '../../redux/actions/registrationActions';
import {useAppDispatch} from '../../redux/hooks';
import Screen from '../common/Screen';
import type {ScreenProps} from '../common/ScreenProps';
import {locationResults} from '../common/screenResults';
import PinMap from './PinMap';
import ReferenceSearch from './ReferenceSearch';

const PIN_ZOOM = 17;

/** Sets a position with a pin or a typed road reference. */
const LocationPickerScreen = ({
  navigation,
  route,
}: ScreenProps<'LocationPicker'>) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {requestId, startsWithKeyboard} = route.params;
  const [location, setLocation] = useState(route.params.location);
  // The camera does not move while the pin is dragged.
  const [center, setCenter] = useState<Coordinate | null>(location);
  const latestPin = useRef<Coordinate>(null);

  const movePin = async (coordinate: Coordinate) => {
    latestPin.current = coordinate;
    const pinLocation = await dispatch(findPinLocation(coordinate));
    // A lookup far from a road is slower, so an earlier one can finish last.
    if (latestPin.current === coordinate) {
      setLocation(pinLocation);
    }
  };
  const jumpToLocation = (nextLocation: RecordLocation) => {
    latestPin.current = nextLocation;
    setLocation(nextLocation);
    setCenter(nextLocation);
  };
  const confirmLocation = (result: RecordLocation) => {
    locationResults.emit({requestId, result});
    navigation.goBack();
  };

  return (
    <Screen
      title={t('registrations.location.title')}
      subtitle={t('registrations.location.subtitle')}
      footer={
        location ? (
          <>
            <LocationSummary location={location} />
            <ActionButton
              label={t('registrations.location.confirm')}
              onPress={() => confirmLocation(location)}
            />
          </>
        ) : (
          <SecondaryText variant="bodyLarge">
            {t('registrations.location.missingMessage')}
          </SecondaryText>
        )
      }>
      <View style={styles.body}>
        <PinMap
          pin={location ?? undefined}
          target={center ? {center, zoom: PIN_ZOOM} : undefined}
          onPinMove={movePin}
          onUseOwnPosition={jumpToLocation}
        />
        <ReferenceSearch
          autoFocus={startsWithKeyboard}
          onSelect={jumpToLocation}
        />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  body: {flex: 1},
});

export default LocationPickerScreen;
