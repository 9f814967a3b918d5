import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { useAnnouncement } from '@/shared/hooks/accessibility';
import { galleryStrings } from '@/shared/strings/gallery';
import { maxFontScales, sizes, spacing } from '@/shared/theme/tokens';
import type { CalendarDate } from '@/shared/utils/calendarDate';

import type { GalleryResults } from '../types';
import { formatResultsCount, formatResultsTitle, isFiltered } from '../utils/galleryQuery';

/** Fits two lines of text at `maxFontScales.bar`. */
export const HEADING_HEIGHT = 68;

const SINGLE_LINE_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: maxFontScales.bar,
};

interface ResultsHeadingProps {
  results: GalleryResults;
  birthday: CalendarDate | null;
  onClearDates: () => void;
  /** A `Chip` that acts on all the results. */
  children: ReactNode;
}

export function ResultsHeading({
  results,
  birthday,
  onClearDates,
  children,
}: ResultsHeadingProps): ReactElement {
  const { query } = results;
  const count = formatResultsCount(results, birthday);
  useAnnouncement(isFiltered(query) ? count : null);

  const text = (
    <>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="heading" style={styles.shrinking} {...SINGLE_LINE_PROPS}>
          {formatResultsTitle(query, birthday)}
        </AppText>
        {query.dates && <Icon icon={CircleX} size={sizes.smallIcon} color="textSecondary" />}
      </View>
      <AppText variant="caption" color="textSecondary" {...SINGLE_LINE_PROPS}>
        {count}
      </AppText>
    </>
  );

  return (
    <View style={styles.heading}>
      {query.dates ? (
        <Touchable
          accessibilityHint={galleryStrings.clearDatesHint}
          onPress={onClearDates}
          style={styles.text}
        >
          {text}
        </Touchable>
      ) : (
        <View style={styles.text}>{text}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    height: HEADING_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
  },
  text: { flexShrink: 1, minHeight: sizes.touchTarget, justifyContent: 'center', gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  shrinking: { flexShrink: 1 },
});
