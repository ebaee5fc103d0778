import {
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import {Skia} from '@shopify/react-native-skia';
import {Platform} from 'react-native';
import type {Graphics} from '../Graphics';

export const nativeGraphics: Graphics = {
  loadSkia: async () => Skia,
  readFontAsBase64: fileName =>
    Platform.OS === 'android'
      ? readFileAssets(`fonts/${fileName}`, 'base64')
      : readFile(`${MainBundlePath}/${fileName}`, 'base64'),
};
