import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Drawing } from '@/lib/database/schema/records';
import { useServices } from '@/lib/services/context';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { drawingStrings } from '@/shared/strings/drawings';
import { sizes } from '@/shared/theme/tokens';

import { useEditDrawing } from '../hooks/useDrawings';

interface FavoriteButtonProps {
  drawing: Drawing;
}

export function FavoriteButton({ drawing }: FavoriteButtonProps): ReactElement {
  const { system } = useServices();
  const editMutation = useEditDrawing(drawing.id);

  function toggleFavorite(): void {
    system.playHaptic('selection');
    editMutation.mutate({ favorite: !drawing.favorite });
  }

  return (
    <Touchable
      aria-label={drawing.favorite ? drawingStrings.removeFavorite : drawingStrings.addFavorite}
      onPress={toggleFavorite}
      style={styles.button}
    >
      {drawing.favorite ? (
        <Icon icon={Star} size={24} color="highlightOutline" fill="highlight" />
      ) : (
        <Icon icon={Star} size={24} color="controlBorder" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
