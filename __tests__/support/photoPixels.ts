import type {SkImage} from '@shopify/react-native-skia';
import {nodeGraphics} from '../../dev/standIns/nodeGraphics';
import {getStampLines, STAMP_LAYOUT} from '../../models/photoStamp';

const RGBA_8888 = 4;
const UNPREMULTIPLIED = 3;
/** Between the band over snow (about 60) and the text (255). */
const MAX_LEVEL_DIFFERENCE = 128;

export interface Pixels {
  width: number;
  height: number;
  getColor(x: number, y: number): number[];
}

function readPixels(image: SkImage): Pixels {
  const size = {width: image.width(), height: image.height()};
  const bytes = image.readPixels(0, 0, {
    ...size,
    colorType: RGBA_8888,
    alphaType: UNPREMULTIPLIED,
  })!;
  return {
    ...size,
    getColor(x, y) {
      const offset = (y * size.width + x) * 4;
      return [bytes[offset], bytes[offset + 1], bytes[offset + 2]];
    },
  };
}

export async function decodePixels(base64: string): Promise<Pixels> {
  const skia = await nodeGraphics.loadSkia();
  return readPixels(
    skia.Image.MakeImageFromEncoded(skia.Data.fromBase64(base64))!,
  );
}

/** Draws `texts` in white on black, where the lines of a stamp belong. */
async function drawExpectedText(
  {width, height}: Pixels,
  bandTop: number,
  texts: string[],
): Promise<Pixels> {
  const skia = await nodeGraphics.loadSkia();
  const fontData = skia.Data.fromBase64(
    await nodeGraphics.readFontAsBase64('Figtree-Bold.ttf'),
  );
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(fontData)!;
  const surface = skia.Surface.Make(width, height)!;
  const canvas = surface.getCanvas();
  const edgePx = Math.min(width, height);
  const paint = skia.Paint();
  paint.setColor(skia.Color('white'));
  canvas.clear(skia.Color('black'));
  getStampLines({reference: '', time: '', coordinates: ''}).forEach(
    ({fontSize, baseline}, index) =>
      canvas.drawText(
        texts[index],
        STAMP_LAYOUT.margin * edgePx,
        bandTop + baseline * edgePx,
        paint,
        skia.Font(typeface, fontSize * edgePx),
      ),
  );
  return readPixels(surface.makeImageSnapshot());
}

/** 0 when the band at the lower edge shows exactly `texts`, in light on dark. */
export async function countStampMismatches(
  photo: Pixels,
  texts: string[],
): Promise<number> {
  const {width, height} = photo;
  const bandTop = Math.round(
    height - STAMP_LAYOUT.bandHeight * Math.min(width, height),
  );
  const expected = await drawExpectedText(photo, bandTop, texts);
  let mismatchCount = 0;
  for (let y = bandTop; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const difference = photo.getColor(x, y)[1] - expected.getColor(x, y)[1];
      mismatchCount += Number(Math.abs(difference) > MAX_LEVEL_DIFFERENCE);
    }
  }
  return mismatchCount;
}
