import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useArtist } from '@/features/artists';
import { DrawnDateSheet, formatDrawnDate, useEditDrawing } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';
import { AppText } from '@/shared/components/AppText';
import { ListItem } from '@/shared/components/ListItem';
import { pageDetailStrings } from '@/shared/strings/editor';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii, spacing } from '@/shared/theme/tokens';

interface DrawnDateRowProps {
  drawing: Drawing;
  isEditable: boolean;
}

export function DrawnDateRow({ drawing, isEditable }: DrawnDateRowProps): ReactElement {
  const styles = useStyles();
  const birthday = useArtist(drawing.artistId)?.birthday ?? null;
  const editMutation = useEditDrawing(drawing.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListItem
        title={pageDetailStrings.drawnOn}
        trailing={
          <View style={isEditable && styles.dateChip}>
            <AppText>{formatDrawnDate(drawing, birthday)}</AppText>
          </View>
        }
        onPress={isEditable ? () => setIsSheetOpen(true) : undefined}
      />
      <DrawnDateSheet
        isOpen={isSheetOpen}
        artistId={drawing.artistId}
        isPlural={false}
        initialDate={drawing}
        onSelect={editMutation.mutate}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dateChip: {
    marginVertical: spacing.sm,
    paddingHorizontal: 12,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceInset,
  },
}));
