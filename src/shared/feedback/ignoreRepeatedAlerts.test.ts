import { createNodeSystem } from '@dev/stand-ins/system/nodeSystem';

import { ignoreRepeatedAlerts } from './ignoreRepeatedAlerts';

const DELETE = { title: 'Delete?', message: '' };
const MERGE = { title: 'Merge?', message: '' };

let nodeSystem;
let system;

beforeEach(() => {
  nodeSystem = createNodeSystem();
  system = ignoreRepeatedAlerts(nodeSystem);
});

test('a confirmation that is already open resolves to false', async () => {
  expect(await Promise.all([DELETE, DELETE].map(system.requestConfirmation))).toEqual([
    true,
    false,
  ]);
});

test('an alert that is already open is not shown again', async () => {
  await Promise.all([system.showAlert('Failed', ''), system.showAlert('Failed', '')]);

  expect(nodeSystem.alerts).toHaveLength(1);
});

test('a different confirmation is shown while one is open', async () => {
  expect(await Promise.all([DELETE, MERGE].map(system.requestConfirmation))).toEqual([true, true]);
});

test('a confirmation is shown again after its answer', async () => {
  await system.requestConfirmation(DELETE);

  expect(await system.requestConfirmation(DELETE)).toBe(true);
});
