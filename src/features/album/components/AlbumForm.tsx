import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingImage } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';
import { Icon } from '@/shared/components/Icon';
import { ListItem } from '@/shared/components/ListItem';
import { ListSection } from '@/shared/components/ListSection';
import { Menu } from '@/shared/components/Menu';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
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
      <ListItem
        title={albumStrings.drawings}
        value={commonStrings.formatProgress(selection.ids.length, selection.sketchbookCount)}
        trailing={<Thumbnails drawings={album.drawings.slice(-THUMBNAIL_COUNT)} />}
        hasChevron
        onPress={onEditDrawings}
      />
      <ListItem
        title={albumStrings.coverAndDedication}
        value={getAlbumTitle(album)}
        hasChevron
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
          <ListItem
            title={albumStrings.order}
            value={albumStrings.orders[album.order]}
            hasChevron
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

function Thumbnails({ drawings }: { drawings: Drawing[] }): ReactElement {
  return (
    <View aria-hidden style={styles.thumbnails}>
      {drawings.map((drawing) => (
        <DrawingImage
          key={drawing.id}
          drawing={drawing}
          resolution="thumbnail"
          bounds={THUMBNAIL_BOUNDS}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { marginTop: spacing.xs },
  thumbnails: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
