export { SketchbookScreen } from './screens/SketchbookScreen';
