import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ScrollContent } from '@/shared/components/ScrollContent';
import { sizes, spacing } from '@/shared/theme/tokens';
import type { Size } from '@/shared/types/geometry';
import { fitSize } from '@/shared/utils/fitSize';

import { PREVIEW_INSET } from './PagePreview';

const MIN_TWO_COLUMN_WIDTH = 800;
const FIELD_COLUMN_WIDTH = 400;
const MAX_SINGLE_COLUMN_WIDTH = 760;
/** The header, the toolbar and typical fields. The preview gets the rest of the window's height. */
const RESERVED_HEIGHT = 524;
const MIN_PREVIEW_HEIGHT = 260;

interface PageDetailLayoutProps {
  imageSize: Size;
  preview: ReactNode;
  /** The fields. They stay mounted, with their drafts and focus, when the device rotates. */
  children: ReactNode;
}

/** Puts the preview above the fields, or beside them in a wide landscape window. */
export function PageDetailLayout({
  imageSize,
  preview,
  children,
}: PageDetailLayoutProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const hasTwoColumns = width > height && width >= MIN_TWO_COLUMN_WIDTH;
  const previewSize = fitSize(imageSize, {
    width: Math.min(width, MAX_SINGLE_COLUMN_WIDTH) - 2 * sizes.screenMargin,
    height: Math.max(height - RESERVED_HEIGHT, MIN_PREVIEW_HEIGHT),
  });

  return (
    <View style={styles.row}>
      {hasTwoColumns && <View style={styles.previewColumn}>{preview}</View>}
      <View style={hasTwoColumns ? styles.fieldColumn : styles.singleColumn}>
        <ScrollContent
          contentContainerStyle={hasTwoColumns ? styles.centeredFields : styles.wideContent}
        >
          {!hasTwoColumns && (
            <View style={[styles.previewRow, { height: previewSize.height + 2 * PREVIEW_INSET }]}>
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
  previewColumn: { flex: 1, paddingLeft: spacing.lg, paddingBottom: spacing.lg },
  fieldColumn: { width: FIELD_COLUMN_WIDTH },
  centeredFields: { justifyContent: 'center' },
});
