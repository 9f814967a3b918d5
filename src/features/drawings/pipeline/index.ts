export const PIPELINE = 'PLACEHOLDER';
