import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import { createTestServices } from '@dev/testing/createTestServices';
import { addTestArtist, addTestDrawing } from '@dev/testing/fixtures';
import { addTestVoiceNote } from '@dev/testing/voiceNoteFixtures';

import { findRecord } from '@/lib/database/records';

import { deleteVoiceNote, saveVoiceNote } from './voiceNoteMutations';

const RECORDING = { uri: 'file:///cache/recording.m4a', durationMs: 8000 };

let services;
let drawing;
let earlierNote;

beforeEach(async () => {
  services = createTestServices();
  await setTestPremium(services, true);
  drawing = await addTestDrawing(services, (await addTestArtist(services)).id);
  earlierNote = await addTestVoiceNote(services, drawing.id, Uint8Array.of(1));
  await services.files.writeBytes(RECORDING.uri, Uint8Array.of(2));
});

function readRecord(table, id) {
  return services.database.read((context) => findRecord(context, table, id));
}

async function readAudioFiles() {
  const uris = await services.files.listFiles(services.files.getDocumentUri('voice-notes'));
  return Promise.all(uris.map(async (uri) => [...(await services.files.readBytes(uri))]));
}

test('links the drawing to the new note', async () => {
  await saveVoiceNote(services, drawing.id, RECORDING);

  const { voiceNoteId } = await readRecord('drawings', drawing.id);
  expect(await readRecord('voiceNotes', voiceNoteId)).toMatchObject({
    drawingId: drawing.id,
    durationMs: 8000,
    deleted: false,
  });
});

test('leaves a tombstone for the replaced note', async () => {
  await saveVoiceNote(services, drawing.id, RECORDING);

  expect(await readRecord('voiceNotes', earlierNote.id)).toMatchObject({ deleted: true });
});

test('keeps the audio file of the replaced note', async () => {
  await saveVoiceNote(services, drawing.id, RECORDING);

  expect(await readAudioFiles()).toEqual([[1], [2]]);
});

test('keeps only the earlier audio file when the commit fails', async () => {
  jest.spyOn(services.database, 'write').mockRejectedValueOnce(new Error('disk I/O error'));

  await expect(saveVoiceNote(services, drawing.id, RECORDING)).rejects.toThrow('disk I/O error');

  expect(await readAudioFiles()).toEqual([[1]]);
});

test('rejects a new note without Premium', async () => {
  await setTestPremium(services, false);

  await expect(saveVoiceNote(services, drawing.id, RECORDING)).rejects.toMatchObject({
    reason: 'voiceNote',
  });
});

test('deletes a note even without Premium', async () => {
  await setTestPremium(services, false);

  await deleteVoiceNote(services, drawing.id);

  expect(await readRecord('drawings', drawing.id)).toMatchObject({ voiceNoteId: null });
});

test('rejects deleting the note of a read-only artist', async () => {
  const otherDrawing = await addTestDrawing(services, (await addTestArtist(services, 'Leo')).id);
  await addTestVoiceNote(services, otherDrawing.id);
  await setTestPremium(services, false);

  await expect(deleteVoiceNote(services, otherDrawing.id)).rejects.toMatchObject({
    reason: 'readOnlyArtist',
  });
});
