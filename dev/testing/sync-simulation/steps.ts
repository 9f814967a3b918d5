import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import fc from 'fast-check';

export const DEVICE_COUNT = 3;

const EDIT_KINDS = [
  'addDrawing',
  'editTitle',
  'editNote',
  'toggleFavorite',
  'move',
  'recrop',
  'rotate',
  'delete',
  'restore',
  'deleteAndUndelete',
  'purge',
  'deleteAndPurge',
  'recordVoiceNote',
  'deleteVoiceNote',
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

const environmentStep = fc.oneof(
  fc.record({ type: fc.constant('setOnline'), deviceIndex, isOnline: fc.boolean() }),
  fc.record({
    type: fc.constant('skewClock'),
    deviceIndex,
    offsetMs: fc.constantFrom(-millisecondsInDay, millisecondsInMinute, 45 * millisecondsInDay),
  }),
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
  ),
});

export const stepsArbitrary = fc.array(
  fc.oneof(
    { arbitrary: editStep, weight: 6 },
    { arbitrary: syncStep, weight: 2 },
    { arbitrary: disruptedSyncStep, weight: 3 },
    { arbitrary: environmentStep, weight: 2 },
  ),
  { maxLength: 30, size: 'max' },
);

export type Step = typeof stepsArbitrary extends fc.Arbitrary<(infer Value)[]> ? Value : never;
