export { AlbumScreen } from './screens/AlbumScreen';
