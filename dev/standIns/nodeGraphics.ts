import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import type {Graphics, SkiaApi} from '../../device/Graphics';

const FONT_DIRECTORY = join(__dirname, '../../assets/fonts');

let skiaPromise: Promise<SkiaApi> | undefined;

// Loaded on first use, because most tests never draw.
async function createSkia(): Promise<SkiaApi> {
  const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
  const {
    JsiSkApi,
  } = require('@shopify/react-native-skia/lib/commonjs/skia/web');
  return JsiSkApi(await initCanvasKit());
}

/** React Native Skia's own API on CanvasKit, which is Skia in WebAssembly. */
export const nodeGraphics: Graphics = {
  loadSkia: () => (skiaPromise ??= createSkia()),
  readFontAsBase64: async fileName =>
    readFileSync(join(FONT_DIRECTORY, fileName), 'base64'),
};
