import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';

import { Chip } from '@/shared/components/Chip';
import { lookTogetherStrings } from '@/shared/strings/sketchbook';

import { openLookTogether, type Session } from '../services/session';

export function LookTogetherChip(session: Session): ReactElement | null {
  if (session.drawingIds.length === 0) return null;

  return (
    <Chip
      icon={BookOpen}
      label={lookTogetherStrings.title}
      onPress={() => openLookTogether(session)}
    />
  );
}
