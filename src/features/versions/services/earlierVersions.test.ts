import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import { createTestBackup, restoreTestBackup } from '@dev/testing/backupFixtures';
import { advanceDays } from '@dev/testing/fixtures';
import {
  listVersions,
  listVersionTexts,
  readDocumentText,
  readDrawing,
} from '@dev/testing/queries';
import { createSyncedPair, interceptNextPush, syncDevices } from '@dev/testing/syncFixtures';
import { saveTestRecording } from '@dev/testing/voiceNoteFixtures';

import { editDrawings } from '@/features/drawings';
import { deleteVoiceNote } from '@/features/voice-notes/services/voiceNoteMutations';

import { purgeVersion, revertToVersion } from './earlierVersions';

let phone;
let tablet;
let id;

beforeEach(async () => {
  const pair = await createSyncedPair();
  [phone, tablet, id] = [pair.phone, pair.tablet, pair.drawing.id];
  // The tablet's edits are the later ones.
  tablet.clock.now += 1000;
});

function writeStory(device, note) {
  return editDrawings(device, [id], { note });
}

async function readPageAudio(device) {
  const { voiceNoteId } = await readDrawing(device, id);
  return readDocumentText(device, `voice-notes/${voiceNoteId}.m4a`);
}

async function getFirstVersion(device) {
  return (await listVersions(device, id))[0];
}

describe('a story that lost a sync conflict', () => {
  beforeEach(async () => {
    await writeStory(phone, 'He only eats flowers.');
    await writeStory(tablet, 'x');
    await syncDevices(phone, tablet, phone);
  });

  test('is offered on both devices', async () => {
    expect(await listVersionTexts(phone, id)).toEqual(['He only eats flowers.']);
    expect(await listVersionTexts(tablet, id)).toEqual(['He only eats flowers.']);
  });

  test('returns to the page on both devices', async () => {
    await revertToVersion(phone, await getFirstVersion(phone));
    await syncDevices(phone, tablet);

    expect((await readDrawing(tablet, id)).note).toBe('He only eats flowers.');
  });

  test('is exchanged with the story on the page', async () => {
    await revertToVersion(phone, await getFirstVersion(phone));

    expect(await listVersionTexts(phone, id)).toEqual(['x']);
  });

  test('can be deleted for good', async () => {
    await purgeVersion(phone, await getFirstVersion(phone));

    expect(await listVersionTexts(phone, id)).toEqual([]);
  });

  test('expires after 30 days', async () => {
    await advanceDays(phone, 30);

    expect(await listVersionTexts(phone, id)).toEqual([]);
  });
});

describe('there is no earlier story', () => {
  test('when another device only added to it', async () => {
    await writeStory(phone, 'He eats');
    await syncDevices(phone, tablet);
    await writeStory(tablet, 'He eats flowers.');

    await syncDevices(tablet, phone);

    expect(await listVersionTexts(phone, id)).toEqual([]);
  });

  test('when this device rewrote it while another changed a different field', async () => {
    await writeStory(phone, 'A cat');
    await syncDevices(phone, tablet);
    await writeStory(phone, 'A dog');
    await editDrawings(tablet, [id], { favorite: true });

    await syncDevices(tablet, phone);

    expect(await listVersionTexts(phone, id)).toEqual([]);
  });

  test('when this device corrected it during a push', async () => {
    await writeStory(phone, 'A dgo');
    interceptNextPush(phone, () => writeStory(phone, 'A dog'));

    await syncDevices(phone);

    expect(await listVersionTexts(phone, id)).toEqual([]);
  });
});

describe('a recording', () => {
  beforeEach(async () => {
    await saveTestRecording(phone, id, 'first');
    await syncDevices(phone, tablet);
  });

  test('that was replaced is offered on both devices', async () => {
    await saveTestRecording(tablet, id, 'second');

    await syncDevices(tablet, phone);

    expect(await listVersionTexts(phone, id)).toEqual(['first']);
    expect(await listVersionTexts(tablet, id)).toEqual(['first']);
  });

  test('that was deleted returns without Premium', async () => {
    await deleteVoiceNote(phone, id);
    await setTestPremium(phone, false);

    await revertToVersion(phone, await getFirstVersion(phone));

    expect(await readPageAudio(phone)).toBe('first');
  });

  test('returns to a device that had deleted it for good', async () => {
    await deleteVoiceNote(tablet, id);
    await purgeVersion(tablet, await getFirstVersion(tablet));
    await syncDevices(tablet, phone);

    await revertToVersion(phone, await getFirstVersion(phone));
    await syncDevices(phone, tablet);

    expect(await readPageAudio(tablet)).toBe('first');
  });

  test('is exchanged with the recording on the page', async () => {
    await saveTestRecording(phone, id, 'second');

    await revertToVersion(phone, await getFirstVersion(phone));

    expect(await listVersionTexts(phone, id)).toEqual(['second']);
  });

  test('that was deleted loses its file after 30 days', async () => {
    await deleteVoiceNote(phone, id);

    await advanceDays(phone, 30);

    expect(await phone.files.listFiles(phone.files.getDocumentUri('voice-notes'))).toEqual([]);
  });
});

describe('with recordings made on both devices at once', () => {
  beforeEach(async () => {
    await saveTestRecording(phone, id, 'earlier');
    await saveTestRecording(tablet, id, 'later');
    await syncDevices(phone, tablet, phone);
  });

  test('the page plays the later one', async () => {
    expect(await readPageAudio(phone)).toBe('later');
  });

  test('the other one is offered without a time limit', async () => {
    await advanceDays(tablet, 31);

    expect(await listVersionTexts(tablet, id)).toEqual(['earlier']);
  });
});

describe('a restored backup offers', () => {
  test('a story that was rewritten since', async () => {
    await writeStory(phone, 'He only eats flowers.');
    const backup = await createTestBackup(phone);
    await writeStory(phone, 'x');

    await restoreTestBackup(phone, backup);

    expect(await listVersionTexts(phone, id)).toEqual(['He only eats flowers.']);
  });

  test('a recording that has expired on the device', async () => {
    await saveTestRecording(phone, id, 'first');
    const backup = await createTestBackup(phone);
    await deleteVoiceNote(phone, id);
    await syncDevices(phone);
    await advanceDays(phone, 30);

    await restoreTestBackup(phone, backup);
    await syncDevices(phone);

    expect(await listVersionTexts(phone, id)).toEqual(['first']);
  });
});
