import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingImage } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { ListItem } from '@/shared/components/ListItem';
import { ListSection } from '@/shared/components/ListSection';
import { Menu } from '@/shared/components/Menu';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { useHasLargeText } from '@/shared/hooks/accessibility';
import { albumStrings } from '@/shared/strings/album';
import { commonStrings } from '@/shared/strings/common';
import { spacing } from '@/shared/theme/tokens';

import { getAlbumTitle } from '../layout/cover';
import type { AlbumSelection } from '../services/albumQueries';
import type { Album, AlbumOptions, AlbumOrder } from '../types';

const ORDERS: AlbumOrder[] = ['oldestFirst', 'newestFirst', 'sketchbook'];
const THUMBNAIL_COUNT = 3;
const THUMBNAIL_BOUNDS = { width: 28, height: 28 };

export interface AlbumFormProps {
  album: Album;
  selection: AlbumSelection;
  onChange: (changes: Partial<AlbumOptions>) => void;
  onEditDrawings: () => void;
  onEditCover: () => void;
}

export function AlbumForm({
  album,
  selection,
  onChange,
  onEditDrawings,
  onEditCover,
}: AlbumFormProps): ReactElement {
  return (
    <>
      <ValueRow
        title={albumStrings.drawings}
        value={commonStrings.formatProgress(selection.ids.length, selection.sketchbookCount)}
        thumbnails={album.drawings.slice(-THUMBNAIL_COUNT)}
        onPress={onEditDrawings}
      />
      <ValueRow
        title={albumStrings.coverAndDedication}
        value={getAlbumTitle(album)}
        onPress={onEditCover}
      />
      <Menu
        title={albumStrings.order}
        items={ORDERS.map((order) => ({
          title: albumStrings.orders[order],
          trailing: order === album.order && <Icon icon={Check} />,
          onPress: () => onChange({ order }),
        }))}
        renderButton={(openMenu) => (
          <ValueRow
            title={albumStrings.order}
            value={albumStrings.orders[album.order]}
            onPress={openMenu}
          />
        )}
      />
      <ListSection title={albumStrings.shape}>
        <SegmentedControl
          labels={albumStrings.shapes}
          value={album.shape}
          onChange={(shape) => onChange({ shape })}
          style={styles.control}
        />
        {album.shape !== 'square' && (
          <SegmentedControl
            labels={albumStrings.paperFormats}
            value={album.paperFormat}
            onChange={(paperFormat) => onChange({ paperFormat })}
            style={styles.control}
          />
        )}
      </ListSection>
      <ListSection title={albumStrings.purpose}>
        <SegmentedControl
          labels={albumStrings.purposes}
          value={album.purpose}
          onChange={(purpose) => onChange({ purpose })}
          style={styles.control}
        />
      </ListSection>
    </>
  );
}

interface ValueRowProps {
  title: string;
  value: string;
  thumbnails?: Drawing[];
  onPress: () => void;
}

function ValueRow({ title, value, thumbnails = [], onPress }: ValueRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  if (hasLargeText) return <ListItem title={title} subtitle={value} hasChevron onPress={onPress} />;

  const trailing = (
    <>
      <View aria-hidden style={styles.thumbnails}>
        {thumbnails.map((drawing) => (
          <DrawingImage
            key={drawing.id}
            drawing={drawing}
            resolution="thumbnail"
            bounds={THUMBNAIL_BOUNDS}
          />
        ))}
      </View>
      <AppText color="textSecondary" numberOfLines={1} style={styles.value}>
        {value}
      </AppText>
    </>
  );
  return <ListItem title={title} trailing={trailing} hasChevron onPress={onPress} />;
}

const styles = StyleSheet.create({
  control: { marginTop: spacing.xs },
  thumbnails: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { maxWidth: '45%' },
});
