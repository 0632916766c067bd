import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Primitives } from '@/components/diagram/scene-items';
import { Icon } from '@/components/ui/icon';
import { getViewBox } from '@/lib/export/svg-elements';
import type { ModelFile } from '@/lib/library/model-file';
import { getThumbnailCrop, type Thumbnail } from '@/lib/library/thumbnail';
import { useModelLibrary } from '@/store/recent-models-store';
import { useTheme } from '@/store/theme-store';

export function CardThumbnail({
  file,
  width,
  height,
}: {
  file: ModelFile;
  width: number;
  height: number;
}): ReactNode {
  const { colors } = useTheme();
  const thumbnail = useThumbnail(file);
  const hasPlaceholder = file.viewCount === 0 || thumbnail === null;
  const backgroundColor = hasPlaceholder ? colors.controlFill : colors.diagramBackground;

  return (
    <View aria-hidden style={[styles.thumbnail, { height, backgroundColor }]}>
      {hasPlaceholder && <Icon name={file.viewCount === 0 ? 'list' : 'layout'} size={28} color="textMuted" />}
      {!hasPlaceholder && thumbnail && (
        <Svg
          testID="thumbnail"
          width={width}
          height={height}
          viewBox={getViewBox(getThumbnailCrop(thumbnail.bounds, width / height))}
        >
          <Primitives primitives={thumbnail.primitives} />
        </Svg>
      )}
    </View>
  );
}

/** Returns `undefined` while loading, and `null` if `file` has no thumbnail. */
function useThumbnail({ id, lastOpenedAt }: ModelFile): Thumbnail | null | undefined {
  const library = useModelLibrary();
  const [thumbnail, setThumbnail] = useState<Thumbnail | null>();
  // Opening a model can rebuild its thumbnail, so a new `lastOpenedAt` reads it again.
  useEffect(() => void library.readThumbnail(id).then(setThumbnail), [library, id, lastOpenedAt]);
  return thumbnail;
}

const styles = StyleSheet.create({
  thumbnail: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
