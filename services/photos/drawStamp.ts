import type {SkCanvas, SkTypeface} from '@shopify/react-native-skia';
import type {SkiaApi} from '../../device/Graphics';
import type {ImageSize} from '../../models/photo';
import {type PhotoStamp, STAMP_COLORS} from '../../models/photoStamp';

// Fractions of the photo's shorter edge, so every orientation looks the same.
const BAND_HEIGHT = 0.185;
const MARGIN = 0.04;
const REFERENCE_LINE = {fontSize: 0.066, baseline: 0.085};
const DETAIL_LINE = {fontSize: 0.036, baseline: 0.146};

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
  const bandTop = Math.round(height - BAND_HEIGHT * edgePx);
  const marginPx = MARGIN * edgePx;
  const paint = skia.Paint();
  paint.setColor(skia.Color(STAMP_COLORS.band));
  canvas.drawRect(skia.XYWHRect(0, bandTop, width, height - bandTop), paint);

  paint.setColor(skia.Color(STAMP_COLORS.text));
  const lines = [
    {...REFERENCE_LINE, text: stamp.reference},
    {...DETAIL_LINE, text: `${stamp.time}  ·  ${stamp.coordinates}`},
  ];
  for (const {text, fontSize, baseline} of lines) {
    const font = skia.Font(typeface, fontSize * edgePx);
    const fitScale = (width - 2 * marginPx) / font.measureText(text).width;
    font.setSize(fontSize * edgePx * Math.min(1, fitScale));
    canvas.drawText(text, marginPx, bandTop + baseline * edgePx, paint, font);
    font.dispose();
  }
  paint.dispose();
}
