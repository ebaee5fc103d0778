import {nodeGraphics} from '../../../dev/standIns/nodeGraphics';
import {createTestImage} from '../../../dev/standIns/testImage';
import {ENCODING_BY_QUALITY} from '../../../models/photo';
import {renderPhoto} from '../../../services/photos/renderPhoto';
import {decodePixels} from '../../support/photoPixels';

test('shrinks a long reference to fit inside the photo', async () => {
  const skia = await nodeGraphics.loadSkia();
  const font = await nodeGraphics.readFontAsBase64('Figtree-Bold.ttf');
  const source = await createTestImage({
    width: 480,
    height: 640,
    color: 'black',
  });

  const {contents} = renderPhoto(skia, source, ENCODING_BY_QUALITY.standard, {
    stamp: {
      reference: '1804 KV12345 S100D100 m10403 SD100 m1067',
      time: '',
      coordinates: '',
    },
    typeface: skia.Typeface.MakeFreeTypeFaceFromData(
      skia.Data.fromBase64(font),
    )!,
  });

  const {getColor} = await decodePixels(contents.image);
  const hasText = (x: number) =>
    Array.from({length: 640}).some((_, y) => getColor(x, y)[1] > 128);
  const textEndX = Array.from({length: 480}).findLastIndex((_, x) =>
    hasText(x),
  );
  expect(textEndX).toBeGreaterThan(400);
  expect(textEndX).toBeLessThan(465);
});

test('leaves no EXIF data, so that no viewer rotates the photo again', async () => {
  const source = await createTestImage({orientation: 6});

  const {contents} = renderPhoto(
    await nodeGraphics.loadSkia(),
    source,
    ENCODING_BY_QUALITY.standard,
  );

  expect(atob(contents.image)).not.toContain('Exif');
});

test('averages stripes that are finer than a thumbnail pixel', async () => {
  const skia = await nodeGraphics.loadSkia();
  const surface = skia.Surface.Make(2048, 64)!;
  surface.getCanvas().clear(skia.Color('white'));
  for (let x = 0; x < 2048; x += 2) {
    surface.getCanvas().drawRect(skia.XYWHRect(x, 0, 1, 64), skia.Paint());
  }

  const {contents} = renderPhoto(
    skia,
    surface.makeImageSnapshot().encodeToBase64(),
    ENCODING_BY_QUALITY.standard,
  );

  const {width, getColor} = await decodePixels(contents.thumbnail);
  const levels = Array.from({length: width}, (_, x) => getColor(x, 8)[1]);
  expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(10);
});
