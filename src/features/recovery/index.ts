export { RecoveryGate } from './components/RecoveryGate';
export { useSnapshots } from './hooks/useSnapshots';
export { deleteOrphanImages, recoverOrphanOriginals } from './services/orphanFiles';
