import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {fitContainer} from 'react-native-zoom-toolkit';
import {useDependencies} from '../../components/common/DependenciesContext';
import IconAction from '../../components/common/IconAction';
import {darkTheme, spacing} from '../../components/common/theme';
import {useIsForeground} from '../../components/common/useIsForeground';
import {useIsLandscape} from '../../components/common/useIsLandscape';
import DarkLayout from '../../components/photos/DarkLayout';
import ShutterButton from '../../components/photos/ShutterButton';
import {useLayoutSize} from '../../components/photos/useLayoutSize';
import type {CameraHandle} from '../../device/CameraView';
import {takeStampedPhoto} from '../../redux/actions/photoActions';
import {useAppDispatch} from '../../redux/hooks';
import type {Capture} from '../../services/photos/PhotoCapture';
import LiveStamp from './LiveStamp';

const SENSOR_ASPECT_RATIO = 4 / 3;

export interface ViewfinderProps {
  isTorchOn: boolean;
  onTorchChange(isTorchOn: boolean): void;
  onCapture(capture: Capture): Promise<void>;
  onError(): void;
}

/** The system takes the camera from an app in the background. */
function useIsCameraActive(): boolean {
  const isForeground = useIsForeground();
  return useIsFocused() && isForeground;
}

const Viewfinder = ({
  isTorchOn,
  onTorchChange,
  onCapture,
  onError,
}: ViewfinderProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {goBack} = useNavigation();
  const {CameraView} = useDependencies().components;
  const camera = useRef<CameraHandle>(null);
  const isActive = useIsCameraActive();
  const isLandscape = useIsLandscape();
  const [areaSize, handleLayout] = useLayoutSize();
  const [capabilities, setCapabilities] = useState<{hasTorch: boolean}>();
  const [isCapturing, setIsCapturing] = useState(false);
  const {colors} = darkTheme;
  const size = fitContainer(
    isLandscape ? SENSOR_ASPECT_RATIO : 1 / SENSOR_ASPECT_RATIO,
    areaSize,
  );

  const takePhoto = async () => {
    setIsCapturing(true);
    const capture =
      camera.current && (await dispatch(takeStampedPhoto(camera.current)));
    if (capture) {
      await onCapture(capture);
    }
    setIsCapturing(false);
  };

  return (
    <DarkLayout isRow={isLandscape}>
      <View style={[styles.toolbar, !isLandscape && styles.row]}>
        <IconAction
          icon="close"
          label={t('common.close')}
          color={colors.text}
          onPress={goBack}
        />
        {capabilities?.hasTorch && (
          <IconAction
            icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
            label={t(
              isTorchOn ? 'photos.camera.torchOff' : 'photos.camera.torchOn',
            )}
            color={isTorchOn ? colors.onOffline : colors.text}
            backgroundColor={isTorchOn ? colors.offline : undefined}
            onPress={() => onTorchChange(!isTorchOn)}
          />
        )}
      </View>
      <View style={styles.area} onLayout={handleLayout}>
        <View style={[styles.frame, size]}>
          <CameraView
            ref={camera}
            isActive={isActive}
            isTorchOn={isTorchOn}
            onReady={setCapabilities}
            onError={onError}
          />
          <LiveStamp edgeDp={Math.min(size.width, size.height)} />
        </View>
      </View>
      <View style={styles.shutter}>
        <ShutterButton
          isBusy={isCapturing || !capabilities}
          onPress={takePhoto}
        />
      </View>
    </DarkLayout>
  );
};

const styles = StyleSheet.create({
  toolbar: {justifyContent: 'space-between', padding: spacing.sm},
  row: {flexDirection: 'row'},
  area: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  frame: {position: 'absolute', overflow: 'hidden'},
  shutter: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
  },
});

export default Viewfinder;
