export { CaptureScreen } from './screens/CaptureScreen';
