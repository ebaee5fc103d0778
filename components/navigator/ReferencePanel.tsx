import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import {isReliable, type MatchedPosition} from '../../models/positionState';
import {formatStretch, type RoadReference} from '../../models/roadReference';
import SecondaryText from '../common/SecondaryText';
import {spacing, tabularDigits, useAppTheme} from '../common/theme';
import PanelLayout from './PanelLayout';
import RoadDescription from './RoadDescription';
import RoadShield from './RoadShield';

/** The longest heading that fits a 360 dp screen in the large size. */
const MAX_LARGE_HEADING_LENGTH = 17;

interface ReferencePanelProps {
  position: MatchedPosition;
  reference: RoadReference;
  onCopy(): void;
}

const ReferencePanel = ({position, reference, onCopy}: ReferencePanelProps) => {
  const {colors} = useAppTheme();
  const isMuted = !isReliable(position);
  const color = isMuted ? colors.outline : colors.text;
  const heading = formatStretch(reference);

  return (
    <PanelLayout
      position={position}
      onCopy={onCopy}
      heading={
        <>
          <RoadShield
            roadCategory={reference.roadCategory}
            roadNumber={reference.roadNumber}
            isMuted={isMuted}
          />
          <Text
            variant={
              heading.length > MAX_LARGE_HEADING_LENGTH
                ? 'titleMedium'
                : 'titleLarge'
            }
            style={[styles.heading, {color}]}>
            {heading}
          </Text>
        </>
      }
      figure={
        <View style={styles.figure}>
          <SecondaryText variant="headlineSmall">m</SecondaryText>
          <Text
            variant="displayLarge"
            maxFontSizeMultiplier={1.1}
            style={[tabularDigits, {color}]}>
            {reference.metre}
          </Text>
        </View>
      }
      description={<RoadDescription reference={reference} />}
    />
  );
};

const styles = StyleSheet.create({
  heading: {flex: 1},
  figure: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.xs,
    marginTop: -spacing.md,
    marginBottom: -spacing.xs,
  },
});

export default ReferencePanel;
