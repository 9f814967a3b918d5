import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { Screen } from '@/shared/components/Screen';
import { useHasTwoColumns } from '@/shared/hooks/windowSize';
import { albumStrings } from '@/shared/strings/album';
import { radii, sizes, spacing } from '@/shared/theme/tokens';

import { AlbumFooter } from '../components/AlbumFooter';
import { AlbumForm, type AlbumFormProps } from '../components/AlbumForm';
import { AlbumPager } from '../components/AlbumPager';
import { layOutAlbum } from '../layout/layOutAlbum';

const SIDEBAR_WIDTH = 390;

/** The preview is above the form, or beside it in a landscape window. */
export function AlbumOverview(formProps: AlbumFormProps): ReactElement {
  const { album, selection, onEditDrawings } = formProps;
  const { width, height } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const layout = layOutAlbum(album);
  const hasSidebar = useHasTwoColumns();
  // The index is kept here because a rotation remounts the pager.
  const [spreadIndex, setSpreadIndex] = useState(0);
  const pagerSize = hasSidebar
    ? { width: width - SIDEBAR_WIDTH - sizes.screenMargin, height: height * 0.7 }
    : { width, height: Math.min(width * 0.58, height * 0.42) };
  const pager = (
    <AlbumPager
      layout={layout}
      size={pagerSize}
      selectedIndex={spreadIndex}
      onSelect={setSpreadIndex}
      style={hasSidebar && styles.previewPane}
    />
  );

  return (
    <Screen>
      <NavigationHeader title={albumStrings.title} />
      <View style={styles.panes}>
        {hasSidebar && pager}
        <View style={styles.formPane}>
          {/* On a small phone, the indicator is the only sign that the form continues. */}
          <ScrollView
            ref={scrollViewRef}
            onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}
          >
            {!hasSidebar && pager}
            <View style={styles.column}>
              <AlbumForm {...formProps} />
            </View>
          </ScrollView>
          <View style={styles.column}>
            <AlbumFooter
              album={album}
              layout={layout}
              selectedCount={selection.ids.length}
              onEditDrawings={onEditDrawings}
            />
          </View>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  previewPane: {
    marginLeft: sizes.screenMargin,
    marginVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  formPane: { flex: 1 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.sm,
  },
});
