export { RecoveryGate } from './components/RecoveryGate';
export { useSnapshots } from './hooks/useSnapshots';
export { useStorageCheck } from './hooks/useStorageCheck';
