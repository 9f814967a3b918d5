export type TextField = 'title' | 'note';

/** What Page detail starts when it opens: a recording, or the editing of a field. */
export type PageAction = 'record' | 'story' | 'title';

export type PageDetailParams = { id: string; action?: PageAction };

export interface PageNavigation {
  /** -1 while the page order loads, and after the drawing is deleted. */
  pageIndex: number;
  pageCount: number;
  /** Undefined on the first page. */
  showPreviousPage?: () => void;
  /** Undefined on the last page. */
  showNextPage?: () => void;
}
