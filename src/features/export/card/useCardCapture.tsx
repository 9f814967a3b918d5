import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/lib/services/context';
import { useLayoutSize } from '@/shared/hooks/useLayoutSize';

import { CARD_SIZE, CardFrame } from './CardFrame';
import { ImageObserverContext } from './CardImage';

/** Resolves to the URI of a temporary JPEG. `content` must have a `CardImage` for each id. */
export type CaptureCard = (content: ReactNode, drawingIds: string[]) => Promise<string>;

interface CardCapture {
  captureCard: CaptureCard;
  /** The caller must render this. It is null except during a capture. */
  offscreenCard: ReactElement | null;
}

export function useCardCapture(): CardCapture {
  const { viewCapture } = useServices();
  const [request, setRequest] = useState<OffscreenCardProps | null>(null);

  function captureCard(content: ReactNode, drawingIds: string[]): Promise<string> {
    return new Promise<View>((onReady, onError) =>
      setRequest({ content, drawingIds, onReady, onError }),
    )
      .then((cardView) => viewCapture.captureView(cardView))
      .finally(() => setRequest(null));
  }

  return { captureCard, offscreenCard: request && <OffscreenCard {...request} /> };
}

interface OffscreenCardProps {
  content: ReactNode;
  drawingIds: string[];
  /** Receives the card's root view once it is laid out and every drawing is displayed. */
  onReady: (cardView: View) => void;
  onError: (error: Error) => void;
}

function OffscreenCard({
  content,
  drawingIds,
  onReady,
  onError,
}: OffscreenCardProps): ReactElement {
  const cardRef = useRef<View>(null);
  const [size, handleLayout] = useLayoutSize();
  const [pendingIds, setPendingIds] = useState(drawingIds);
  const isReady = size !== null && pendingIds.length === 0;

  useEffect(() => {
    if (isReady && cardRef.current) onReady(cardRef.current);
  }, [isReady, onReady]);

  function handleDisplay(drawingId: string): void {
    setPendingIds((ids) => ids.filter((id) => id !== drawingId));
  }

  return (
    <View aria-hidden style={styles.offscreen}>
      <ImageObserverContext value={{ onDisplay: handleDisplay, onError }}>
        <CardFrame ref={cardRef} onLayout={handleLayout}>
          {content}
        </CardFrame>
      </ImageObserverContext>
    </View>
  );
}

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', top: 0, left: -2 * CARD_SIZE.width },
});
