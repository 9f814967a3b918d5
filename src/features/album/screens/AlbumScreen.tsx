import { useLocales } from 'expo-localization';
import { router, Stack } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { type ReactElement, useState } from 'react';

import { useActiveArtist, useDiscardConfirmation } from '@/features/artists';
import type { AlbumSource } from '@/features/export';
import { DrawingPicker } from '@/features/gallery';
import type { Artist } from '@/lib/database/schema/records';
import { useDatabaseQuery } from '@/lib/query/useDatabaseQuery';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { Screen } from '@/shared/components/Screen';
import { albumStrings } from '@/shared/strings/album';
import { commonStrings } from '@/shared/strings/common';

import { albumQueryKeys } from '../queryKeys';
import { readAlbumSelection } from '../services/albumQueries';
import type { AlbumOptions } from '../types';
import { createDefaultOptions } from '../utils/formats';
import { AlbumOverview } from './AlbumOverview';
import { CoverEditor } from './CoverEditor';

interface AlbumScreenProps {
  initialSource: AlbumSource;
}

export function AlbumScreen({ initialSource }: AlbumScreenProps): ReactElement {
  const artist = useActiveArtist();
  return artist ? <AlbumBuilder artist={artist} initialSource={initialSource} /> : <Screen />;
}

interface AlbumBuilderProps extends AlbumScreenProps {
  artist: Artist;
}

/** Holds the choices, and shows the overview or one of its two editors. */
function AlbumBuilder({ artist, initialSource }: AlbumBuilderProps): ReactElement {
  const [{ regionCode }] = useLocales();
  const [step, setStep] = useState<'overview' | 'drawings' | 'cover'>('overview');
  const [source, setSource] = useState(initialSource);
  const [options, setOptions] = useState(createDefaultOptions(regionCode));
  const selection = useDatabaseQuery({
    queryKey: albumQueryKeys.selection(artist.id, source),
    dependencies: [{ table: 'drawings' }],
    keepsPreviousResult: true,
    read: (context) => readAlbumSelection(context, artist.id, source),
  });
  useDiscardConfirmation(options.title !== '' || options.dedication !== '');

  function changeOptions(changes: Partial<AlbumOptions>): void {
    setOptions((current) => ({ ...current, ...changes }));
  }

  function showOverview(): void {
    setStep('overview');
  }

  function selectDrawings(ids: string[]): void {
    setSource({ ids });
    showOverview();
  }

  if (!selection) return <Screen />;
  if (selection.ids.length === 0) {
    return (
      <Screen>
        <NavigationHeader title={albumStrings.title} />
        <EmptyState
          icon={BookOpen}
          title={albumStrings.emptyTitle}
          message={albumStrings.emptyMessage}
        >
          <Button label={commonStrings.backToSketchbook} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </Screen>
    );
  }

  const album = { ...options, artist, drawings: selection.drawings };
  return (
    <>
      <Stack.Screen options={{ gestureEnabled: step === 'overview' }} />
      {step === 'overview' && (
        <AlbumOverview
          album={album}
          selection={selection}
          onChange={changeOptions}
          onEditDrawings={() => setStep('drawings')}
          onEditCover={() => setStep('cover')}
        />
      )}
      {step === 'drawings' && (
        <DrawingPicker
          artist={artist}
          selectedIds={selection.ids}
          onDone={selectDrawings}
          onCancel={showOverview}
        />
      )}
      {step === 'cover' && (
        <CoverEditor album={album} onChange={changeOptions} onDone={showOverview} />
      )}
    </>
  );
}
