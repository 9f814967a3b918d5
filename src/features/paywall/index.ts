export { PaywallScreen } from './screens/PaywallScreen';
