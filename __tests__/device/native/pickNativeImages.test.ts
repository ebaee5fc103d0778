import {launchImageLibrary} from 'react-native-image-picker';
import {pickNativeImages} from '../../../device/native/pickNativeImages';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

const launchMock = jest.mocked(launchImageLibrary);
const ASSET = {uri: 'file:///a.jpg', fileSize: 900, width: 40, height: 30};

beforeEach(() => launchMock.mockResolvedValue({assets: [ASSET, ASSET]}));

test('requests photos in a format that Skia decodes', async () => {
  await pickNativeImages(3);

  expect(launchMock).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    selectionLimit: 3,
    assetRepresentationMode: 'compatible',
  });
});

test('returns at most maxCount images', async () => {
  expect(await pickNativeImages(1)).toEqual([
    {uri: 'file:///a.jpg', sizeBytes: 900, width: 40, height: 30},
  ]);
});

test('returns no images when the user cancels', async () => {
  launchMock.mockResolvedValue({didCancel: true});

  expect(await pickNativeImages(1)).toEqual([]);
});

test('rejects when the picker returns an errorCode', async () => {
  launchMock.mockResolvedValue({errorCode: 'others'});

  await expect(pickNativeImages(1)).rejects.toThrow('others');
});
