import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import ActionButton from '../../components/common/ActionButton';
import Sheet from '../../components/common/Sheet';
import {spacing} from '../../components/common/theme';
import {useIsLandscape} from '../../components/common/useIsLandscape';
import {LANDSCAPE_COLUMN_WIDTH} from '../../components/navigator/NavigatorLayout';
import PointDetails from '../../components/navigator/PointDetails';
import {useMatchText} from '../../components/navigator/useMatchText';
import {formatCoordinate} from '../../models/geometry';
import type {Coordinate} from '../../models/position';
import {getMatchedReference} from '../../models/roadMatching';
import {copyText, shareText} from '../../redux/actions/navigatorActions';
import {startRoute} from '../../redux/actions/routeActions';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {useNearestRoadQuery} from '../../redux/queries/roadDataQueries';
import {selectCanWrite} from '../../redux/slices/sessionSlice';

interface PointSheetProps {
  coordinate: Coordinate;
  onClose(): void;
}

/** The road reference at a long-pressed point, and what can be done with it. */
const PointSheet = ({coordinate, onClose}: PointSheetProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const canWrite = useAppSelector(selectCanWrite);
  const isLandscape = useIsLandscape();
  const insets = useSafeAreaInsets();
  const getMatchText = useMatchText();
  const {currentData: match, isLoading} = useNearestRoadQuery(coordinate);

  if (isLoading) {
    return null;
  }
  const reference = match && getMatchedReference(match);
  const coordinateText = formatCoordinate(coordinate);
  const label = reference?.label ?? coordinateText;
  const sharedText = [reference?.label, reference?.roadName, coordinateText]
    .filter(Boolean)
    .join('\n');
  const closeAfterAction = (action: () => unknown) => () => {
    action();
    onClose();
  };

  return (
    <Sheet
      title={match ? getMatchText(match) : t('navigator.selectedPoint')}
      style={
        isLandscape && [
          styles.sideSheet,
          {marginLeft: insets.left + spacing.md},
        ]
      }
      onClose={onClose}>
      <PointDetails coordinate={coordinate} match={match} />
      <View style={styles.row}>
        <ActionButton
          variant="tonal"
          icon="content-copy"
          label={t('navigator.copy')}
          onPress={closeAfterAction(() => dispatch(copyText(label)))}
          style={styles.button}
        />
        <ActionButton
          variant="tonal"
          icon="share-variant"
          label={t('navigator.share')}
          onPress={() => dispatch(shareText(sharedText))}
          style={styles.button}
        />
      </View>
      <ActionButton
        variant="tonal"
        icon="directions"
        label={t('navigator.routeHere')}
        onPress={closeAfterAction(() =>
          dispatch(startRoute({...coordinate, label})),
        )}
      />
      {canWrite && (
        <ActionButton
          icon="map-marker-plus"
          label={t('navigator.newRegistrationHere')}
          onPress={closeAfterAction(() =>
            navigation.navigate('RegistrationForm', {coordinate}),
          )}
        />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  // A centred sheet would cover the pin.
  sideSheet: {alignSelf: 'flex-start', maxWidth: LANDSCAPE_COLUMN_WIDTH},
  row: {flexDirection: 'row', gap: spacing.md},
  button: {flex: 1},
});

export default PointSheet;
