import {map as createMap, type LatLng, type Map} from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentType,
} from 'react';
import type {FileSystem} from '../../../device/FileSystem';
import type {MapViewProps} from '../../../device/MapView';
import {
  getRegion,
  MAX_ZOOM,
  MIN_ZOOM,
  resolveCamera,
} from '../../../models/mapCamera';
import {fromLeaflet, toLeaflet} from './conversions';
import LeafletOverlays from './LeafletOverlays';

interface LeafletMapViewProps extends MapViewProps {
  fileSystem: FileSystem;
}

const LONG_PRESS_DURATION_MS = 500;
const CONTAINER_STYLE = {position: 'absolute', inset: 0, zIndex: 0} as const;

/** A held mouse button is a long press, as are a right click and a held touch. */
function addPressListeners(
  map: Map,
  onPress: (position: LatLng, isLong: boolean) => void,
): void {
  let timerId: number | undefined;
  let isHandled = false;
  const reportPressOnce = (position: LatLng, isLong: boolean): void => {
    if (!isHandled) {
      isHandled = true;
      onPress(position, isLong);
    }
  };
  map.getContainer().addEventListener('pointerdown', () => {
    isHandled = false;
  });
  map.on('mousedown', ({latlng}) => {
    timerId = window.setTimeout(
      reportPressOnce,
      LONG_PRESS_DURATION_MS,
      latlng,
      true,
    );
  });
  map.on('mouseup mouseout dragstart unload', () => clearTimeout(timerId));
  map.on('contextmenu', ({latlng}) => reportPressOnce(latlng, true));
  map.on('click', ({latlng}) => reportPressOnce(latlng, false));
}

const LeafletMapView = ({ref, ...props}: LeafletMapViewProps) => {
  const {size, padding, isInteractive} = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const mapViewRef = useRef<Map>(null);
  const [map, setMap] = useState<Map>();

  const getInitialCamera = useEffectEvent(() =>
    resolveCamera(props.initialTarget, {size, padding}),
  );
  const reportRegion = useEffectEvent((source: Map) => {
    const center = fromLeaflet(source.getCenter());
    props.onRegionChange(getRegion({center, zoom: source.getZoom()}, size));
  });
  const reportPress = useEffectEvent((position: LatLng, isLong: boolean) =>
    (isLong ? props.onLongPress : props.onPress)?.(fromLeaflet(position)),
  );
  const reportPan = useEffectEvent(() => props.onUserPan?.());

  useEffect(() => {
    const {center, zoom} = getInitialCamera();
    const newMap = createMap(containerRef.current!, {
      center: toLeaflet(center),
      zoom,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      zoomSnap: 0,
      // Leaflet drops a `setView` call that arrives during a zoom animation.
      zoomAnimation: false,
      fadeAnimation: false,
      zoomControl: false,
      attributionControl: false,
      keyboard: false,
      trackResize: false,
    });
    newMap.on('moveend', () => reportRegion(newMap));
    newMap.on('dragstart', () => reportPan());
    addPressListeners(newMap, (position, isLong) =>
      reportPress(position, isLong),
    );
    mapViewRef.current = newMap;
    setMap(newMap);
    reportRegion(newMap);
    return () => {
      newMap.remove();
    };
  }, []);

  useEffect(() => {
    mapViewRef.current?.invalidateSize();
  }, [size]);

  useImperativeHandle(ref, () => ({
    moveTo: target => {
      const currentZoom = mapViewRef.current?.getZoom();
      const {center, zoom} = resolveCamera(
        target,
        {size, padding},
        currentZoom,
      );
      mapViewRef.current?.setView(toLeaflet(center), zoom);
    },
  }));

  const style = {
    ...CONTAINER_STYLE,
    background: props.backgroundColor,
    pointerEvents: isInteractive ? 'auto' : 'none',
  } as const;
  return (
    <div
      ref={containerRef}
      role="group"
      aria-label={props.accessibilityLabel}
      data-testid="map"
      style={style}>
      {map && <LeafletOverlays {...props} map={map} />}
    </div>
  );
};

export function createLeafletMapView(
  fileSystem: FileSystem,
): ComponentType<MapViewProps> {
  return props => <LeafletMapView {...props} fileSystem={fileSystem} />;
}
