import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Photo } from '../../api/generated';
import { PhotoImage } from '../../components/PhotoImage';

interface PhotoPagerProps {
  photos: Photo[];
  onIndexChange: (photoIndex: number) => void;
  onPhotoPress: (photoIndex: number) => void;
}

/** One photo per page. It is as wide as the window and as tall as its parent. */
export function PhotoPager({ photos, onIndexChange, onPhotoPress }: PhotoPagerProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <FlatList
        testID="photo-pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photos}
        initialNumToRender={2}
        windowSize={3}
        getItemLayout={(_photos, index) => ({ index, length: width, offset: width * index })}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          onIndexChange(Math.max(0, Math.round(nativeEvent.contentOffset.x / width)))
        }
        renderItem={({ item, index }) => (
          // Touchable's pressed state would flash at the start of each swipe.
          <Pressable
            role="button"
            aria-label={t('photos.position', { position: index + 1, photoCount: photos.length })}
            onPress={() => onPhotoPress(index)}
          >
            <PhotoImage photo={item} size="full" style={{ width, height }} />
          </Pressable>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
