import { getRecordKey, toSyncRecord } from '@/features/records';
import { listAllDrawings, Simulation, type Write } from '@dev/testing/sync-simulation/Simulation';
import { stepsArbitrary } from '@dev/testing/sync-simulation/steps';
import { isEqual } from 'es-toolkit/predicate';
import fc from 'fast-check';

import { getDrawing } from '@/features/drawings';
import { FULL_FRAME_CORNERS } from '@/features/scanner';
import { RECORD_TABLES } from '@/lib/database/records';
import { voiceNotes } from '@/lib/database/schema/records';

import { readSyncStatus } from '../services/syncStatus';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 40);
const TIMEOUT_PER_SEED_MS = 10_000;

const EDITED_FIELDS = ['title', 'note', 'favorite', 'position', 'corners', 'rotation', 'deleted'];

test(
  'three devices converge, keep their files and lose no edit under random edits and faults',
  async () => {
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const simulation = new Simulation();
      try {
        await simulation.start();
        for (const step of steps) await simulation.runStep(step);
        await simulation.syncUntilConverged();
        await expectInvariants(simulation);
      } finally {
        simulation.close();
      }
    });

    for (let seed = FIRST_SEED; seed < FIRST_SEED + SEED_COUNT; seed++) {
      await fc.assert(property, { seed, numRuns: 1, unbiased: true });
    }
  },
  Math.max(SEED_COUNT, 40) * TIMEOUT_PER_SEED_MS,
);

async function expectInvariants(simulation: Simulation) {
  await expectConvergence(simulation);

  const [device] = simulation.devices;
  const allDrawings = await listAllDrawings(device);
  const allNotes = await device.database.read(({ db }) => db.select().from(voiceNotes));
  const writtenIds = simulation.writes.map(({ after }) => after.id);
  expect(new Set(allDrawings.map(({ id }) => id))).toEqual(new Set(writtenIds));

  await expectStatus(simulation, allDrawings, allNotes);

  for (const drawing of allDrawings) {
    const writes = simulation.writes.filter(({ after }) => after.id === drawing.id);
    const notes = allNotes.filter((note) => note.drawingId === drawing.id && !note.deleted);

    if (writes.every(({ after }) => after.purgedAt === null)) {
      expectLatestEdits(drawing, writes);
      await expectVoiceNotes(simulation, drawing, notes, writes);
    } else {
      expectUndeleteToSurvivePurge(drawing, writes);
    }

    if (drawing.purgedAt === null) await expectCurrentImages(simulation, drawing);
    else await expectNoFiles(simulation, [drawing.originalPath, ...notes.map(({ path }) => path)]);
  }
}

async function expectConvergence({ devices, zone }: Simulation) {
  const serverRecords = Object.fromEntries(
    zone.listRecordKeys().map((key) => [key, JSON.parse(zone.findRecord(key).payload)]),
  );
  for (const { database } of devices) {
    const localRecords = {};
    for (const [tableName, table] of Object.entries(RECORD_TABLES)) {
      for (const row of await database.read(({ db }) => db.select().from(table))) {
        localRecords[getRecordKey(tableName, row.id)] = toSyncRecord(tableName, row);
      }
    }
    expect(localRecords).toEqual(serverRecords);
  }
}

/** A restore that reverts a purge can leave a voice note whose audio no device has. */
async function expectStatus({ devices, zone }: Simulation, allDrawings, allNotes) {
  const unpurgedIds = allDrawings.filter(({ purgedAt }) => purgedAt === null).map(({ id }) => id);
  const hasAllAudio = allNotes
    .filter(({ deleted, drawingId }) => !deleted && unpurgedIds.includes(drawingId))
    .every(({ path }) => zone.listFilePaths().includes(path));

  for (const { database } of devices) {
    const { kind } = await database.read(readSyncStatus);
    expect(kind).toBe(hasAllAudio ? 'upToDate' : 'awaitingFiles');
  }
}

