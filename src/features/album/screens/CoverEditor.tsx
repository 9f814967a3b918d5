import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { MAX_TITLE_LENGTH } from '@/lib/database/syncedFields';
import { LimitedTextInput } from '@/shared/components/LimitedTextInput';
import { ListSection } from '@/shared/components/ListSection';
import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { SidePanelLayout, useHasTwoColumns } from '@/shared/components/SidePanelLayout';
import { TextButton } from '@/shared/components/TextButton';
import { albumStrings } from '@/shared/strings/album';
import { commonStrings } from '@/shared/strings/common';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii, shadows, sizes, spacing, typefaces } from '@/shared/theme/tokens';
import { fitSize } from '@/shared/utils/imageSize';

import { CoverDrawingList } from '../components/CoverDrawingList';
import { AlbumPage } from '../components/AlbumPage';
import { getCoverDrawing, layOutCover } from '../layout/cover';
import type { Album, AlbumOptions } from '../types';
import { getTrimSize, MAX_DEDICATION_LENGTH } from '../utils/formats';

/** The header and the fields. The preview can take the rest of the window. */
const RESERVED_HEIGHT = 580;
const MIN_PREVIEW_HEIGHT = 230;

interface CoverEditorProps {
  album: Album;
  onChange: (changes: Partial<AlbumOptions>) => void;
  onDone: () => void;
}

export function CoverEditor({ album, onChange, onDone }: CoverEditorProps): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const hasTwoColumns = useHasTwoColumns();
  const columnWidth = hasTwoColumns ? width / 2 : Math.min(width, sizes.maxContentWidth);
  const previewBounds = {
    width: columnWidth - 2 * (sizes.screenMargin + spacing.lg),
    height: hasTwoColumns ? height * 0.7 : Math.max(height - RESERVED_HEIGHT, MIN_PREVIEW_HEIGHT),
  };
  const trimSize = getTrimSize(album.shape, album.paperFormat);
  const cover = (
    <View style={styles.cover}>
      <AlbumPage
        page={layOutCover(album, trimSize)}
        trimSize={trimSize}
        width={fitSize(trimSize, previewBounds).width}
      />
    </View>
  );

  return (
    <Screen>
      <NavigationHeader
        title={albumStrings.cover}
        leading={null}
        trailing={<TextButton label={commonStrings.done} onPress={onDone} />}
      />
      <SidePanelLayout panel={cover}>
        <ScrollContent contentContainerStyle={hasTwoColumns && styles.centered}>
          {!hasTwoColumns && <View style={styles.preview}>{cover}</View>}
          <ListSection title={albumStrings.coverDrawing}>
            <CoverDrawingList
              drawings={album.drawings}
              selectedDrawing={getCoverDrawing(album)}
              onSelect={(coverId) => onChange({ coverId })}
            />
          </ListSection>
          <ListSection title={albumStrings.coverTitle}>
            <LimitedTextInput
              aria-label={albumStrings.coverTitle}
              placeholder={albumStrings.formatDefaultTitle(album.artist.name)}
              value={album.title}
              maxLength={MAX_TITLE_LENGTH}
              returnKeyType="done"
              onChangeText={(title) => onChange({ title })}
              style={[styles.input, typefaces.title]}
            />
          </ListSection>
          <ListSection title={albumStrings.dedication}>
            <LimitedTextInput
              aria-label={albumStrings.dedication}
              placeholder={albumStrings.dedicationPlaceholder}
              value={album.dedication}
              maxLength={MAX_DEDICATION_LENGTH}
              multiline
              onChangeText={(dedication) => onChange({ dedication })}
              style={[styles.input, styles.dedication, typefaces.story]}
            />
          </ListSection>
        </ScrollContent>
      </SidePanelLayout>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  centered: { justifyContent: 'center' },
  preview: {
    alignItems: 'center',
    paddingVertical: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceInset,
  },
  cover: { boxShadow: shadows.raised },
  input: {
    marginTop: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  dedication: { minHeight: 2 * sizes.touchTarget },
}));
