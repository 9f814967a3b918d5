import type { ReactElement, ReactNode } from 'react';

import { useKeyboardHeight } from '@/shared/hooks/useKeyboardHeight';
import type { CalendarDate } from '@/shared/utils/calendarDate';

import { DrawingCell } from '../components/DrawingCell';
import type { GridItem } from '../grid/GridCell';
import { VirtualGrid, type VirtualGridProps } from '../grid/VirtualGrid';
import type { GalleryQuery, GalleryResults } from '../types';
import type { CellBehavior } from '../utils/cellBehavior';
import { GalleryEmptyState } from './GalleryEmptyState';
import { getPeriodRowHeight, PeriodRow } from './PeriodRow';
import { HEADING_HEIGHT, ResultsHeading } from './ResultsHeading';

type GridProps = Pick<
  VirtualGridProps,
  'initialIndex' | 'bottomInset' | 'dragHandler' | 'renderDragPreview'
>;

interface ResultsGridProps extends GridProps {
  results: GalleryResults;
  birthday: CalendarDate | null;
  canChangePeriod?: boolean;
  /** A `Chip` that acts on all the results. */
  headingAction: ReactNode;
  getBehavior: (item: GridItem) => CellBehavior;
  onQueryChange: (query: GalleryQuery) => void;
}

/** The row of ages, the heading and the drawings, which scroll together. */
export function ResultsGrid({
  results,
  birthday,
  canChangePeriod = true,
  headingAction,
  getBehavior,
  onQueryChange,
  ...gridProps
}: ResultsGridProps): ReactElement {
  // Read here because the empty state mounts after the keyboard's event.
  const keyboardHeight = useKeyboardHeight();
  const { query, ids } = results;

  function setDates(dates: GalleryQuery['dates']): void {
    onQueryChange({ ...query, dates });
  }

  const periodRow = (
    <PeriodRow
      results={results}
      birthday={birthday}
      disabled={!canChangePeriod}
      onSelect={setDates}
    />
  );

  if (ids.length === 0) {
    return (
      <>
        {query.dates && periodRow}
        <GalleryEmptyState
          query={query}
          birthday={birthday}
          keyboardHeight={keyboardHeight}
          onQueryChange={onQueryChange}
        />
      </>
    );
  }

  return (
    <VirtualGrid
      ids={ids}
      listKey={JSON.stringify(query)}
      header={
        <>
          {periodRow}
          <ResultsHeading results={results} birthday={birthday} onClearDates={() => setDates(null)}>
            {headingAction}
          </ResultsHeading>
        </>
      }
      headerHeight={getPeriodRowHeight(results) + HEADING_HEIGHT}
      renderItem={(item) => (
        <DrawingCell
          id={item.id}
          previousId={ids[item.index - 1]}
          birthday={birthday}
          tileSize={item.tileSize}
          {...getBehavior(item)}
        />
      )}
      {...gridProps}
    />
  );
}
