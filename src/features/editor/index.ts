export { PageDetailScreen } from './screens/PageDetailScreen';
export { CropScreen } from './screens/CropScreen';
