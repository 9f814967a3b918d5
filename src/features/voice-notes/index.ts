export { ListenButton } from './components/ListenButton';
export { VoiceNoteRow } from './components/VoiceNoteRow';
