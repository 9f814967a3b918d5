export { redirectWidgetLink as redirectSystemPath } from '@/features/widget';
