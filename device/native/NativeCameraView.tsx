import {useImperativeHandle, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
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

  // Android rejects any torch mode without a torch or a running session.
  const canSetTorch = hasTorch && isActive && isStarted;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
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
