import { shareAsync } from 'expo-sharing';
import Share from 'react-native-share';

import type { ShareSheet } from '@/lib/services/shareSheet';

export function createShareSheet(): ShareSheet {
  return {
    async shareFiles(uris) {
      // expo-sharing accepts exactly one URI.
      if (uris.length === 1) await shareAsync(uris[0]);
      else await Share.open({ urls: uris, failOnCancel: false });
    },
  };
}
