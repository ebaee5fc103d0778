import type {Skia} from '@shopify/react-native-skia';

export type SkiaApi = typeof Skia;

export interface Graphics {
  loadSkia(): Promise<SkiaApi>;
  /** Reads a bundled font, such as `Figtree-Bold.ttf`. */
  readFontAsBase64(fileName: string): Promise<string>;
}
