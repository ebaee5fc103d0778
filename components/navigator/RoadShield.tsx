import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import {
  isNumberedPerMunicipality,
  type RoadCategory,
} from '../../models/roadReference';
import {
  lightTheme,
  markerColors,
  spacing,
  useToneColors,
} from '../common/theme';

interface RoadShieldProps {
  roadCategory: RoadCategory;
  roadNumber: number;
  isMuted?: boolean;
}

// Road signs have the same colours by day and by night.
const GREEN_SIGN = {
  color: lightTheme.colors.card,
  backgroundColor: markerColors.success,
};
const WHITE_SIGN = {
  color: lightTheme.colors.text,
  backgroundColor: lightTheme.colors.card,
};

function formatSignText(
  roadCategory: RoadCategory,
  roadNumber: number,
): string {
  if (isNumberedPerMunicipality(roadCategory)) {
    return `${roadCategory}v`;
  }
  return roadCategory === 'E' ? `E${roadNumber}` : String(roadNumber);
}

/** The road's number sign. A road without a sign shows its category. */
const RoadShield = ({roadCategory, roadNumber, isMuted}: RoadShieldProps) => {
  const neutralColors = useToneColors('neutral');
  const signColors = roadCategory === 'F' ? WHITE_SIGN : GREEN_SIGN;
  const {color, backgroundColor} =
    isMuted || isNumberedPerMunicipality(roadCategory)
      ? neutralColors
      : signColors;

  return (
    <View style={[styles.plate, {backgroundColor}]}>
      <View style={[styles.frame, {borderColor: color}]}>
        <Text variant="titleMedium" style={{color}}>
          {formatSignText(roadCategory, roadNumber)}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  plate: {padding: 1.5, borderRadius: 7},
  frame: {paddingHorizontal: spacing.sm, borderWidth: 1.5, borderRadius: 5.5},
});

export default RoadShield;
