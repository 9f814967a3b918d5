export { YearInReviewScreen } from './screens/YearInReviewScreen';
