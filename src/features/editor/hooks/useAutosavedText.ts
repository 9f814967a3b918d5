import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { editDrawings, getDrawing } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';
import { getFieldTimestamp } from '@/lib/database/syncedFields';
import { useServices } from '@/lib/services/context';
import type { Services } from '@/lib/services/types';
import {
  confirmSaveRetry,
  offerSaveRetry,
  type SaveFailureText,
} from '@/shared/feedback/saveFailure';
import { useAppStateChange } from '@/shared/hooks/appState';
import { pageDetailStrings } from '@/shared/strings/editor';

import type { TextField } from '../types';
import { type Autosave, createAutosave, getLatestText } from '../utils/createAutosave';

interface AutosavedText {
  text: string;
  setText: (text: string) => void;
  saveDraft: () => void;
}

/**
 * Saves typed text after a pause, on backgrounding, on unmount and when `drawing.id` changes. Each
 * drawing gets its own `Autosave`, so a late save or retry cannot write to another drawing.
 */
export function useAutosavedText(drawing: Drawing, field: TextField): AutosavedText {
  const services = useServices();
  const [autosave, setAutosave] = useState(() => createFieldAutosave(services, drawing.id, field));
  if (autosave.drawingId !== drawing.id) {
    setAutosave(createFieldAutosave(services, drawing.id, field));
  }
  const { draftStore, setText, saveDraft, closeAutosave } = autosave;
  const draft = useStore(draftStore, (state) => state.draft);

  useAppStateChange(saveDraft);
  useEffect(() => () => void closeAutosave(), [closeAutosave]);

  const stored = { text: drawing[field], updatedAt: getFieldTimestamp(drawing, field) };
  return { text: getLatestText(stored, draft), setText, saveDraft };
}

function createFieldAutosave(
  services: Services,
  drawingId: string,
  field: TextField,
): Autosave & { drawingId: string } {
  const failureText: SaveFailureText = {
    title: pageDetailStrings.unsavedTitles[field],
    resolvableMessage: pageDetailStrings.premiumEnded,
  };
  const autosave = createAutosave({
    async saveText(text) {
      await editDrawings(services, [drawingId], { [field]: text });
      const saved = await services.database.read((context) => getDrawing(context, drawingId));
      return getFieldTimestamp(saved, field);
    },
    async onError({ error, isClosed, retrySave }) {
      if (!isClosed) offerSaveRetry(error, failureText, retrySave);
      else if (await confirmSaveRetry(services.system, error, failureText)) await retrySave();
    },
  });
  return { ...autosave, drawingId };
}
