import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingImage } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';
import { AppText } from '@/shared/components/AppText';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { captureStrings } from '@/shared/strings/capture';
import { commonStrings } from '@/shared/strings/common';
import { spacing } from '@/shared/theme/tokens';

const IMAGE_BOUNDS = { width: 272, height: 320 };

interface LastShotSheetProps {
  drawing: Drawing;
  onDiscard: () => Promise<void>;
  onClosed: () => void;
}

/** Opens when it mounts. */
export function LastShotSheet({ drawing, onDiscard, onClosed }: LastShotSheetProps): ReactElement {
  const [isOpen, setIsOpen] = useState(true);
  const closeSheet = (): void => setIsOpen(false);
  const discardMutation = useMutation({ mutationFn: onDiscard, onSuccess: closeSheet });

  return (
    <BottomSheet
      isOpen={isOpen}
      title={captureStrings.lastShotTitle}
      onDismiss={closeSheet}
      onClosed={onClosed}
    >
      <View style={styles.preview}>
        <DrawingImage drawing={drawing} resolution="full" bounds={IMAGE_BOUNDS} />
        {drawing.needsReview && (
          <AppText color="textSecondary" isCentered>
            {captureStrings.uncropped}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>
        <Button
          variant="outlined"
          icon={Trash}
          label={commonStrings.discard}
          isBusy={discardMutation.isPending}
          onPress={() => discardMutation.mutate()}
          style={styles.action}
        />
        <Button label={captureStrings.keep} onPress={closeSheet} style={styles.action} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', gap: spacing.md, marginTop: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: spacing.lg },
  action: { flexGrow: 1, minWidth: '45%' },
});
