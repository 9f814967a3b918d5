import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/features/artists';
import type { Artist } from '@/lib/database/schema/records';
import { AppText } from '@/shared/components/AppText';
import { sketchbookStrings } from '@/shared/strings/sketchbook';
import { spacing } from '@/shared/theme/tokens';

import { BlankPage } from './BlankPage';
import { BookFrame } from './BookFrame';
import { PageSurface } from './PageSurface';

interface EmptyBookProps {
  artist: Artist;
  onCapture: () => void;
  onImport: () => void;
}

export function EmptyBook({ artist, onCapture, onImport }: EmptyBookProps): ReactElement {
  return (
    <BookFrame
      renderPages={({ pageSize, sides }) =>
        sides.map((side) => (
          <View key={side} style={pageSize}>
            <PageSurface side={side}>
              {side === 'left' ? (
                <View style={styles.titlePage}>
                  <Avatar artist={artist} size={140} />
                  <AppText variant="display" typeface="title" isCentered>
                    {sketchbookStrings.formatTitle(artist.name)}
                  </AppText>
                </View>
              ) : (
                <BlankPage
                  title={sketchbookStrings.emptyTitle}
                  artistName={artist.name}
                  height={pageSize.height}
                  onCapture={onCapture}
                  onImport={onImport}
                />
              )}
            </PageSurface>
          </View>
        ))
      }
    />
  );
}

const styles = StyleSheet.create({
  titlePage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
});
