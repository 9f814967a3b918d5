export { SettingsScreen } from './screens/SettingsScreen';
export { PrivacyScreen } from './screens/PrivacyScreen';
