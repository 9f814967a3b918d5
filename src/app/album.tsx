import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AlbumScreen } from '@/features/album';
import { parseAlbumSource } from '@/features/export';

export default function AlbumRoute(): ReactElement {
  const params = useLocalSearchParams<{ year?: string; ids?: string }>();
  return <AlbumScreen initialSource={parseAlbumSource(params)} />;
}
