export { useWidgetUpdates } from './hooks/useWidgetUpdates';
export { findScheduledEntry, getDayNumber } from './utils/dailySelection';
export { redirectWidgetLink } from './utils/widgetLink';
