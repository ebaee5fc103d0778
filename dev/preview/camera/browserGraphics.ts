import canvasKitWasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import {fromByteArray} from 'base64-js';
import type {Graphics, SkiaApi} from '../../../device/Graphics';

const FONT_URLS = import.meta.glob<string>('../../../assets/fonts/*.ttf', {
  query: '?url',
  import: 'default',
  eager: true,
});

let skiaPromise: Promise<SkiaApi> | undefined;

// Loaded on first use, because CanvasKit is 8 MB.
async function createSkia(): Promise<SkiaApi> {
  const [{default: initCanvasKit}, {JsiSkApi}] = await Promise.all([
    import('canvaskit-wasm/bin/full/canvaskit'),
    import('@shopify/react-native-skia/lib/module/skia/web'),
  ]);
  const canvasKit = await initCanvasKit({locateFile: () => canvasKitWasmUrl});
  // The module build declares its own copy of each Skia type.
  return JsiSkApi(canvasKit) as unknown as SkiaApi;
}

/** React Native Skia's own API on CanvasKit, which is Skia in WebAssembly. */
export const browserGraphics: Graphics = {
  loadSkia: () => (skiaPromise ??= createSkia()),
  async readFontAsBase64(fileName) {
    const response = await fetch(
      FONT_URLS[`../../../assets/fonts/${fileName}`],
    );
    return fromByteArray(new Uint8Array(await response.arrayBuffer()));
  },
};
