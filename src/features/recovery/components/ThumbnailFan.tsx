import { Image } from 'expo-image';
import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/lib/services/context';
import { IconIllustration } from '@/shared/components/IconIllustration';
import { PaperFan } from '@/shared/components/PaperFan';
import { shadows } from '@/shared/theme/tokens';
import type { Size } from '@/shared/types/geometry';
import { fitSize } from '@/shared/utils/imageSize';

const MAX_THUMBNAIL_COUNT = 3;

interface ThumbnailFanProps {
  paths: string[];
  bounds: Size;
}

/** Shows some of the family's drawings without the database, as evidence that they still exist. */
export function ThumbnailFan({ paths, bounds }: ThumbnailFanProps): ReactElement {
  if (paths.length === 0) return <IconIllustration icon={Wrench} bounds={bounds} />;

  return (
    <PaperFan
      items={paths.slice(0, MAX_THUMBNAIL_COUNT)}
      bounds={bounds}
      renderItem={(path, itemBounds) => <Thumbnail path={path} bounds={itemBounds} />}
    />
  );
}

interface ThumbnailProps {
  path: string;
  bounds: Size;
}

/** Takes its aspect ratio from the loaded file, because no row is available. */
function Thumbnail({ path, bounds }: ThumbnailProps): ReactElement {
  const { files } = useServices();
  const [imageSize, setImageSize] = useState<Size | null>(null);

  return (
    <View style={imageSize ? [styles.paper, fitSize(imageSize, bounds)] : bounds}>
      <Image
        source={{ uri: files.getDocumentUri(path) }}
        contentFit="contain"
        cachePolicy="memory"
        onLoad={({ source }) => setImageSize(source)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { boxShadow: shadows.paper },
});
