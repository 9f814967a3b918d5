export { useImportPhotos } from './hooks/useImportPhotos';
