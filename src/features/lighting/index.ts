export { BulkLightSheet } from './components/BulkLightSheet';
export { LightSheet } from './components/LightSheet';
