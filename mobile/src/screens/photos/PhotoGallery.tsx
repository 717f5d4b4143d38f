import type { ReactElement, RefObject } from 'react';
import { useWindowDimensions } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
  type VerticalPullOptions,
} from 'react-native-zoom-toolkit';
import type { Photo } from '../../api/generated';
import { PhotoImage } from '../../components/PhotoImage';
import { spacing } from '../../theme';

const MAX_SCALE = 4;
const MIN_DISMISS_DISTANCE = 160;

interface PhotoGalleryProps {
  ref: RefObject<GalleryRefType | null>;
  photos: Photo[];
  initialIndex: number;
  onIndexChange: (photoIndex: number) => void;
  onTap: () => void;
  /** Called on every frame while a photo is dragged down past MIN_DISMISS_DISTANCE. */
  onDismiss: () => void;
}

/** Fills the window with one photo per page. A pinch or a double tap zooms. */
export function PhotoGallery({
  photos,
  onDismiss,
  ...galleryProps
}: PhotoGalleryProps): ReactElement {
  const windowSize = useWindowDimensions();

  // Ignores `released`, which the gallery does not report under Reduce Motion.
  function dismissOnPull({ translateY }: VerticalPullOptions): void {
    'worklet';
    if (translateY > MIN_DISMISS_DISTANCE) scheduleOnRN(onDismiss);
  }

  return (
    <Gallery
      {...galleryProps}
      data={photos}
      keyExtractor={({ id }) => id}
      gap={spacing.lg}
      maxScale={MAX_SCALE}
      windowSize={3}
      tapOnEdgeToItem={false}
      onVerticalPull={dismissOnPull}
      renderItem={(photo) => (
        <PhotoImage
          photo={photo}
          size="full"
          // A bitmap that is decoded at the view's size would be blurred when zoomed.
          allowDownscaling={false}
          style={fitContainer(photo.width / photo.height, windowSize)}
        />
      )}
    />
  );
}
