import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useEditDrawing } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';
import { AppText } from '@/shared/components/AppText';
import { DateSheet } from '@/shared/components/DateSheet';
import { ListItem } from '@/shared/components/ListItem';
import { pageDetailStrings } from '@/shared/strings/editor';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii, spacing } from '@/shared/theme/tokens';
import { formatCalendarDate } from '@/shared/utils/calendarDate';

interface DrawnDateRowProps {
  drawing: Drawing;
  isEditable: boolean;
}

export function DrawnDateRow({ drawing, isEditable }: DrawnDateRowProps): ReactElement {
  const styles = useStyles();
  const editMutation = useEditDrawing(drawing.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListItem
        title={pageDetailStrings.drawnOn}
        trailing={
          <View style={isEditable && styles.dateChip}>
            <AppText>{formatCalendarDate(drawing.drawnAt)}</AppText>
          </View>
        }
        onPress={isEditable ? () => setIsSheetOpen(true) : undefined}
      />
      <DateSheet
        isOpen={isSheetOpen}
        title={pageDetailStrings.drawnOn}
        initialDate={drawing.drawnAt}
        onSelect={(drawnAt) => editMutation.mutate({ drawnAt })}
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
