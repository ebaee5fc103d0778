import {readFile, readFileAssets} from '@dr.pogodin/react-native-fs';
import {nativeGraphics} from '../../../device/native/nativeGraphics';
import {setPlatform} from './setPlatform';

jest.mock('@shopify/react-native-skia', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  MainBundlePath: '/Vegmeter.app',
  readFile: jest.fn(),
  readFileAssets: jest.fn(),
}));

test.each([
  ['android', 'fonts/Figtree-Bold.ttf', readFileAssets],
  ['ios', '/Vegmeter.app/Figtree-Bold.ttf', readFile],
] as const)(
  'reads a font on %s from %s',
  async (platform, expectedPath, readFunction) => {
    setPlatform(platform);

    await nativeGraphics.readFontAsBase64('Figtree-Bold.ttf');

    expect(readFunction).toHaveBeenCalledWith(expectedPath, 'base64');
  },
);
