export { DrawingPicker } from './screens/DrawingPicker';
export { GalleryScreen } from './screens/GalleryScreen';
export { RecentlyDeletedScreen } from './screens/RecentlyDeletedScreen';
