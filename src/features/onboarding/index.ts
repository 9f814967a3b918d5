export { SetupScreen } from './screens/SetupScreen';
