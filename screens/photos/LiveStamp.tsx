import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import StatusChip from '../../components/common/StatusChip';
import {spacing} from '../../components/common/theme';
import {useCurrentTime} from '../../components/common/useCurrentTime';
import FixStatusChip from '../../components/navigator/FixStatusChip';
import StampOverlay from '../../components/photos/StampOverlay';
import {getPhotoStamp} from '../../locales/registrationTexts';
import {getFreshLocation} from '../../models/recordLocation';
import {SECOND_MS} from '../../utils/time';
import {usePosition} from '../common/usePosition';

interface LiveStampProps {
  /** The shorter edge of the viewfinder. */
  edgeDp: number;
}

/** The stamp that a photo would get now, and the state of the GPS fix. */
const LiveStamp = ({edgeDp}: LiveStampProps) => {
  const {t, i18n} = useTranslation();
  const position = usePosition();
  const now = useCurrentTime(SECOND_MS);

  return (
    <>
      <View style={styles.status}>
        {'fix' in position ? (
          <FixStatusChip position={position} />
        ) : (
          <StatusChip
            icon="crosshairs-off"
            tone="warning"
            label={t(`navigator.${position.status}.title`)}
          />
        )}
      </View>
      <StampOverlay
        stamp={getPhotoStamp(i18n, getFreshLocation(position), now)}
        edgeDp={edgeDp}
      />
    </>
  );
};

const styles = StyleSheet.create({
  status: {
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
});

export default LiveStamp;
