import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { spacing } from '@/shared/theme/tokens';

/** Gives every state of the row the same height, so the screen does not shift between them. */
export const useRowStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 74,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
  },
}));
