import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import { FakeZone } from '@dev/stand-ins/sync-store/FakeZone';
import { addTestArtist, addTestDrawing } from '@dev/testing/fixtures';
import { syncDevices } from '@dev/testing/syncFixtures';
import { daysInWeek, millisecondsInDay } from 'date-fns/constants';
import { clamp } from 'es-toolkit/math';

import { editDrawings, purgeExpiredContent } from '@/features/drawings';
import { readAccess } from '@/features/premium';
import { runSync } from '@/features/sync/engine/runSync';
import type { Drawing } from '@/lib/database/schema/records';

import { createTestBackup, restoreTestBackup, type TestBackup } from '../backupFixtures';
import { listAllDrawings } from '../queries';
import { applyEdit, isEditApplicable, isErasedByEdit } from './applyEdit';
import { createSimulatedDevice, type SimulatedDevice } from './SimulatedDevice';
import { DEVICE_COUNT, type Step } from './steps';

const PAGE_SIZE = 4;
const MAX_CONVERGENCE_SYNC_COUNT = 20;

/** A drawing as a user's action left it on one device. */
export interface Write {
  before: Drawing | undefined;
  after: Drawing;
}

/** Several devices on one iCloud account, with a log of what their users did. */
export class Simulation {
  readonly zone = new FakeZone({ pageSize: PAGE_SIZE });
  readonly devices: SimulatedDevice[] = [];
  readonly writes: Write[] = [];
  private readonly backups: TestBackup[] = [];
  private idCount = 0;
  private editCount = 0;

  /** Gives every device one artist and one drawing that has text. */
  async start(): Promise<void> {
    while (this.devices.length < DEVICE_COUNT) {
      this.devices.push(await createSimulatedDevice(this.zone, () => `id-${++this.idCount}`));
    }
    const [firstDevice] = this.devices;
    await this.logWrites(firstDevice, async () => {
      const artist = await addTestArtist(firstDevice);
      const { id } = await addTestDrawing(firstDevice, artist.id, Buffer.from('original'));
      await editDrawings(firstDevice, [id], { title: 'title', note: 'note 0.' });
    });
    await this.syncUntilConverged();
  }

  /** Rejects if the step costs its device any content. */
  async runStep(step: Step): Promise<void> {
    const device = this.devices[step.deviceIndex];
    if (step.type === 'edit') return this.runEdit(device, step);
    await this.runEvent(device, step);
    await device.contentTracker.assertNoLoss(device);
  }

  /** Syncs the devices in turn, without faults, until each has synced since the last upload. */
  async syncUntilConverged(): Promise<void> {
    for (const device of this.devices) {
      device.connectivity.setOnline(true);
      await setTestPremium(device, true);
    }

    let idleSyncCount = 0;
    for (let syncIndex = 0; idleSyncCount < DEVICE_COUNT; syncIndex++) {
      if (syncIndex === MAX_CONVERGENCE_SYNC_COUNT) {
        throw new Error(`devices still send changes after ${syncIndex} syncs`);
      }
      const device = this.devices[syncIndex % DEVICE_COUNT];
      const previousChangeCount = this.zone.getChangeCount();
      await syncDevices(device);
      await device.contentTracker.assertNoLoss(device);
      idleSyncCount = this.zone.getChangeCount() === previousChangeCount ? idleSyncCount + 1 : 1;
    }
  }

  close(): void {
    this.devices.forEach((device) => device.close());
  }

  private async runEdit(
    device: SimulatedDevice,
    { kind, drawingIndex }: Extract<Step, { type: 'edit' }>,
  ): Promise<void> {
    const { isPremium } = await device.database.read(readAccess);
    await this.logWrites(device, async (allDrawings) => {
      const candidates = allDrawings.filter((drawing) =>
        isEditApplicable(kind, drawing, isPremium),
      );
      const drawing = candidates[drawingIndex % candidates.length];
      if (!drawing) return;

      await applyEdit(device, kind, drawing, ++this.editCount);
      await device.contentTracker.assertNoLoss(
        device,
        (content) => content.drawingId === drawing.id && isErasedByEdit(kind, content),
      );
    });
  }

  private async runEvent(
    device: SimulatedDevice,
    step: Exclude<Step, { type: 'edit' }>,
  ): Promise<unknown> {
    switch (step.type) {
      case 'sync':
        return this.syncDevice(device);
      case 'disruptedSync':
        return this.runDisruptedSync(device, step);
      case 'createBackup':
        return this.backups.push(await createTestBackup(device));
      case 'restoreBackup': {
        const backup = this.backups[step.backupIndex % this.backups.length];
        device.system.confirmationResult = step.revertsPurges;
        return backup && this.logWrites(device, () => restoreTestBackup(device, backup));
      }
      case 'moveClock':
        return this.logWrites(device, () => moveClock(device, step.offsetDays));
      case 'setOnline':
        return device.connectivity.setOnline(step.isOnline);
      case 'setPremium':
        return setTestPremium(device, step.isPremium);
      case 'expireTokens':
        return this.zone.expireTokens();
    }
  }

  private async runDisruptedSync(
    device: SimulatedDevice,
    { deviceIndex, requestIndex, disruption }: Extract<Step, { type: 'disruptedSync' }>,
  ): Promise<void> {
    const { syncStore } = device;
    const { getStatus } = syncStore;
    let requestCount = 0;

    // The engine calls `getStatus` once before each request.
    syncStore.getStatus = async () => {
      if (requestCount++ !== requestIndex) return getStatus();
      if (disruption.type === 'serviceFault') {
        syncStore.condition = disruption.condition;
      } else if (disruption.type === 'crash') {
        device.statementsUntilCrash = disruption.statementCount;
      } else if (disruption.type !== 'sync' || disruption.deviceIndex !== deviceIndex) {
        await device.contentTracker.assertNoLoss(device);
        await this.runStep(disruption);
      }
      return getStatus();
    };

    try {
      await this.syncDevice(device);
    } catch (error) {
      const hasCrashed = device.statementsUntilCrash < 0;
      if (!hasCrashed) throw error;
    }
    syncStore.getStatus = getStatus;
    syncStore.condition = 'normal';
    if (disruption.type === 'crash') device.restart();
  }

  /** No injected fault has the outcome `failed`, so that outcome is a defect. */
  private async syncDevice(device: SimulatedDevice): Promise<void> {
    const { outcome, error } = await runSync(device);
    if (outcome === 'failed') throw error;
  }

  private async logWrites(
    device: SimulatedDevice,
    runAction: (allDrawings: Drawing[]) => Promise<void>,
  ): Promise<void> {
    const previousDrawings = await listAllDrawings(device);
    await runAction(previousDrawings);
    for (const after of await listAllDrawings(device)) {
      const before = previousDrawings.find(({ id }) => id === after.id);
      if (before?.updatedAt !== after.updatedAt) this.writes.push({ before, after });
    }
  }
}

async function moveClock(device: SimulatedDevice, offsetDays: number[]): Promise<void> {
  for (const dayCount of offsetDays) {
    device.clock.now += dayCount * millisecondsInDay;
    device.contentTracker.addElapsedDays(clamp(dayCount, 0, daysInWeek));
    await purgeExpiredContent(device);
  }
}
