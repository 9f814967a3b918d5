import { debounce } from 'es-toolkit/function';
import { attemptAsync } from 'es-toolkit/util';
import { createStore, type StoreApi } from 'zustand/vanilla';

const SAVE_DELAY_MS = 600;

/** A text and its `fieldUpdatedAt` timestamp. */
interface TextVersion {
  text: string;
  /** Infinity for typed text that is not saved yet, which is newer than any stored text. */
  updatedAt: number;
}

interface SaveFailure {
  error: unknown;
  /** True after `closeAutosave`, when no field shows the unsaved text. */
  isClosed: boolean;
  retrySave: () => Promise<void>;
}

interface AutosaveOptions {
  /** Resolves to the timestamp of the saved text. */
  saveText: (text: string) => Promise<number>;
  onError: (failure: SaveFailure) => void;
}

export interface Autosave {
  /** The last typed text, or null before the first keystroke. */
  draftStore: StoreApi<{ draft: TextVersion | null }>;
  setText: (text: string) => void;
  /** Saves without waiting for a pause in typing. Writes nothing if there is no unsaved text. */
  saveDraft: () => Promise<void>;
  /** Saves the draft of a field that has unmounted or now shows another drawing. */
  closeAutosave: () => Promise<void>;
}

export function createAutosave({ saveText, onError }: AutosaveOptions): Autosave {
  const draftStore = createStore<{ draft: TextVersion | null }>(() => ({ draft: null }));
  const scheduleSave = debounce(saveDraft, SAVE_DELAY_MS);
  let isDirty = false;
  let isClosed = false;

  function setText(text: string): void {
    isDirty = true;
    isClosed = false;
    draftStore.setState({ draft: { text, updatedAt: Infinity } });
    scheduleSave();
  }

  async function saveDraft(): Promise<void> {
    const { draft } = draftStore.getState();
    if (!draft || !isDirty) return;

    isDirty = false;
    scheduleSave.cancel();
    const [error, updatedAt] = await attemptAsync(() => saveText(draft.text));
    // Text typed during the save has its own save.
    if (draftStore.getState().draft !== draft) return;

    if (updatedAt === null) {
      isDirty = true;
      onError({ error, isClosed, retrySave: saveDraft });
    } else {
      draftStore.setState({ draft: { text: draft.text, updatedAt } });
    }
  }

  function closeAutosave(): Promise<void> {
    isClosed = true;
    return saveDraft();
  }

  return { draftStore, setText, saveDraft, closeAutosave };
}

/** Returns the text that a field shows. The query for `stored` can lag behind a saved `draft`. */
export function getLatestText(stored: TextVersion, draft: TextVersion | null): string {
  return draft && draft.updatedAt > stored.updatedAt ? draft.text : stored.text;
}
