import {
  listAllDrawings,
  listAllVoiceNotes,
  listCacheFiles,
  readDocumentText,
  readDrawing,
} from '@dev/testing/queries';
import { Simulation, type Write } from '@dev/testing/sync-simulation/Simulation';
import { stepsArbitrary } from '@dev/testing/sync-simulation/steps';
import { readServerFields } from '@dev/testing/syncFixtures';
import { compact, difference, partition } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import fc from 'fast-check';

import { isPurged, mergeRecords, toSyncRecord } from '@/features/records';
import { FULL_FRAME_CORNERS } from '@/features/scanner';
import { RECORD_TABLES } from '@/lib/database/records';
import { storyVersions } from '@/lib/database/schema/local';
import { getRecordKey } from '@/lib/database/syncTables';

import { readSyncStatus } from '../services/syncStatus';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 40);
const TIMEOUT_PER_SEED_MS = 10_000;

const EDITED_FIELDS = [
  'title',
  'note',
  'favorite',
  'drawnAt',
  'drawnPrecision',
  'corners',
  'rotation',
  'deleted',
];

test(
  'three devices converge, and none loses content or an edit, under random edits and faults',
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

/** `Simulation` has already checked after each step that its device lost no content. */
async function expectInvariants(simulation: Simulation) {
  await expectConvergence(simulation);

  const [device] = simulation.devices;
  const allDrawings = await listAllDrawings(device);
  const writtenIds = simulation.writes.map(({ after }) => after.id);
  expect(new Set(allDrawings.map(({ id }) => id))).toEqual(new Set(writtenIds));

  for (const drawing of allDrawings) {
    const writes = simulation.writes.filter(({ after }) => after.id === drawing.id);
    const wasPurged = writes.some(({ after }) => after.purgedAt !== null);
    if (wasPurged) expectUndeletionToSurvivePurge(drawing, writes);
    else expectLatestEdits(drawing, writes);
  }

  const cloudDrawings = allDrawings.filter(
    ({ id }) => readServerFields(device, `drawings/${id}`).purgedAt === null,
  );
  await expectFilesEverywhere(simulation, cloudDrawings);
  for (const drawing of cloudDrawings) await expectCurrentImages(simulation, drawing);
  for (const device of simulation.devices) await expectPurgesToBeComplete(device);
}

/** A device can differ from iCloud only by holding the content of a drawing that iCloud has purged. */
async function expectConvergence({ devices, zone }: Simulation) {
  const serverRecords = Object.fromEntries(
    zone.listRecordKeys().map((key) => [key, JSON.parse(zone.findRecord(key).payload)]),
  );
  for (const { database } of devices) {
    const localRecords = {};
    for (const [tableName, table] of Object.entries(RECORD_TABLES)) {
      for (const row of await database.read(({ db }) => db.select().from(table))) {
        const key = getRecordKey(tableName, row.id);
        const [local, remote] = [toSyncRecord(tableName, row), serverRecords[key]];
        expect(local.fields.deleted).toBe(remote.fields.deleted);
        localRecords[key] = isPurged(remote) ? mergeRecords(local, remote) : local;
      }
    }
    expect(localRecords).toEqual(serverRecords);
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

/** The latest undeletion keeps the drawing, with the text that it had or newer text. */
function expectUndeletionToSurvivePurge(drawing, writes: Write[]) {
  const latestWrites = findLatestWrites(writes, 'deleted');
  if (latestWrites.some(({ after }) => after.deleted)) return;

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

/** iCloud has exactly those files of `cloudDrawings` that any device has, and so has every device. */
async function expectFilesEverywhere({ devices, zone }: Simulation, cloudDrawings) {
  const notes = (await listAllVoiceNotes(devices[0])).filter(
    ({ deleted, drawingId }) => !deleted && cloudDrawings.some(({ id }) => id === drawingId),
  );
  const paths = [
    ...cloudDrawings.map((drawing) => drawing.originalPath),
    ...notes.map((note) => note.path),
  ];

  for (const { database, files } of devices) {
    const localPaths = paths.filter((path) =>
      files.listAllFiles().includes(files.getDocumentUri(path)),
    );
    expect(new Set(localPaths)).toEqual(new Set(zone.listFilePaths()));
    // An undeletion can revert the purge of a file that only the purging device had.
    const { kind } = await database.read(readSyncStatus);
    expect(kind).toBe(localPaths.length === paths.length ? 'upToDate' : 'awaitingFiles');
  }
}

async function expectCurrentImages(
  { devices }: Simulation,
  { id, originalPath, corners, rotation },
) {
  const original = await readDocumentText(devices[0], originalPath);
  if (original === null) return;
  const crop = isEqual(corners, FULL_FRAME_CORNERS) ? original : JSON.stringify(corners);
  const expectedPage = rotation === 0 ? crop : `${crop} rotated ${rotation}`;

  for (const device of devices) {
    const { imagePath, thumbPath } = await readDrawing(device, id);
    expect(await readDocumentText(device, imagePath)).toBe(expectedPage);
    expect(await readDocumentText(device, thumbPath)).toBe(expectedPage);
  }
}

/** A drawing that a device has purged is deleted, and neither that device nor iCloud has its content. */
async function expectPurgesToBeComplete(device) {
  const [purgedDrawings, keptDrawings] = partition(
    await listAllDrawings(device),
    ({ purgedAt }) => purgedAt !== null,
  );
  const isKept = ({ drawingId }) => keptDrawings.some(({ id }) => id === drawingId);
  const tombstone = { deleted: true, title: '', note: '' };
  for (const drawing of purgedDrawings) {
    expect(drawing).toMatchObject(tombstone);
    expect(readServerFields(device, `drawings/${drawing.id}`)).toMatchObject(tombstone);
  }

  const stories = await device.database.read(({ db }) => db.select().from(storyVersions));
  expect(stories.filter(isKept)).toEqual(stories);

  const keptUris = compact([
    ...keptDrawings.flatMap((drawing) => [
      drawing.originalPath,
      drawing.imagePath,
      drawing.thumbPath,
    ]),
    ...(await listAllVoiceNotes(device)).filter(isKept).map(({ path }) => path),
  ]).map(device.files.getDocumentUri);
  expect(difference(device.files.listAllFiles(), keptUris)).toEqual(listCacheFiles(device));
}
