export { ImportDateSheet } from './components/ImportDateSheet';
export { ImportedPages } from './components/ImportedPages';
export { useImportPhotos } from './hooks/useImportPhotos';
export { importPhotos } from './services/importPhotos';
export { resumeInterruptedSaves } from './services/resumeInterruptedSaves';
