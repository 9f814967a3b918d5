import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { FavoriteButton } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';
import { AppText } from '@/shared/components/AppText';
import { IconButton } from '@/shared/components/IconButton';
import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { TextButton } from '@/shared/components/TextButton';
import { useAnnouncement } from '@/shared/hooks/accessibility';
import { useKeyboardHeight } from '@/shared/hooks/useKeyboardHeight';
import { commonStrings } from '@/shared/strings/common';
import { pageDetailStrings } from '@/shared/strings/editor';
import { maxFontScales } from '@/shared/theme/tokens';

import type { PageNavigation } from '../types';

interface PageHeaderProps {
  drawing: Drawing;
  pageNavigation: PageNavigation;
}

export function PageHeader({ drawing, pageNavigation }: PageHeaderProps): ReactElement {
  const { pageIndex, pageCount, showPreviousPage, showNextPage } = pageNavigation;
  const isKeyboardVisible = useKeyboardHeight() > 0;
  const counter = pageIndex >= 0 ? commonStrings.formatProgress(pageIndex + 1, pageCount) : null;
  useAnnouncement(counter);

  return (
    <NavigationHeader
      trailing={
        isKeyboardVisible ? (
          <TextButton label={commonStrings.done} onPress={() => Keyboard.dismiss()} />
        ) : (
          <FavoriteButton key={drawing.id} drawing={drawing} />
        )
      }
    >
      <IconButton
        icon={ChevronLeft}
        label={pageDetailStrings.previousPage}
        disabled={!showPreviousPage}
        onPress={showPreviousPage}
      />
      <AppText
        role="heading"
        variant="body"
        weight="semibold"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={maxFontScales.bar}
        style={styles.counter}
      >
        {counter}
      </AppText>
      <IconButton
        icon={ChevronRight}
        label={pageDetailStrings.nextPage}
        disabled={!showNextPage}
        onPress={showNextPage}
      />
    </NavigationHeader>
  );
}

const styles = StyleSheet.create({
  counter: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
