export { MergeSketchbookRow } from './components/MergeSketchbookRow';
