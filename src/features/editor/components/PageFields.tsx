import { type ReactElement, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { AccessNotice } from '@/features/premium';
import { VoiceNoteRow } from '@/features/voice-notes';
import type { Artist, Drawing } from '@/lib/database/schema/records';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '@/lib/database/syncedFields';
import { drawingStrings } from '@/shared/strings/drawings';
import { pageDetailStrings } from '@/shared/strings/editor';
import { spacing } from '@/shared/theme/tokens';
import { formatStory } from '@/shared/utils/formatStory';

import type { PageAction } from '../types';
import { AutosavedField } from './AutosavedField';
import { PageProperties } from './PageProperties';

interface PageFieldsProps {
  drawing: Drawing;
  artist: Artist;
  isEditable: boolean;
  action?: PageAction;
}

/** The text fields have no `key`, because unmounting the focused one would hide the keyboard. */
export function PageFields({ drawing, artist, isEditable, action }: PageFieldsProps): ReactElement {
  const storyRef = useRef<TextInput>(null);

  return (
    <View>
      {!isEditable && <AccessNotice artistId={artist.id} style={styles.notice} />}
      <View style={styles.voiceNote}>
        <VoiceNoteRow key={drawing.id} drawing={drawing} autoRecord={action === 'record'} />
      </View>
      <AutosavedField
        drawing={drawing}
        field="title"
        variant="title"
        typeface="title"
        maxLength={MAX_TITLE_LENGTH}
        autoFocus={action === 'title'}
        readOnly={!isEditable}
        aria-label={pageDetailStrings.titleLabel}
        placeholder={isEditable ? drawingStrings.addTitle : drawingStrings.untitled}
        onReturn={() => storyRef.current?.focus()}
      />
      {(isEditable || drawing.note !== '') && (
        <AutosavedField
          ref={storyRef}
          drawing={drawing}
          field="note"
          variant="story"
          typeface="story"
          maxLength={MAX_NOTE_LENGTH}
          autoFocus={action === 'story'}
          readOnly={!isEditable}
          aria-label={pageDetailStrings.formatNoteLabel(artist.name)}
          placeholder={pageDetailStrings.formatNotePlaceholder(artist.name)}
          formatBlurredText={formatStory}
        />
      )}
      <PageProperties key={drawing.id} drawing={drawing} artist={artist} isEditable={isEditable} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.sm },
  voiceNote: { marginBottom: spacing.sm },
});
