export { ImportDateSheet } from './components/ImportDateSheet';
export { ImportedPages } from './components/ImportedPages';
export { useImportPhotos } from './hooks/useImportPhotos';
export { resumeInterruptedSaves } from './services/resumeInterruptedSaves';
