export { ExportSheet } from './components/ExportSheet';
export { SharePageSheet } from './components/SharePageSheet';
export { useShareDrawings } from './hooks/useShareDrawings';
