import {nodeGraphics} from './nodeGraphics';

const JPEG_FORMAT = 3;
const JPEG_QUALITY = 90;

const CORNER_MARK_COLOR = 'red';

export interface TestImageOptions {
  /** The size as displayed, after `orientation` is applied. */
  width?: number;
  height?: number;
  color?: string;
  /** EXIF orientation, from 1 to 8. */
  orientation?: number;
}

/** An APP1 segment whose big-endian TIFF directory has one entry: the orientation. */
function buildExifSegment(orientation: number): Buffer {
  const header = 'ffe10022' + '457869660000' + '4d4d002a00000008';
  const directory = `00010112000300000001000${orientation}000000000000`;
  return Buffer.from(header + directory, 'hex');
}

/**
 * Returns a base64 JPEG as a camera stores it: with the pixels in the sensor's
 * orientation. Displayed upright, it has a mark in its top left corner.
 */
export async function createTestImage({
  width = 160,
  height = 120,
  color = 'gray',
  orientation = 1,
}: TestImageOptions = {}): Promise<string> {
  const skia = await nodeGraphics.loadSkia();
  const [storedWidth, storedHeight] =
    orientation > 4 ? [height, width] : [width, height];
  const markSize = Math.min(width, height) / 4;
  const markX = [2, 3, 7, 8].includes(orientation) ? storedWidth - markSize : 0;
  const markY = [3, 4, 6, 7].includes(orientation)
    ? storedHeight - markSize
    : 0;

  const surface = skia.Surface.Make(storedWidth, storedHeight)!;
  const paint = skia.Paint();
  paint.setColor(skia.Color(CORNER_MARK_COLOR));
  surface.getCanvas().clear(skia.Color(color));
  surface
    .getCanvas()
    .drawRect(skia.XYWHRect(markX, markY, markSize, markSize), paint);
  const jpeg = surface
    .makeImageSnapshot()
    .encodeToBytes(JPEG_FORMAT, JPEG_QUALITY);
  surface.dispose();
  return Buffer.concat([
    jpeg.subarray(0, 2),
    buildExifSegment(orientation),
    jpeg.subarray(2),
  ]).toString('base64');
}
