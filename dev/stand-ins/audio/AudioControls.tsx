import {
  ActionControl,
  ControlGroup,
  type ControlsProps,
  ToggleControl,
} from '@dev/control-panel/controls';
import { desc } from 'drizzle-orm';
import { type ReactElement, useEffect, useState } from 'react';

import { type VoiceNote, voiceNotes } from '@/lib/database/schema/records';

import { audioSwitches } from './browserAudio';

export function AudioControls({ services: { database, files } }: ControlsProps): ReactElement {
  const [latestNote, setLatestNote] = useState<VoiceNote>();

  useEffect(() => {
    database
      .read(({ db }) => db.select().from(voiceNotes).orderBy(desc(voiceNotes.createdAt)).limit(1))
      .then(([voiceNote]) => setLatestNote(voiceNote), console.warn);
  }, [database]);

  return (
    <ControlGroup title="Audio">
      <ToggleControl
        label="Phone call in progress"
        switches={audioSwitches}
        field="isInterrupted"
      />
      <label className="control">
        Latest voice note (ms)
        <output>{latestNote?.durationMs ?? 'none'}</output>
      </label>
      <ActionControl
        label="Delete the audio files, as if not synced yet"
        onRun={() => files.deleteDirectory(files.getDocumentUri('voice-notes'))}
      />
    </ControlGroup>
  );
}
