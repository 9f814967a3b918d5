import { useMutation } from '@tanstack/react-query';
import Merge from 'lucide-react-native/icons/merge';
import { type ReactElement, useState } from 'react';

import { ArtistPickerSheet, useOtherArtists } from '@/features/artists';
import { listDrawingIds, offerUndo } from '@/features/drawings';
import type { Artist } from '@/lib/database/schema/records';
import { useServices } from '@/lib/services/context';
import type { Services } from '@/lib/services/types';
import { ListItem } from '@/shared/components/ListItem';
import { artistStrings } from '@/shared/strings/artists';
import { commonStrings } from '@/shared/strings/common';

import { mergeSketchbooks, undoSketchbookMerge } from '../services/mergeSketchbooks';

interface MergeSketchbookRowProps {
  artist: Artist;
}

export function MergeSketchbookRow({ artist }: MergeSketchbookRowProps): ReactElement | null {
  const services = useServices();
  const otherArtists = useOtherArtists(artist.id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const mergeMutation = useMutation({
    mutationFn: (target: Artist) => confirmAndMerge(services, artist, target),
  });

  if (otherArtists.length === 0) return null;

  return (
    <>
      <ListItem
        icon={Merge}
        title={artistStrings.mergeSketchbooks}
        subtitle={artistStrings.mergeHint}
        hasChevron
        disabled={mergeMutation.isPending}
        onPress={() => setIsPickerOpen(true)}
      />
      <ArtistPickerSheet
        isOpen={isPickerOpen}
        title={artistStrings.mergePickerTitle}
        artists={otherArtists}
        onSelect={(target) => mergeMutation.mutate(target)}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

async function confirmAndMerge(services: Services, source: Artist, target: Artist): Promise<void> {
  const { database, system } = services;
  const drawingIds = await database.read((context) => listDrawingIds(context, source.id));
  const isConfirmed = await system.requestConfirmation({
    title: artistStrings.formatMergeTitle(source.name, target.name),
    message: artistStrings.formatMergeMessage(drawingIds.length, target.name),
    confirmLabel: artistStrings.merge,
    cancelLabel: commonStrings.cancel,
    isDestructive: false,
  });
  if (!isConfirmed) return;

  const merge = await mergeSketchbooks(services, source.id, target.id);
  system.playHaptic('success');
  offerUndo(services, artistStrings.merged, () => undoSketchbookMerge(services, merge));
}
