export { RecoveryGate } from './components/RecoveryGate';
export { useSnapshots } from './hooks/useSnapshots';
export { deleteOrphanPages, recoverOrphanOriginals } from './services/orphanFiles';
