import {act, render} from '@testing-library/react-native';
import {createRef} from 'react';
import type {CameraHandle} from '../../../device/CameraView';
import NativeCameraView from '../../../device/native/NativeCameraView';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(() => ({
    capturePhotoToFile: async () => ({filePath: '/cache/a.jpg'}),
  })),
}));

const library = jest.requireMock('react-native-vision-camera');
const getCameraProps = () => library.Camera.mock.lastCall[0];

function renderCamera(hasTorch = true) {
  library.useCameraDevice.mockReturnValue({hasTorch});
  const props = {
    ref: createRef<CameraHandle>(),
    onReady: jest.fn(),
    onError: jest.fn(),
  };
  render(<NativeCameraView {...props} isActive isTorchOn />);
  return props;
}

test('captures JPEG instead of HEIC', () => {
  renderCamera();

  expect(library.usePhotoOutput).toHaveBeenCalledWith({
    containerFormat: 'jpeg',
  });
});

test('returns the photo as a file URI', async () => {
  const {ref} = renderCamera();

  expect(await ref.current?.takePhoto()).toBe('file:///cache/a.jpg');
});

test('reports its capabilities when the session starts', () => {
  const {onReady} = renderCamera();

  act(() => getCameraProps().onStarted());

  expect(onReady).toHaveBeenCalledWith({hasTorch: true});
});

test('sets no torchMode before the session starts', () => {
  renderCamera();

  expect(getCameraProps().torchMode).toBeUndefined();
});

test.each([
  [true, 'on'],
  [false, undefined],
])('with hasTorch %s, sets torchMode to %s', (hasTorch, expected) => {
  renderCamera(hasTorch);

  act(() => getCameraProps().onStarted());

  expect(getCameraProps().torchMode).toBe(expected);
});
