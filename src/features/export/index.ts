export { ExportSheet } from './components/ExportSheet';
export { SharePageSheet } from './components/SharePageSheet';
export { useShareDrawings } from './hooks/useShareDrawings';
export { confirmMissingImages } from './services/confirmMissingImages';
export { resetStagingDirectory } from './services/stagingDirectory';
export { type AlbumSource, openAlbumBuilder, parseAlbumSource } from './utils/albumRoute';
export { createFileName } from './utils/fileNames';
