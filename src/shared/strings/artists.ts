import { formatCount } from './common';

export const artistStrings = {
  formatAge(years: number, months: number): string {
    if (years === 0) return `${months} mo`;
    return months === 0 ? formatCount(years, 'yr') : `${formatCount(years, 'yr')} ${months} mo`;
  },
};
