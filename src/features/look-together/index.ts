export { CaptionedDrawing } from './components/CaptionedDrawing';
export { LookTogetherChip } from './components/LookTogetherChip';
export { LookTogetherScreen } from './screens/LookTogetherScreen';
