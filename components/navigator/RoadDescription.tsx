import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import type {RoadReference} from '../../models/roadReference';
import SecondaryText from '../common/SecondaryText';
import {fontFamily, tabularDigits} from '../common/theme';
import {useFormatter} from '../common/useFormatter';

interface RoadDescriptionProps {
  reference: RoadReference;
}

/** The road's name and the match distance, on one line. */
const RoadDescription = ({
  reference: {roadName, distanceM},
}: RoadDescriptionProps) => {
  const {t} = useTranslation();
  const distance = useFormatter().formatDistance(distanceM);

  return (
    <View style={styles.row}>
      {roadName !== '' && (
        <>
          <Text variant="bodyLarge" numberOfLines={1} style={styles.name}>
            {roadName}
          </Text>
          <SecondaryText variant="bodyLarge">{' · '}</SecondaryText>
        </>
      )}
      <SecondaryText variant="bodyLarge" style={styles.distance}>
        {t('navigator.distanceFromRoad', {distance})}
      </SecondaryText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexShrink: 1, flexDirection: 'row'},
  name: {flexShrink: 1, fontFamily: fontFamily.semiBold},
  distance: {flexShrink: 0, ...tabularDigits},
});

export default RoadDescription;
