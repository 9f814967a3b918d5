import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { View } from 'react-native';

import { useServices } from '@/lib/services/context';

import { shareCard } from '../services/shareCard';

export interface CaptureHandlers {
  /** Receives the card's root view when its image is displayed. */
  onReady: (cardView: View) => void;
  onError: (error: Error) => void;
}

interface CardSharing {
  shareAsCard: () => void;
  /** While this is not null, the caller must render a full-size `ShareCard` with these props. */
  captureHandlers: CaptureHandlers | null;
}

export function useShareCard(drawingId: string): CardSharing {
  const services = useServices();
  const [captureHandlers, setCaptureHandlers] = useState<CaptureHandlers | null>(null);
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const cardView = await new Promise<View>((onReady, onError) =>
        setCaptureHandlers({ onReady, onError }),
      );
      await shareCard(services, drawingId, cardView);
    },
    onSettled: () => setCaptureHandlers(null),
  });

  function shareAsCard(): void {
    if (!isPending) mutate();
  }

  return { shareAsCard, captureHandlers };
}
