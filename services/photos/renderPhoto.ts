import type {
  FilterMode,
  ImageFormat,
  MipmapMode,
  SkImage,
} from '@shopify/react-native-skia';
import type {SkiaApi} from '../../device/Graphics';
import {
  fitImageSize,
  type ImageSize,
  type JpegEncoding,
  type PhotoVariant,
  THUMBNAIL_ENCODING,
} from '../../models/photo';
import {drawStamp, type StampOptions} from './drawStamp';
import {PhotoError} from './PhotoError';

// Importing Skia's enums as values would load its native module.
const JPEG_FORMAT: ImageFormat.JPEG = 3;
const LINEAR_FILTER: FilterMode.Linear = 1;
const NEAREST_MIPMAP: MipmapMode.Nearest = 1;

interface RenderedPhoto {
  size: ImageSize;
  /** Base64 JPEG data without metadata. */
  contents: Record<PhotoVariant, string>;
}

function getImageSize(image: SkImage): ImageSize {
  return {width: image.width(), height: image.height()};
}

function drawScaledImage(
  skia: SkiaApi,
  source: SkImage,
  maxEdgePx: number,
  stampOptions?: StampOptions,
): SkImage {
  const size = fitImageSize(getImageSize(source), maxEdgePx);
  // A CPU surface has no texture size limit and needs no GPU context.
  const surface = skia.Surface.Make(size.width, size.height);
  if (!surface) {
    throw new Error(`Cannot allocate a ${size.width}x${size.height} surface`);
  }
  const canvas = surface.getCanvas();
  canvas.clear(skia.Color('white'));
  // drawImageRectOptions ignores its mipmap mode, so fine textures would alias.
  canvas.save();
  canvas.scale(size.width / source.width(), size.height / source.height());
  canvas.drawImageOptions(source, 0, 0, LINEAR_FILTER, NEAREST_MIPMAP);
  canvas.restore();
  if (stampOptions) {
    drawStamp(skia, canvas, size, stampOptions);
  }
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}

/** Scales and stamps an encoded image. Decoding applies its EXIF orientation. */
export function renderPhoto(
  skia: SkiaApi,
  sourceBase64: string,
  encoding: JpegEncoding,
  stampOptions?: StampOptions,
): RenderedPhoto {
  const data = skia.Data.fromBase64(sourceBase64);
  const source = skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!source) {
    throw new PhotoError('unreadable');
  }
  const image = drawScaledImage(skia, source, encoding.maxEdgePx, stampOptions);
  source.dispose();
  const thumbnail = drawScaledImage(skia, image, THUMBNAIL_ENCODING.maxEdgePx);
  const photo = {
    size: getImageSize(image),
    contents: {
      image: image.encodeToBase64(JPEG_FORMAT, encoding.quality),
      thumbnail: thumbnail.encodeToBase64(
        JPEG_FORMAT,
        THUMBNAIL_ENCODING.quality,
      ),
    },
  };
  image.dispose();
  thumbnail.dispose();
  return photo;
}
