import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type {MapViewHandle} from '../../device/MapView';
import {
  getTargetKey,
  NORWAY_CAMERA,
  STREET_ZOOM,
  type MapTarget,
  type MapViewport,
} from '../../models/mapCamera';

interface MapTargetControl {
  mapViewRef: RefObject<MapViewHandle | null>;
  initialTarget: MapTarget;
  moveTo(target: MapTarget): void;
  /** Stops restoring the current target when the viewport changes. */
  releaseTarget(): void;
}

/** Moves the map when the value of `target` or of `viewport` changes. */
export function useMapTarget(
  target: MapTarget | undefined,
  viewport: MapViewport,
): MapTargetControl {
  const mapViewRef = useRef<MapViewHandle>(null);
  const [initialTarget] = useState(target ?? NORWAY_CAMERA);
  const currentTargetRef = useRef<MapTarget>(null);
  const hasMovedRef = useRef(false);

  const moveTo = (nextTarget: MapTarget): void => {
    if (getTargetKey(nextTarget) === null) {
      return;
    }
    // The first target does not keep the zoom of `NORWAY_CAMERA`.
    const needsZoom =
      !hasMovedRef.current && 'center' in nextTarget && !nextTarget.zoom;
    hasMovedRef.current = true;
    currentTargetRef.current = nextTarget;
    mapViewRef.current?.moveTo(
      needsZoom ? {...nextTarget, zoom: STREET_ZOOM} : nextTarget,
    );
  };

  const targetKey = getTargetKey(target);
  const applyTarget = useEffectEvent(() => target && moveTo(target));
  useEffect(() => {
    applyTarget();
  }, [targetKey]);

  const viewportKey = JSON.stringify(viewport);
  useEffect(() => {
    if (currentTargetRef.current) {
      mapViewRef.current?.moveTo(currentTargetRef.current);
    }
  }, [viewportKey]);

  const releaseTarget = (): void => {
    currentTargetRef.current = null;
  };
  return {mapViewRef, initialTarget, moveTo, releaseTarget};
}
