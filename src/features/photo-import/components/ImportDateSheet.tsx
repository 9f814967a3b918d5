import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useArtist } from '@/features/artists';
import { DrawnDateSheet } from '@/features/drawings';
import { photoStrings } from '@/shared/strings/photos';
import { spacing } from '@/shared/theme/tokens';

import { type DateQuestion, dateQuestionStore } from '../services/dateQuestions';
import { PageStrip } from './ImportedPages';

/** Asks when the undated drawings of an import were made. */
export function ImportDateSheet(): ReactElement | null {
  const { question, isOpen } = useStore(dateQuestionStore);
  return question && <QuestionSheet question={question} isOpen={isOpen} />;
}

interface QuestionSheetProps {
  question: DateQuestion;
  isOpen: boolean;
}

function QuestionSheet({ question, isOpen }: QuestionSheetProps): ReactElement | null {
  const { drawings, resolve } = question;
  const [{ artistId, drawnAt }] = drawings;
  const artist = useArtist(artistId);
  if (!artist) return null;

  return (
    <DrawnDateSheet
      isOpen={isOpen}
      artistId={artistId}
      isPlural
      initialDate={{ drawnAt, drawnPrecision: artist.birthday ? 'age' : 'year' }}
      skipLabel={photoStrings.skip}
      onSelect={resolve}
      onClose={() => resolve(null)}
    >
      <View style={styles.strip}>
        <PageStrip drawingIds={drawings.map(({ id }) => id)} />
      </View>
    </DrawnDateSheet>
  );
}

const styles = StyleSheet.create({
  strip: { marginBottom: spacing.sm },
});
