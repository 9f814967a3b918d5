export { ListenButton } from './components/ListenButton';
export { VoiceNoteRow } from './components/VoiceNoteRow';
export { playVoiceNote } from './services/playVoiceNote';
export { replaceVoiceNote } from './services/voiceNoteMutations';
export { formatDuration } from './utils/formatDuration';
export { usePlayback } from './hooks/usePlayback';
export { useVoiceNote } from './hooks/useVoiceNote';
