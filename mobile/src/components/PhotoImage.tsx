import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import type { Photo } from '../api/generated';
import type { PhotoSize } from '../api/photoSource';
import { usePhotoUri } from '../hooks/usePhotoUri';

interface PhotoImageProps extends Pick<ImageProps, 'style' | 'allowDownscaling'> {
  photo: Photo;
  size: PhotoSize;
}

/** Decorative: the enclosing control has the label. Shows the thumbnail until `size` loads. */
export function PhotoImage({ photo, size, ...imageProps }: PhotoImageProps): ReactElement {
  const thumbnailUri = usePhotoUri(photo, 'thumbnail');
  const uri = usePhotoUri(photo, size);
  return (
    <Image
      accessibilityLabel=""
      source={uri ?? thumbnailUri}
      cachePolicy="memory"
      {...imageProps}
    />
  );
}
