import fc from 'fast-check';

export const DEVICE_COUNT = 3;

const EDIT_KINDS = [
  'addDrawing',
  'editTitle',
  'editNote',
  'editDate',
  'toggleFavorite',
  'move',
  'recrop',
  'rotate',
  'delete',
  'undelete',
  'deleteAndUndelete',
  'purge',
  'deleteAndPurge',
  'recordVoiceNote',
  'deleteVoiceNote',
  'revertToVersion',
] as const;

export type EditKind = (typeof EDIT_KINDS)[number];

const deviceIndex = fc.nat(DEVICE_COUNT - 1);

const editStep = fc.record({
  type: fc.constant('edit'),
  deviceIndex,
  kind: fc.constantFrom(...EDIT_KINDS),
  /** Selects among the device's applicable drawings. The small range makes edits collide. */
  drawingIndex: fc.nat(3),
});

const syncStep = fc.record({ type: fc.constant('sync'), deviceIndex });

const backupStep = fc.record({ type: fc.constant('createBackup'), deviceIndex });

const restoreBackupStep = fc.record({
  type: fc.constant('restoreBackup'),
  deviceIndex,
  /** Selects among the backups that any device has made so far. */
  backupIndex: fc.nat(3),
  revertsPurges: fc.boolean(),
});

const environmentStep = fc.oneof(
  fc.record({ type: fc.constant('setOnline'), deviceIndex, isOnline: fc.boolean() }),
  fc.record({
    type: fc.constant('moveClock'),
    deviceIndex,
    /** The app is opened after each offset. The last list is a month of ordinary use. */
    offsetDays: fc.constantFrom<number[]>([-365], [-1], [0.001], [31], [365], [7, 7, 7, 7, 1, 1]),
  }),
  fc.record({ type: fc.constant('setPremium'), deviceIndex, isPremium: fc.boolean() }),
  fc.record({ type: fc.constant('expireTokens'), deviceIndex }),
);

/** A sync in which `disruption` occurs just before the request with `requestIndex`. */
const disruptedSyncStep = fc.record({
  type: fc.constant('disruptedSync'),
  deviceIndex,
  requestIndex: fc.nat(3),
  disruption: fc.oneof(
    fc.record({
      type: fc.constant('serviceFault'),
      condition: fc.constantFrom('lostResponses', 'recordFailures', 'quotaExceeded', 'throttled'),
    }),
    fc.record({ type: fc.constant('crash'), statementCount: fc.nat(12) }),
    editStep,
    syncStep,
    restoreBackupStep,
  ),
});

export const stepsArbitrary = fc.array(
  fc.oneof(
    { arbitrary: editStep, weight: 8 },
    { arbitrary: syncStep, weight: 3 },
    { arbitrary: disruptedSyncStep, weight: 3 },
    { arbitrary: environmentStep, weight: 3 },
    { arbitrary: backupStep, weight: 1 },
    { arbitrary: restoreBackupStep, weight: 1 },
  ),
  { maxLength: 30, size: 'max' },
);

export type Step = typeof stepsArbitrary extends fc.Arbitrary<(infer Value)[]> ? Value : never;
