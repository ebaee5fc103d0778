import {useEffect, useEffectEvent, useImperativeHandle, useState} from 'react';
import {Pressable, View} from 'react-native';
import type {MapViewProps} from '../../device/MapView';
import {getRegion, resolveCamera} from '../../models/mapCamera';

export const FAKE_MAP_TEST_ID = 'map';

/**
 * Copies its props and camera to a host view, where tests read the overlays
 * and fire the events.
 */
const FakeMapView = ({ref, ...props}: MapViewProps) => {
  const viewport = {size: props.size, padding: props.padding};
  const [camera, setCamera] = useState(() =>
    resolveCamera(props.initialTarget, viewport),
  );
  useImperativeHandle(ref, () => ({
    moveTo: target =>
      setCamera(current => resolveCamera(target, viewport, current.zoom)),
  }));

  const reportRegion = useEffectEvent(() =>
    props.onRegionChange(getRegion(camera, props.size)),
  );
  useEffect(() => {
    reportRegion();
  }, [camera]);

  const hostProps = {...props, camera, onCameraChange: setCamera};
  return (
    <View testID={FAKE_MAP_TEST_ID} {...hostProps}>
      {props.markers.map(marker => (
        <Pressable
          key={marker.id}
          accessibilityRole={marker.onPress ? 'button' : 'image'}
          accessibilityLabel={marker.accessibilityLabel}
          aria-hidden={!marker.accessibilityLabel}
          onPress={() => marker.onPress?.()}>
          {marker.content}
        </Pressable>
      ))}
    </View>
  );
};

export default FakeMapView;
