import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatCoordinate} from '../../models/geometry';
import type {Coordinate} from '../../models/position';
import {getMatchedReference, type RoadMatch} from '../../models/roadMatching';
import SecondaryText from '../common/SecondaryText';
import {spacing} from '../common/theme';
import {useFormatter} from '../common/useFormatter';
import RoadDescription from './RoadDescription';
import RoadShield from './RoadShield';

interface PointDetailsProps {
  coordinate: Coordinate;
  match: RoadMatch | undefined;
}

const PointDetails = ({coordinate, match}: PointDetailsProps) => {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const reference = match && getMatchedReference(match);

  return (
    <View style={styles.row}>
      {reference && (
        <RoadShield
          roadCategory={reference.roadCategory}
          roadNumber={reference.roadNumber}
        />
      )}
      <View style={styles.texts}>
        {reference && <RoadDescription reference={reference} />}
        {match?.status === 'offNetwork' && match.distanceM !== null && (
          <SecondaryText variant="bodyLarge">
            {t('navigator.distanceFromRoad', {
              distance: formatter.formatDistance(match.distanceM),
            })}
          </SecondaryText>
        )}
        <SecondaryText selectable>{formatCoordinate(coordinate)}</SecondaryText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  texts: {flex: 1},
});

export default PointDetails;
