import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_TITLE_LENGTH } from '@/lib/database/syncedFields';
import { LimitedTextInput } from '@/shared/components/LimitedTextInput';
import { ListSection } from '@/shared/components/ListSection';
import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { PictureLayout } from '@/shared/components/PictureLayout';
import { Screen } from '@/shared/components/Screen';
import { TextButton } from '@/shared/components/TextButton';
import { albumStrings } from '@/shared/strings/album';
import { commonStrings } from '@/shared/strings/common';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii, shadows, sizes, spacing } from '@/shared/theme/tokens';
import type { Size } from '@/shared/types/geometry';
import { fitSize } from '@/shared/utils/imageSize';

import { AlbumPage } from '../components/AlbumPage';
import { CoverDrawingList } from '../components/CoverDrawingList';
import { getCoverDrawing, layOutCover } from '../layout/cover';
import type { Album, AlbumOptions } from '../types';
import { getTrimSize, MAX_DEDICATION_LENGTH } from '../utils/formats';

interface CoverEditorProps {
  album: Album;
  onChange: (changes: Partial<AlbumOptions>) => void;
  onDone: () => void;
}

export function CoverEditor({ album, onChange, onDone }: CoverEditorProps): ReactElement {
  const styles = useStyles();
  const trimSize = getTrimSize(album.shape, album.paperFormat);

  function renderCover(bounds: Size): ReactElement {
    return (
      <View style={styles.cover}>
        <AlbumPage
          page={layOutCover(album, trimSize)}
          trimSize={trimSize}
          width={fitSize(trimSize, bounds).width}
        />
      </View>
    );
  }

  return (
    <Screen>
      <NavigationHeader
        title={albumStrings.cover}
        leading={null}
        trailing={<TextButton label={commonStrings.done} onPress={onDone} />}
      />
      <PictureLayout heightFractions={{ narrow: 0.34, wide: 0.56 }} renderPicture={renderCover}>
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
            typeface="title"
            returnKeyType="done"
            onChangeText={(title) => onChange({ title })}
            style={styles.input}
          />
        </ListSection>
        <ListSection title={albumStrings.dedication}>
          <LimitedTextInput
            aria-label={albumStrings.dedication}
            placeholder={albumStrings.dedicationPlaceholder}
            value={album.dedication}
            maxLength={MAX_DEDICATION_LENGTH}
            typeface="story"
            multiline
            onChangeText={(dedication) => onChange({ dedication })}
            style={[styles.input, styles.dedication]}
          />
        </ListSection>
      </PictureLayout>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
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
