import { router } from 'expo-router';
import ImageOff from 'lucide-react-native/icons/image-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { isRecentlyDeleted } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { Screen } from '@/shared/components/Screen';
import { missingDrawingStrings as strings } from '@/shared/strings/editor';

interface MissingDrawingScreenProps {
  /** Null if no record has the linked id. */
  drawing: Drawing | null;
}

export function MissingDrawingScreen({ drawing }: MissingDrawingScreenProps): ReactElement {
  const canUndelete = drawing !== null && isRecentlyDeleted(drawing);

  return (
    <Screen>
      <NavigationHeader />
      {canUndelete ? (
        <EmptyState icon={Trash} title={strings.deletedTitle} message={strings.deletedMessage}>
          <Button
            label={strings.openRecentlyDeleted}
            onPress={() => router.navigate('/recently-deleted')}
          />
          <Button variant="outlined" label={strings.openSketchbook} onPress={openSketchbook} />
        </EmptyState>
      ) : (
        <EmptyState icon={ImageOff} title={strings.notFoundTitle} message={strings.notFoundMessage}>
          <Button label={strings.openSketchbook} onPress={openSketchbook} />
        </EmptyState>
      )}
    </Screen>
  );
}

function openSketchbook(): void {
  router.dismissTo('/');
}
