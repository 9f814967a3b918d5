import { Stack } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/shared/components/EmptyState';
import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { Screen } from '@/shared/components/Screen';
import { TextButton } from '@/shared/components/TextButton';
import { deletionStrings } from '@/shared/strings/deletion';
import { galleryStrings } from '@/shared/strings/gallery';

import { DeletedDrawingCell } from '../components/DeletedDrawingCell';
import { DeletedDrawingToolbar } from '../components/DeletedDrawingToolbar';
import { DeletedDrawingViewer } from '../components/DeletedDrawingViewer';
import { HintBar } from '../components/HintBar';
import { SavingIndicator } from '../components/SavingIndicator';
import { SelectionHeader } from '../components/SelectionHeader';
import type { GridItem } from '../grid/GridCell';
import { VirtualGrid } from '../grid/VirtualGrid';
import { useRecentlyDeletedIds } from '../hooks/useGalleryQueries';
import { useSelection } from '../hooks/useSelection';
import { type CellBehavior, getSelectionBehavior } from '../utils/cellBehavior';

export function RecentlyDeletedScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const loadedIds = useRecentlyDeletedIds();
  const ids = loadedIds ?? [];
  const hasDrawings = ids.length > 0;
  const selection = useSelection(ids);
  const [openedId, setOpenedId] = useState<string | null>(null);
  const viewedId = ids.find((id) => id === openedId);

  function getBehavior(item: GridItem): CellBehavior {
    if (selection.isActive) return getSelectionBehavior(selection, item);
    return { onPress: () => setOpenedId(item.id) };
  }

  return (
    <>
      <Stack.Screen options={{ gestureEnabled: !selection.isActive && !viewedId }} />
      <Screen hasBottomInset={selection.isActive}>
        {selection.isActive ? (
          <SelectionHeader selection={selection} />
        ) : (
          <>
            <NavigationHeader
              title={deletionStrings.title}
              trailing={
                hasDrawings && (
                  <TextButton label={galleryStrings.select} onPress={selection.enterMode} />
                )
              }
            />
            {hasDrawings && <HintBar text={deletionStrings.retention} />}
          </>
        )}
        {loadedIds && !hasDrawings && (
          <EmptyState
            icon={Trash}
            title={deletionStrings.emptyTitle}
            message={deletionStrings.emptyMessage}
          />
        )}
        {hasDrawings && (
          <VirtualGrid
            ids={ids}
            bottomInset={selection.isActive ? 0 : insets.bottom}
            dragHandler={selection.isActive ? selection.dragHandler : undefined}
            renderItem={(item) => (
              <DeletedDrawingCell id={item.id} tileSize={item.tileSize} {...getBehavior(item)} />
            )}
          />
        )}
        {selection.isActive && (
          <DeletedDrawingToolbar ids={selection.selectedIds} onRemoved={selection.exitMode} />
        )}
        <SavingIndicator />
      </Screen>
      {viewedId && <DeletedDrawingViewer id={viewedId} onClose={() => setOpenedId(null)} />}
    </>
  );
}
