import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';

import { openPage } from '@/features/drawings';

import type { GalleryQuery } from '../types';
import { ALL_DRAWINGS_QUERY } from '../utils/galleryQuery';

type GalleryParams = {
  /** The page that is open in the Sketchbook. */
  drawingId?: string;
  /** In the form YYYY-MM. Any other value is ignored. */
  month?: string;
};

const MONTH_PATTERN = /^\d{4}-(0[1-9]|1[0-2])$/;

/** Opening a result unmounts the screen, so this keeps each artist's query for the next mount. */
const suspendedQueryStore = createStore<Partial<Record<string, GalleryQuery>>>(() => ({}));

interface GalleryRoute {
  query: GalleryQuery;
  /** The drawing that the grid opens at. Undefined once `setQuery` has been called. */
  initialId: string | undefined;
  setQuery: (query: GalleryQuery) => void;
  openResult: (drawingId: string) => void;
}

export function useGalleryRoute(artistId: string): GalleryRoute {
  const { drawingId, month } = useLocalSearchParams<GalleryParams>();
  const [{ query, initialId }, setState] = useState(() => ({
    query: getInitialQuery(artistId, month),
    initialId: drawingId,
  }));

  useEffect(() => suspendedQueryStore.setState({ [artistId]: undefined }), [artistId]);

  return {
    query,
    initialId,
    setQuery: (nextQuery) => setState({ query: nextQuery, initialId: undefined }),
    openResult(id) {
      suspendedQueryStore.setState({ [artistId]: query });
      openPage(id);
    },
  };
}

function getInitialQuery(artistId: string, month = ''): GalleryQuery {
  if (MONTH_PATTERN.test(month)) return { ...ALL_DRAWINGS_QUERY, dates: { kind: 'month', month } };
  return suspendedQueryStore.getState()[artistId] ?? ALL_DRAWINGS_QUERY;
}
