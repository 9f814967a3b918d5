import type { Drawing } from '@/lib/database/schema/records';
import { normalizeSearchText } from '@/shared/utils/normalizeSearchText';

import type { DrawnDate } from './dates/drawnDate';

/** The fields that change without an effect on the page order or the image. */
export type DrawingEdit = Partial<Pick<Drawing, 'title' | 'note' | 'favorite'>> | DrawnDate;

export function createSearchText({ title, note }: Pick<Drawing, 'title' | 'note'>): string {
  return normalizeSearchText(`${title}\n${note}`);
}
