import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ArtistPickerSheet, Avatar, useOtherArtists } from '@/features/artists';
import {
  DrawnDateSheet,
  formatDrawnAge,
  formatDrawnCalendarDate,
  getSavedDate,
  useEditDrawing,
} from '@/features/drawings';
import { EarlierVersionsRow } from '@/features/versions';
import type { Artist, Drawing } from '@/lib/database/schema/records';
import { AppText } from '@/shared/components/AppText';
import { ListItem } from '@/shared/components/ListItem';
import { drawingStrings } from '@/shared/strings/drawings';
import { pageDetailStrings } from '@/shared/strings/editor';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { spacing } from '@/shared/theme/tokens';
import { formatCalendarDate } from '@/shared/utils/calendarDate';

import { useMoveDrawing } from '../hooks/useMoveDrawing';

const AVATAR_SIZE = 28;

interface PagePropertiesProps {
  drawing: Drawing;
  artist: Artist;
  isEditable: boolean;
}

/** The rows under the story. */
export function PageProperties(props: PagePropertiesProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.rows}>
      <DrawnDateRow {...props} />
      <ArtistRow {...props} />
      <EarlierVersionsRow drawing={props.drawing} />
      <AppText variant="caption" color="textSecondary" style={styles.savedDate}>
        {drawingStrings.formatSavedDate(formatCalendarDate(getSavedDate(props.drawing)))}
      </AppText>
    </View>
  );
}

function DrawnDateRow({ drawing, artist, isEditable }: PagePropertiesProps): ReactElement {
  const editMutation = useEditDrawing(drawing.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListItem
        title={pageDetailStrings.drawn}
        value={pageDetailStrings.formatAgeAndDate(
          formatDrawnAge(drawing, artist.birthday),
          formatDrawnCalendarDate(drawing, artist.birthday),
        )}
        hasChevron={isEditable}
        onPress={isEditable ? () => setIsSheetOpen(true) : undefined}
      />
      <DrawnDateSheet
        isOpen={isSheetOpen}
        artistId={artist.id}
        isPlural={false}
        initialDate={drawing}
        onSelect={editMutation.mutate}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

function ArtistRow({ drawing, artist, isEditable }: PagePropertiesProps): ReactElement {
  const otherArtists = useOtherArtists(artist.id);
  const moveMutation = useMoveDrawing(drawing.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const canMove = isEditable && otherArtists.length > 0;

  return (
    <>
      <ListItem
        title={pageDetailStrings.artist}
        trailing={<Avatar artist={artist} size={AVATAR_SIZE} />}
        value={artist.name}
        hasChevron={canMove}
        onPress={canMove ? () => setIsSheetOpen(true) : undefined}
      />
      <ArtistPickerSheet
        isOpen={isSheetOpen}
        title={pageDetailStrings.moveTitle}
        artists={otherArtists}
        onSelect={moveMutation.mutate}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rows: { marginTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.separator },
  savedDate: { marginTop: spacing.md },
}));
