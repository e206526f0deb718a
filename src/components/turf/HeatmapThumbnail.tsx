import { fromByteArray } from 'base64-js';
import { Image } from 'expo-image';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useEffect, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { computeThumbnailContours } from '@/logic/heatmap/thumbnailContours';
import type { Thumbnail } from '@/logic/session/sessionStats';
import { radius, turfColors } from '@/theme/tokens';
import { createSvgDocument, createTurfScene } from './turfScene';

const ASPECT_RATIO = 3 / 2;
const MAX_CACHED_URI_COUNT = 60;
const urisByCells = new Map<string, string>();

function createImageUri(thumbnail: Thumbnail): string {
  const contours = computeThumbnailContours(thumbnail);
  const frame = { width: contours.width, height: contours.height, isPitch: thumbnail.pitchSize !== null };
  const svgDocument = createSvgDocument(createTurfScene(frame, contours, ASPECT_RATIO));
  return `data:image/svg+xml;base64,${fromByteArray(new TextEncoder().encode(svgDocument))}`;
}

/** Draws each image in a task of its own, so that a list of cards appears before its pictures. */
function useImageUri(thumbnail: Thumbnail): string | undefined {
  const [drawnImage, setDrawnImage] = useState<{ cells: string; uri: string }>();
  const uri = drawnImage?.cells === thumbnail.cells ? drawnImage.uri : urisByCells.get(thumbnail.cells);
  useEffect(() => {
    if (uri !== undefined) return;
    const timer = setTimeout(() => {
      const newUri = createImageUri(thumbnail);
      urisByCells.set(thumbnail.cells, newUri);
      if (urisByCells.size > MAX_CACHED_URI_COUNT) urisByCells.delete(urisByCells.keys().next().value!);
      setDrawnImage({ cells: thumbnail.cells, uri: newUri });
    });
    return () => clearTimeout(timer);
  }, [uri, thumbnail]);
  return uri;
}

function HeatmapImage({ thumbnail }: { thumbnail: Thumbnail }) {
  const uri = useImageUri(thumbnail);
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
  style,
}: {
  thumbnail: Thumbnail | null;
  style?: StyleProp<ViewStyle>;
}) {
  return (
    <View aria-hidden style={[styles.turf, style]}>
      {thumbnail ? (
        <HeatmapImage thumbnail={thumbnail} />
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
