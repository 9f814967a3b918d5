import { formatCount } from './common';

export const lightStrings = {
  title: 'Light',
  modeLabels: { original: 'Original', paperColor: 'Paper color', clean: 'Clean' },
  modeHints: {
    original: 'Leaves the light as it was in your photo.',
    paperColor: 'Lifts shadows and keeps the paper’s color.',
    clean: 'Lifts shadows and makes white paper white.',
  },
  applying: 'Changing the light',
  formatUseMode: (label: string) => `Use “${label}”`,
  formatApplyTo: (count: number) => `Apply to ${formatCount(count, 'drawing')}`,
  formatApplied: (count: number) => `Changed the light on ${formatCount(count, 'drawing')}.`,
};
