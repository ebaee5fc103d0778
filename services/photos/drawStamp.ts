import type {SkCanvas, SkTypeface} from '@shopify/react-native-skia';
import type {SkiaApi} from '../../device/Graphics';
import type {ImageSize} from '../../models/photo';
import {
  getStampLines,
  type PhotoStamp,
  STAMP_COLORS,
  STAMP_LAYOUT,
} from '../../models/photoStamp';

export interface StampOptions {
  stamp: PhotoStamp;
  typeface: SkTypeface;
}

/** Draws the stamp on a dark band along the lower edge of an upright photo. */
export function drawStamp(
  skia: SkiaApi,
  canvas: SkCanvas,
  {width, height}: ImageSize,
  {stamp, typeface}: StampOptions,
): void {
  const edgePx = Math.min(width, height);
  const bandTop = Math.round(height - STAMP_LAYOUT.bandHeight * edgePx);
  const marginPx = STAMP_LAYOUT.margin * edgePx;
  const paint = skia.Paint();
  paint.setColor(skia.Color(STAMP_COLORS.band));
  canvas.drawRect(skia.XYWHRect(0, bandTop, width, height - bandTop), paint);

  paint.setColor(skia.Color(STAMP_COLORS.text));
  for (const {text, fontSize, baseline} of getStampLines(stamp)) {
    const font = skia.Font(typeface, fontSize * edgePx);
    // Glyph advances are rounded, so the width is not proportional to the size.
    while (
      font.measureText(text).width > width - 2 * marginPx &&
      font.getSize() > 1
    ) {
      font.setSize(font.getSize() - 1);
    }
    canvas.drawText(text, marginPx, bandTop + baseline * edgePx, paint, font);
    font.dispose();
  }
  paint.dispose();
}
