import {StyleSheet, Text, View} from 'react-native';
import {
  getStampLines,
  type PhotoStamp,
  STAMP_COLORS,
  STAMP_LAYOUT,
} from '../../models/photoStamp';
import {fontFamily} from '../common/theme';

interface StampOverlayProps {
  stamp: PhotoStamp;
  /** The shorter edge of the viewfinder. */
  edgeDp: number;
}

/** Shows over the viewfinder what `drawStamp` burns into the photo. */
const StampOverlay = ({stamp, edgeDp}: StampOverlayProps) => (
  <View
    style={[
      styles.band,
      {
        height: STAMP_LAYOUT.bandHeight * edgeDp,
        paddingHorizontal: STAMP_LAYOUT.margin * edgeDp,
      },
    ]}>
    {getStampLines(stamp).map(({text, fontSize, baseline}) => (
      <Text
        key={baseline}
        numberOfLines={1}
        adjustsFontSizeToFit
        allowFontScaling={false}
        style={[styles.text, {fontSize: fontSize * edgeDp}]}>
        {text}
      </Text>
    ))}
  </View>
);

const styles = StyleSheet.create({
  band: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    justifyContent: 'center',
    backgroundColor: STAMP_COLORS.band,
    pointerEvents: 'none',
  },
  text: {fontFamily: fontFamily.bold, color: STAMP_COLORS.text},
});

export default StampOverlay;
