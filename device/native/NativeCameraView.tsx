import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  type CameraRef,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type {CameraViewProps} from '../CameraView';

const NativeCameraView = ({
  ref,
  isActive,
  isTorchOn,
  onReady,
  onError,
}: CameraViewProps) => {
  const camera = useRef<CameraRef>(null);
  const [isStarted, setIsStarted] = useState(false);
  const hasTorch = useCameraDevice('back')?.hasTorch ?? false;
  // iOS defaults to HEIC.
  const photoOutput = usePhotoOutput({containerFormat: 'jpeg'});

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await photoOutput.capturePhotoToFile(
        {flashMode: 'off'},
        {},
      );
      return `file://${photo.filePath}`;
    },
  }));

  // Android rejects a request that a later one or a stop cancels. The torchMode
  // prop would pass that to onError, as if the camera had failed.
  useEffect(() => {
    if (hasTorch && isStarted) {
      camera.current?.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(() => {});
    }
  }, [hasTorch, isStarted, isTorchOn]);

  return (
    <Camera
      ref={camera}
      style={StyleSheet.absoluteFill}
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={() => {
        setIsStarted(true);
        onReady({hasTorch});
      }}
      onStopped={() => setIsStarted(false)}
      onError={onError}
    />
  );
};

export default NativeCameraView;
