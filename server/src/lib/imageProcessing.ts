import sharp, { type OutputInfo } from 'sharp';
import { LIMITS } from '../limits.js';
import { ApiError } from './apiError.js';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const FULL_EDGE_PIXELS = 2560;
const THUMBNAIL_EDGE_PIXELS = 720;

export interface ProcessedImage {
  files: { full: Buffer; thumbnail: Buffer };
  width: number;
  height: number;
}

/** Validates `content` by decoding it, and re-encodes it as upright JPEGs without metadata. */
export async function processImage(content: Buffer): Promise<ProcessedImage> {
  try {
    await validateImageHeader(content);
    const full = await encodeJpeg(content, FULL_EDGE_PIXELS);
    const thumbnail = await encodeJpeg(full.data, THUMBNAIL_EDGE_PIXELS);
    return {
      files: { full: full.data, thumbnail: thumbnail.data },
      width: full.info.width,
      height: full.info.height,
    };
  } catch (error) {
    throw error instanceof ApiError ? error : createInvalidImageError({ cause: error });
  }
}

async function validateImageHeader(content: Buffer): Promise<void> {
  // Reading the header decodes no pixels, so it is safe without sharp's own pixel limit.
  const { format, width, height } = await sharp(content, { limitInputPixels: false }).metadata();
  if (!ACCEPTED_FORMATS.includes(format)) throw createInvalidImageError();

  const limit = LIMITS.photoPixelCount;
  if (width * height > limit) {
    const message = `Image size (${width}x${height}) exceeds the limit of ${limit} pixels`;
    throw new ApiError('photo_too_many_pixels', message, { limit });
  }
}

/** sharp converts to sRGB and omits EXIF, XMP and IPTC unless it is asked to keep them. */
function encodeJpeg(
  content: Buffer,
  maxEdgePixels: number,
): Promise<{ data: Buffer; info: OutputInfo }> {
  // Many cameras write files with harmless decoder warnings, which the default would reject.
  return sharp(content, { autoOrient: true, failOn: 'error' })
    .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true });
}

function createInvalidImageError(options?: ErrorOptions): ApiError {
  const message = `file must be a complete image in one of: ${ACCEPTED_FORMATS.join(', ')}`;
  return new ApiError('invalid_image', message, undefined, options);
}
