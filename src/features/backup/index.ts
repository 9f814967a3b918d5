export { BackupRows } from './components/BackupRows';
export { useRestoreBackup } from './hooks/useBackup';
