export { EarlierVersionsRow } from './components/EarlierVersionsRow';