/** Returns several writes if devices wrote `field` with the same timestamp. */
function findLatestWrites(writes: Write[], field: string) {
  const latestTimestamp = Math.max(...writes.map(({ after }) => after.fieldUpdatedAt[field]));
  return writes.filter(
    ({ before, after }) =>
      after.fieldUpdatedAt[field] === latestTimestamp &&
      before?.fieldUpdatedAt[field] !== latestTimestamp,
  );
}

function expectLatestEdits(drawing, writes: Write[]) {
  expect(drawing.purgedAt).toBeNull();
  for (const field of EDITED_FIELDS) {
    const latestValues = findLatestWrites(writes, field).map(({ after }) => after[field]);
    expect(latestValues).toContainEqual(drawing[field]);
  }
}

/** A restore made with the original at hand keeps the drawing, and its text or newer text. */
function expectUndeleteToSurvivePurge(drawing, writes: Write[]) {
  const latestWrites = findLatestWrites(writes, 'deleted');
  if (!latestWrites.every(({ after, hadOriginal }) => !after.deleted && hadOriginal)) return;

  expect(drawing).toMatchObject({ deleted: false, purgedAt: null });
  const unpurgedStates = writes.map(({ after }) => after).filter(({ purgedAt }) => !purgedAt);
  for (const field of ['title', 'note']) {
    const timestamps = latestWrites.map(({ after }) => after.fieldUpdatedAt[field]);
    const acceptedValues = unpurgedStates
      .filter(({ fieldUpdatedAt }) => fieldUpdatedAt[field] >= Math.min(...timestamps))
      .map((state) => state[field]);
    expect(acceptedValues).toContain(drawing[field]);
  }
}

/** Every recording remains, unless a user deleted or replaced that recording. */
async function expectVoiceNotes(simulation: Simulation, drawing, notes, writes: Write[]) {
  const expectedIds = new Set();
  for (const { before, after, hadVoiceNote } of writes) {
    if (!before || before.voiceNoteId === after.voiceNoteId) continue;
    if (hadVoiceNote) expectedIds.delete(before.voiceNoteId);
    if (after.voiceNoteId) expectedIds.add(after.voiceNoteId);
  }

  expect(new Set(notes.map(({ id }) => id))).toEqual(expectedIds);
  expect(notes.length === 0 ? [null] : [...expectedIds]).toContain(drawing.voiceNoteId);
  for (const { path } of notes) await expectFileEverywhere(simulation, path);
}

async function expectCurrentImages(
  simulation: Simulation,
  { id, originalPath, corners, rotation },
) {
  const original = await expectFileEverywhere(simulation, originalPath);
  const crop = isEqual(corners, FULL_FRAME_CORNERS) ? original : JSON.stringify(corners);
  const expectedPage = rotation === 0 ? crop : `${crop} rotated ${rotation}`;

  for (const device of simulation.devices) {
    const drawing = await device.database.read((context) => getDrawing(context, id));
    expect(await readText(device, drawing.imagePath)).toBe(expectedPage);
    expect(await readText(device, drawing.thumbPath)).toBe(expectedPage);
  }
}

/** Returns the file's text. */
async function expectFileEverywhere({ devices, zone }: Simulation, path: string) {
  expect(zone.listFilePaths()).toContain(path);
  const text = Buffer.from((await zone.readFile(path)).value).toString();
  for (const device of devices) expect(await readText(device, path)).toBe(text);
  return text;
}

async function expectNoFiles({ devices, zone }: Simulation, paths: string[]) {
  for (const path of paths) {
    expect(zone.listFilePaths()).not.toContain(path);
    for (const { files } of devices) {
      expect(await files.getFileSize(files.getDocumentUri(path))).toBeNull();
    }
  }
}

async function readText({ files }, path: string) {
  return Buffer.from(await files.readBytes(files.getDocumentUri(path))).toString();
}
