import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { LocalFile } from '../gateways/UploadGateway';

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

export interface PickedImage {
  uri: string;
  width: number;
  height: number;
}

export class UnreadableImageError extends Error {}

/** Shrinks the longer edge to MAX_EDGE_PIXELS. The result is always a JPEG, since iOS picks HEIC. */
export async function resizeImage({ uri, width, height }: PickedImage): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  let image: ImageRef | undefined;
  try {
    if (Math.max(width, height) > MAX_EDGE_PIXELS) {
      context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
    }
    image = await context.renderAsync();
    const file = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { uri: file.uri, name: 'photo.jpg', mimeType: 'image/jpeg' };
  } catch (cause) {
    throw new UnreadableImageError(`uri (${uri}) cannot be converted to JPEG`, { cause });
  } finally {
    image?.release();
    context.release();
  }
}
