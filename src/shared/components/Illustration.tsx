import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { shadows } from '@/shared/theme/tokens';
import type { Size } from '@/shared/types/geometry';
import { fitSize } from '@/shared/utils/imageSize';

import { PaperFan } from './PaperFan';

const IMAGES = [
  { source: require('@assets/images/setup/cat.jpg'), width: 390, height: 520 },
  { source: require('@assets/images/setup/whale.jpg'), width: 520, height: 390 },
  { source: require('@assets/images/setup/rainbow.jpg'), width: 520, height: 390 },
];

interface IllustrationProps {
  bounds: Size;
}

/** Three decorative drawings, for a screen that has no picture of its own. */
export function Illustration({ bounds }: IllustrationProps): ReactElement {
  return (
    <PaperFan
      items={IMAGES}
      bounds={bounds}
      renderItem={(image, imageBounds) => (
        <View style={[styles.paper, fitSize(image, imageBounds)]}>
          <Image source={image.source} style={StyleSheet.absoluteFill} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  paper: { boxShadow: shadows.paper },
});
