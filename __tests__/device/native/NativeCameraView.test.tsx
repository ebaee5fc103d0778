import {act, render, screen} from '@testing-library/react-native';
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
  const setTorchMode = jest.fn(async () => {});
  getCameraProps().ref.current = {controller: {setTorchMode}};
  return {...props, setTorchMode};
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

test('does not set the torch before the session starts', () => {
  const {setTorchMode, ...props} = renderCamera();

  screen.rerender(<NativeCameraView {...props} isActive isTorchOn={false} />);

  expect(setTorchMode).not.toHaveBeenCalled();
});

test.each([
  [true, [['on']]],
  [false, []],
])('with hasTorch %s, the setTorchMode calls are %j', (hasTorch, expected) => {
  const {setTorchMode} = renderCamera(hasTorch);

  act(() => getCameraProps().onStarted());

  expect(setTorchMode.mock.calls).toEqual(expected);
});

test('does not report a cancelled torch request as a camera error', async () => {
  const {onError, setTorchMode} = renderCamera();
  setTorchMode.mockRejectedValue(new Error('OperationCanceledException'));

  await act(async () => getCameraProps().onStarted());

  expect(onError).not.toHaveBeenCalled();
});
