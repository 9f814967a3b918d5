export { ListenButton } from './components/ListenButton';
export { VoiceNoteRow } from './components/VoiceNoteRow';
export { usePlayback } from './hooks/usePlayback';
export { useVoiceNote } from './hooks/useVoiceNote';
export { playVoiceNote } from './services/playVoiceNote';
export { replaceVoiceNote } from './services/voiceNoteMutations';
