export { useWidgetUpdates } from './hooks/useWidgetUpdates';
export { getDayNumber } from './utils/dailySelection';
export { redirectWidgetLink } from './utils/widgetLink';
