export { GalleryScreen } from './screens/GalleryScreen';
export { RecentlyDeletedScreen } from './screens/RecentlyDeletedScreen';
