import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DrawingDates } from '@/features/drawings';
import { AccessNotice } from '@/features/premium';
import { EarlierVersionsRow } from '@/features/versions';
import { VoiceNoteRow } from '@/features/voice-notes';
import type { Artist, Drawing } from '@/lib/database/schema/records';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '@/lib/database/syncedFields';
import { AppText } from '@/shared/components/AppText';
import { drawingStrings } from '@/shared/strings/drawings';
import { pageDetailStrings } from '@/shared/strings/editor';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { spacing } from '@/shared/theme/tokens';

import { AutosavedField } from './AutosavedField';
import { DrawnDateRow } from './DrawnDateRow';

interface PageFieldsProps {
  drawing: Drawing;
  artist: Artist;
  isEditable: boolean;
}

export function PageFields({ drawing, artist, isEditable }: PageFieldsProps): ReactElement {
  const styles = useStyles();
  const noteLabel = pageDetailStrings.formatNoteLabel(artist.name);

  return (
    <>
      {!isEditable && <AccessNotice artistId={artist.id} style={styles.notice} />}
      <AutosavedField
        drawing={drawing}
        field="title"
        variant="title"
        maxLength={MAX_TITLE_LENGTH}
        allowsLineBreaks={false}
        readOnly={!isEditable}
        aria-label={pageDetailStrings.titleLabel}
        placeholder={isEditable ? drawingStrings.addTitle : drawingStrings.untitled}
      />
      <DrawingDates drawing={drawing} birthday={artist.birthday} />
      <View style={styles.note}>
        {(isEditable || drawing.note !== '') && (
          <>
            <AppText aria-hidden variant="caption" weight="semibold" color="textSecondary">
              {noteLabel}
            </AppText>
            <AutosavedField
              drawing={drawing}
              field="note"
              maxLength={MAX_NOTE_LENGTH}
              allowsLineBreaks
              readOnly={!isEditable}
              aria-label={noteLabel}
              placeholder={pageDetailStrings.notePlaceholder}
            />
          </>
        )}
      </View>
      <DrawnDateRow drawing={drawing} isEditable={isEditable} />
      <VoiceNoteRow drawing={drawing} />
      <EarlierVersionsRow drawing={drawing} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: { marginBottom: spacing.sm },
  note: {
    paddingTop: 20,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
  },
}));
