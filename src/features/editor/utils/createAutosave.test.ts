import { createAutosave, getLatestText } from './createAutosave';

function createAutosaveFixture() {
  const saveText = jest.fn(async (_text: string) => 100);
  const onError = jest.fn();
  return { ...createAutosave({ saveText, onError }), saveText, onError };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('createAutosave', () => {
  test('saves only the last text after a pause in typing', async () => {
    const { setText, saveText } = createAutosaveFixture();

    setText('Sp');
    await jest.advanceTimersByTimeAsync(500);
    setText('Spotty');
    await jest.advanceTimersByTimeAsync(600);

    expect(saveText.mock.calls).toEqual([['Spotty']]);
  });

  test('writes nothing when nothing was typed', async () => {
    const { saveDraft, saveText } = createAutosaveFixture();

    await saveDraft();

    expect(saveText).not.toHaveBeenCalled();
  });

  test('does not write saved text again, which would overwrite a synced edit', async () => {
    const { setText, saveDraft, saveText } = createAutosaveFixture();
    setText('Spotty');
    await saveDraft();

    await saveDraft();
    await jest.runAllTimersAsync();

    expect(saveText).toHaveBeenCalledTimes(1);
  });

  test('keeps text that is typed during a save', async () => {
    const { setText, saveDraft, draftStore } = createAutosaveFixture();
    setText('Sp');

    const firstSave = saveDraft();
    setText('Spotty');
    await firstSave;

    expect(draftStore.getState().draft).toEqual({ text: 'Spotty', updatedAt: Infinity });
  });

  test('offers a retry that saves the text of a failed save', async () => {
    const { setText, saveDraft, saveText, onError } = createAutosaveFixture();
    saveText.mockRejectedValueOnce(new Error('disk full'));
    setText('Spotty');
    await saveDraft();

    const [{ retrySave }] = onError.mock.lastCall;
    await retrySave();

    expect(saveText.mock.calls).toEqual([['Spotty'], ['Spotty']]);
  });
});

describe('getLatestText', () => {
  const stored = { text: 'stored', updatedAt: 100 };

  test('prefers unsaved text to any stored text', () => {
    expect(getLatestText(stored, { text: 'typed', updatedAt: Infinity })).toBe('typed');
  });

  test('prefers saved text while the query still has the previous text', () => {
    expect(getLatestText(stored, { text: 'typed', updatedAt: 101 })).toBe('typed');
  });

  test('prefers text that was synced after the save', () => {
    expect(getLatestText(stored, { text: 'typed', updatedAt: 99 })).toBe('stored');
  });
});
