import {Platform, View} from 'react-native';
import {Marker} from 'react-native-maps';
import type {MarkerOverlay} from '../../MapView';
import {fromLatLng, toLatLng} from './conversions';

interface NativeMarkerProps {
  marker: MarkerOverlay;
}

/** `anchor` and `rotation` apply on Android; iOS needs the offset and transform. */
const NativeMarker = ({marker}: NativeMarkerProps) => {
  const {size, rotationDeg = 0, onPress, onDragEnd} = marker;
  const anchorY = marker.anchor === 'bottom' ? 1 : 0.5;
  const rotation = {transform: [{rotate: `${rotationDeg}deg`}]};

  return (
    <Marker
      coordinate={toLatLng(marker.coordinate)}
      anchor={{x: 0.5, y: anchorY}}
      centerOffset={{x: 0, y: (0.5 - anchorY) * size.height}}
      rotation={rotationDeg}
      zIndex={marker.zIndex}
      accessibilityLabel={marker.accessibilityLabel}
      accessibilityElementsHidden={!marker.accessibilityLabel}
      draggable={onDragEnd !== undefined}
      stopPropagation
      onPress={() => onPress?.()}
      onDragEnd={event =>
        onDragEnd?.(fromLatLng(event.nativeEvent.coordinate))
      }>
      <View collapsable={false} style={size}>
        <View style={[size, Platform.OS === 'ios' && rotation]}>
          {marker.content}
        </View>
      </View>
    </Marker>
  );
};

export default NativeMarker;
