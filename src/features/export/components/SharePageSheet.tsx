import type { ReactElement } from 'react';

import { useArtist } from '@/features/artists';
import { useVoiceNote } from '@/features/voice-notes';
import type { Drawing } from '@/lib/database/schema/records';
import { exportStrings } from '@/shared/strings/export';

import { SharePageForm } from './SharePageForm';
import { SharePreviewSheet } from './SharePreviewSheet';

interface SharePageSheetProps {
  drawing: Drawing;
  isOpen: boolean;
  onClose: () => void;
}

/** Must stay mounted while closed, because sharing starts when the sheet has closed. */
export function SharePageSheet({ drawing, isOpen, onClose }: SharePageSheetProps): ReactElement {
  const artist = useArtist(drawing.artistId);
  const { voiceNote } = useVoiceNote(drawing.voiceNoteId);

  return (
    <SharePreviewSheet
      isOpen={isOpen}
      title={exportStrings.sharePageTitle}
      onClose={onClose}
      renderContent={(renderShareButton) => (
        <SharePageForm
          drawing={drawing}
          artist={artist}
          voiceNote={voiceNote}
          renderShareButton={renderShareButton}
        />
      )}
    />
  );
}
