import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useServices } from '@/lib/services/context';
import { artistStrings } from '@/shared/strings/artists';
import { commonStrings } from '@/shared/strings/common';

/** Asks before any navigation closes the screen while `hasUnsavedChanges` is true. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): void {
  const { system } = useServices();
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await system.requestConfirmation({
      title: artistStrings.discardTitle,
      message: artistStrings.discardMessage,
      confirmLabel: commonStrings.discard,
      cancelLabel: artistStrings.keepEditing,
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
