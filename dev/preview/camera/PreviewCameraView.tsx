import {
  type ComponentType,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {useColorScheme} from 'react-native';
import {useIsLandscape} from '../../../components/common/useIsLandscape';
import type {CameraViewProps} from '../../../device/CameraView';
import type {FakeFileSystem} from '../../standIns/FakeFileSystem';
import {drawRoadScene} from './drawRoadScene';

const SENSOR_EDGES_PX = [1600, 1200];
const CANVAS_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
} as const;

/** Shows a drawn winter road: by day, or at night if the browser is in dark mode. */
export function createPreviewCameraView(
  fileSystem: FakeFileSystem,
): ComponentType<CameraViewProps> {
  let photoCount = 0;

  return function PreviewCameraView({
    ref,
    isTorchOn,
    onReady,
  }: CameraViewProps) {
    const canvas = useRef<HTMLCanvasElement>(null);
    const isNight = useColorScheme() === 'dark';
    const [width, height] = useIsLandscape()
      ? SENSOR_EDGES_PX
      : SENSOR_EDGES_PX.toReversed();
    // Each photo shows another stretch of the road.
    const [seed] = useState(photoCount);

    useImperativeHandle(ref, () => ({
      async takePhoto() {
        photoCount += 1;
        const [, base64] = canvas
          .current!.toDataURL('image/jpeg', 0.92)
          .split(',');
        return fileSystem.addTemporaryFile(base64);
      },
    }));
    useEffect(() => {
      drawRoadScene(canvas.current!.getContext('2d')!, {
        seed,
        isNight,
        isTorchOn,
      });
    }, [seed, isNight, isTorchOn, width]);
    useEffect(() => onReady({hasTorch: true}), [onReady]);

    return (
      <canvas ref={canvas} width={width} height={height} style={CANVAS_STYLE} />
    );
  };
}
