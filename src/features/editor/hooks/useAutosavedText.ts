import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { editDrawings, getDrawing } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';
import { getFieldTimestamp } from '@/lib/database/syncedFields';
import { useServices } from '@/lib/services/context';
import { useAppStateChange } from '@/shared/hooks/useAppStateChange';

import { reportSaveFailure } from '../services/reportSaveFailure';
import type { TextField } from '../types';
import { createAutosave, getLatestText } from '../utils/createAutosave';

interface AutosavedText {
  text: string;
  setText: (text: string) => void;
  saveDraft: () => void;
}

/**
 * Saves typed text after a pause, on backgrounding and on unmount. `drawing.id` and `field` must
 * not change while the caller is mounted.
 */
export function useAutosavedText(drawing: Drawing, field: TextField): AutosavedText {
  const services = useServices();
  const [{ draftStore, setText, saveDraft, closeAutosave }] = useState(() =>
    createAutosave({
      async saveText(text) {
        await editDrawings(services, [drawing.id], { [field]: text });
        const saved = await services.database.read((context) => getDrawing(context, drawing.id));
        return getFieldTimestamp(saved, field);
      },
      onError: (failure) => void reportSaveFailure(services, field, failure),
    }),
  );
  const draft = useStore(draftStore, (state) => state.draft);

  useAppStateChange(saveDraft);
  useEffect(() => () => void closeAutosave(), [closeAutosave]);

  const stored = { text: drawing[field], updatedAt: getFieldTimestamp(drawing, field) };
  return { text: getLatestText(stored, draft), setText, saveDraft };
}
