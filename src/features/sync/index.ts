export { SyncNotice } from './components/SyncNotice';
export { SyncSettingsSection } from './components/SyncSettingsSection';
export { useAutomaticSync } from './hooks/useAutomaticSync';
export { useSyncStatus } from './hooks/useSyncStatus';
export { disableSyncIfEmpty, enableSync } from './services/syncSettings';
export { describeSyncStatus } from './utils/describeSyncStatus';
