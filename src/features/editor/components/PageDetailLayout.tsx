import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { type ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ScrollContent } from '@/shared/components/ScrollContent';
import { useKeyboardHeight } from '@/shared/hooks/useKeyboardHeight';
import { useHasTwoColumns } from '@/shared/hooks/windowSize';
import { sizes, spacing } from '@/shared/theme/tokens';
import type { Size } from '@/shared/types/geometry';
import { fitSize } from '@/shared/utils/imageSize';

import { PREVIEW_INSET } from './PagePreview';

const FIELD_COLUMN_WIDTH = 400;
const MAX_SINGLE_COLUMN_WIDTH = 760;
/** The header, the toolbar and typical fields. The preview gets the rest of the window's height. */
const RESERVED_HEIGHT = 540;
const MIN_PREVIEW_HEIGHT_FRACTION = 0.45;
/** The header, the voice note, the title and two lines of the story, which stay above the keyboard. */
const EDITING_RESERVED_HEIGHT = 300;
const MIN_EDITING_PREVIEW_HEIGHT = 120;

/**
 * iOS scrolls the caret above the keyboard before the preview shrinks. When it does, this scrolls
 * back to the top, or keeps the fields in position if the caret is far down in a long story.
 */
const SCROLL_ANCHOR = { minIndexForVisible: 1, autoscrollToTopThreshold: 160 };

interface PageDetailLayoutProps {
  /** A change scrolls to the top. */
  drawingId: string;
  imageSize: Size;
  preview: ReactNode;
  /** The fields. They stay mounted, with their drafts and focus, when the device rotates. */
  children: ReactNode;
}

/** Puts the preview above the fields, or beside them in a wide landscape window. */
export function PageDetailLayout({
  drawingId,
  imageSize,
  preview,
  children,
}: PageDetailLayoutProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const keyboardHeight = useKeyboardHeight();
  const scrollViewRef = useRef<ScrollView>(null);
  const hasTwoColumns = useHasTwoColumns();
  const previewSize = fitSize(imageSize, {
    width: Math.min(width, MAX_SINGLE_COLUMN_WIDTH) - 2 * sizes.screenMargin,
    height: Math.max(height - RESERVED_HEIGHT, height * MIN_PREVIEW_HEIGHT_FRACTION),
  });
  // Above the keyboard, every page has the same height, so the focused field does not move.
  const previewHeight =
    keyboardHeight > 0
      ? Math.max(height - keyboardHeight - EDITING_RESERVED_HEIGHT, MIN_EDITING_PREVIEW_HEIGHT)
      : previewSize.height;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [drawingId]);

  return (
    <View style={styles.row}>
      {hasTwoColumns && (
        <View
          style={[styles.previewColumn, { paddingBottom: Math.max(keyboardHeight, spacing.lg) }]}
        >
          {preview}
        </View>
      )}
      <View style={hasTwoColumns ? styles.fieldColumn : styles.singleColumn}>
        <ScrollContent
          ref={scrollViewRef}
          maintainVisibleContentPosition={hasTwoColumns ? undefined : SCROLL_ANCHOR}
          contentContainerStyle={hasTwoColumns ? styles.centeredFields : styles.wideContent}
        >
          {!hasTwoColumns && (
            <View style={[styles.previewRow, { height: previewHeight + 2 * PREVIEW_INSET }]}>
              {preview}
            </View>
          )}
          {children}
        </ScrollContent>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  singleColumn: { flex: 1 },
  wideContent: { maxWidth: MAX_SINGLE_COLUMN_WIDTH },
  previewRow: { marginHorizontal: -PREVIEW_INSET, marginBottom: spacing.xs },
  previewColumn: { flex: 1, paddingLeft: spacing.lg },
  fieldColumn: { width: FIELD_COLUMN_WIDTH },
  centeredFields: { justifyContent: 'center' },
});
