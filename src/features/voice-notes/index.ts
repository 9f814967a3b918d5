export { ListenButton } from './components/ListenButton';
export { VoiceNoteRow } from './components/VoiceNoteRow';
export { usePlayback } from './hooks/usePlayback';
export { replaceVoiceNote } from './services/voiceNoteMutations';
export { formatDuration } from './utils/formatDuration';
