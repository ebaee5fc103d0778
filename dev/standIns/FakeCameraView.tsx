import {type ComponentType, useEffect, useImperativeHandle} from 'react';
import {View} from 'react-native';
import type {CameraViewProps} from '../../device/CameraView';
import type {FakeFileSystem} from './FakeFileSystem';
import {createTestImage} from './testImage';

export const FAKE_CAMERA_TEST_ID = 'camera';

/** The source of captured images. A test replaces `captureFrame` with `jest.spyOn`. */
export const fakeSensor = {
  captureFrame: (): Promise<string> => createTestImage(),
};

export function createFakeCameraView(
  fileSystem: FakeFileSystem,
): ComponentType<CameraViewProps> {
  return function FakeCameraView({ref, onReady, ...props}: CameraViewProps) {
    useImperativeHandle(ref, () => ({
      takePhoto: async () =>
        fileSystem.addTemporaryFile(await fakeSensor.captureFrame()),
    }));
    useEffect(() => onReady({hasTorch: true}), [onReady]);
    return <View testID={FAKE_CAMERA_TEST_ID} {...props} />;
  };
}
