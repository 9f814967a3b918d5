import { chunk, compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardImage, CardText } from '@/features/export';
import type { Drawing } from '@/lib/database/schema/records';
import { useLayoutSize } from '@/shared/hooks/useLayoutSize';
import { commonStrings } from '@/shared/strings/common';
import { exportStrings } from '@/shared/strings/export';
import { yearInReviewStrings } from '@/shared/strings/yearInReview';
import { spacing, typography } from '@/shared/theme/tokens';
import type { Size } from '@/shared/types/geometry';

import type { YearReview, YearSummary } from '../types';
import { findBusiestMonthIndex } from '../utils/yearSummary';

const MAX_LARGE_NAME_LENGTH = 12;
const COVER_GAP = 12;
const LABEL_HEIGHT = spacing.xs + typography.label.lineHeight;

interface PosterProps extends YearReview {
  /** At most 12 drawings, in month order. */
  covers: Drawing[];
}

/** The content of the card that shares a year. */
export function Poster({ artistName, ages, summary, covers }: PosterProps): ReactElement {
  const [bounds, handleLayout] = useLayoutSize();
  const busiestIndex = findBusiestMonthIndex(summary);
  const total = yearInReviewStrings.formatPosterTotal(summary.drawingCount);

  return (
    <>
      <CardText
        variant="display"
        typeface="title"
        style={[styles.title, artistName.length <= MAX_LARGE_NAME_LENGTH && styles.largeTitle]}
      >
        {yearInReviewStrings.formatPosterTitle(artistName, summary.year)}
      </CardText>
      <CardText variant="body" color="textSecondary">
        {exportStrings.formatByline(compact([total, ages]))}
      </CardText>
      <View onLayout={handleLayout} style={styles.covers}>
        {bounds && covers.length > 0 && (
          <CoverRows summary={summary} covers={covers} bounds={bounds} />
        )}
      </View>
      {busiestIndex !== null && (
        <CardText variant="story" typeface="story">
          {yearInReviewStrings.formatPosterBusiest(commonStrings.monthNames[busiestIndex])}
        </CardText>
      )}
    </>
  );
}

interface CoverRowsProps {
  summary: YearSummary;
  covers: Drawing[];
  bounds: Size;
}

function CoverRows({ summary, covers, bounds }: CoverRowsProps): ReactElement[] {
  const columnCount = Math.ceil(Math.sqrt(covers.length));
  const rows = chunk(covers, columnCount);
  const imageBounds = {
    width: (bounds.width + COVER_GAP) / columnCount - COVER_GAP,
    height: (bounds.height + COVER_GAP) / rows.length - COVER_GAP - LABEL_HEIGHT,
  };

  function getMonthName({ id }: Drawing): string | undefined {
    return commonStrings.monthNames.find((_name, index) => summary.months[index].coverId === id);
  }

  return rows.map((row) => (
    <View key={row[0].id} style={styles.row}>
      {row.map((drawing) => (
        <View key={drawing.id} style={[styles.cover, { width: imageBounds.width }]}>
          <CardImage drawing={drawing} bounds={imageBounds} />
          <CardText weight="medium" color="textSecondary">
            {getMonthName(drawing)}
          </CardText>
        </View>
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  // The margins keep a long name clear of the sun.
  title: { marginHorizontal: spacing.xl },
  largeTitle: { fontSize: 40, lineHeight: 52 },
  covers: { flex: 1, justifyContent: 'center', gap: COVER_GAP, marginVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: COVER_GAP },
  cover: { alignItems: 'center', gap: spacing.xs },
});
