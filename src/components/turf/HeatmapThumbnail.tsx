import { fromByteArray } from 'base64-js';
import { Image } from 'expo-image';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useEffect, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { CONTOUR_LEVEL_COUNT, type HeatmapContours } from '@/logic/heatmap/contours';
import { computeThumbnailContours } from '@/logic/heatmap/thumbnailContours';
import type { Thumbnail } from '@/logic/session/sessionStats';
import { radius, turfColors } from '@/theme/tokens';
import { createSvgDocument, createTurfScene } from './turfScene';

const ASPECT_RATIO = 3 / 2;
const MAX_CACHED_URI_COUNT = 60;
/** Drawing time is proportional to the level count, and a small picture looks the same with half. */
const LEVEL_COUNTS = { small: 20, large: CONTOUR_LEVEL_COUNT };
const urisByKey = new Map<string, string>();

/** A damaged thumbnail gives plain turf. The drawing runs in a timer, where no error boundary would catch it. */
function tryComputeContours(thumbnail: Thumbnail, levelCount: number): HeatmapContours | null {
  try {
    return computeThumbnailContours(thumbnail, levelCount);
  } catch {
    return null;
  }
}

function createImageUri(thumbnail: Thumbnail, levelCount: number): string | undefined {
  const contours = tryComputeContours(thumbnail, levelCount);
  if (contours === null) return undefined;
  const frame = { width: contours.width, height: contours.height, isPitch: thumbnail.pitchSize !== null };
  const svgDocument = createSvgDocument(createTurfScene(frame, contours, ASPECT_RATIO));
  return `data:image/svg+xml;base64,${fromByteArray(new TextEncoder().encode(svgDocument))}`;
}

/** Draws each image in a task of its own, so that a list of cards appears before its pictures. */
function useImageUri(thumbnail: Thumbnail, levelCount: number): string | undefined {
  const key = `${levelCount}/${JSON.stringify(thumbnail)}`;
  const [drawnImage, setDrawnImage] = useState<{ key: string; uri: string }>();
  const uri = drawnImage?.key === key ? drawnImage.uri : urisByKey.get(key);
  useEffect(() => {
    if (uri !== undefined) return;
    const timer = setTimeout(() => {
      const newUri = createImageUri(thumbnail, levelCount);
      if (newUri === undefined) return;
      urisByKey.set(key, newUri);
      if (urisByKey.size > MAX_CACHED_URI_COUNT) urisByKey.delete(urisByKey.keys().next().value!);
      setDrawnImage({ key, uri: newUri });
    });
    return () => clearTimeout(timer);
  }, [uri, key, thumbnail, levelCount]);
  return uri;
}

function HeatmapImage({ thumbnail, levelCount }: { thumbnail: Thumbnail; levelCount: number }) {
  const uri = useImageUri(thumbnail, levelCount);
  if (uri === undefined) return null;
  return (
    <Image
      testID="heatmap-thumbnail"
      alt=""
      source={{ uri }}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}

/** A list-sized heatmap. It is one native image, which scrolls faster than `TurfView`'s paths. */
export function HeatmapThumbnail({
  thumbnail,
  size = 'large',
  style,
}: {
  thumbnail: Thumbnail | null;
  /** 'small' is up to about a third of the screen's width. */
  size?: keyof typeof LEVEL_COUNTS;
  style?: StyleProp<ViewStyle>;
}) {
  return (
    <View aria-hidden style={[styles.turf, style]}>
      {thumbnail ? (
        <HeatmapImage thumbnail={thumbnail} levelCount={LEVEL_COUNTS[size]} />
      ) : (
        <MapPinOff size={24} color={turfColors.line} opacity={turfColors.lineOpacity} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  turf: {
    aspectRatio: ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.picture,
    backgroundColor: turfColors.turf,
  },
});
