import type { StoryVersion } from '@/lib/database/schema/local';
import type { VoiceNote } from '@/lib/database/schema/records';

/** A story or recording of a drawing that this device has and the page does not show. */
export type EarlierVersion =
  ({ kind: 'story' } & StoryVersion) | ({ kind: 'voiceNote' } & VoiceNote);
