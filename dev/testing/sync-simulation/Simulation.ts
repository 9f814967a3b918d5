import { FakeZone } from '@dev/stand-ins/sync-store/FakeZone';
import { addTestArtist, addTestDrawing } from '@dev/testing/fixtures';
import { syncDevices } from '@dev/testing/syncFixtures';

import { editDrawings, purgeExpiredContent } from '@/features/drawings';
import { runSync } from '@/features/sync/engine/runSync';
import { findRecord } from '@/lib/database/records';
import { type Drawing, drawings } from '@/lib/database/schema/records';
import { hasDocumentFile } from '@/lib/files/documentFiles';
import type { Services } from '@/lib/services/types';

import { applyEdit, isEditApplicable } from './applyEdit';
import { createSimulatedDevice, type SimulatedDevice } from './SimulatedDevice';
import { DEVICE_COUNT, type Step } from './steps';

const PAGE_SIZE = 4;
const MAX_CONVERGENCE_SYNC_COUNT = 20;

/** A drawing as a user's action left it on one device. */
export interface Write {
  before: Drawing | undefined;
  after: Drawing;
  hadOriginal: boolean;
  /** Whether the record of `before.voiceNoteId` had arrived on the device. */
  hadVoiceNote: boolean;
}

export function listAllDrawings({ database }: Services): Promise<Drawing[]> {
  return database.read(({ db }) => db.select().from(drawings).orderBy(drawings.id));
}

async function hasVoiceNote({ database }: Services, id?: string | null): Promise<boolean> {
  if (!id) return false;
  return (await database.read((context) => findRecord(context, 'voiceNotes', id))) !== null;
}

/** Several devices on one iCloud account, with a log of what their users did. */
export class Simulation {
  readonly zone = new FakeZone({ pageSize: PAGE_SIZE });
  readonly devices: SimulatedDevice[] = [];
  readonly writes: Write[] = [];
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
      await editDrawings(firstDevice, [id], { title: 'title', note: 'note' });
    });
    await syncDevices(...this.devices);
  }

  async runStep(step: Step): Promise<unknown> {
    const device = this.devices[step.deviceIndex];
    switch (step.type) {
      case 'edit':
        return this.logWrites(device, async (allDrawings) => {
          const candidates = allDrawings.filter((drawing) => isEditApplicable(step.kind, drawing));
          const drawing = candidates[step.drawingIndex % candidates.length];
          if (drawing) await applyEdit(device, step.kind, drawing, ++this.editCount);
        });
      case 'sync':
        return this.syncDevice(device);
      case 'disruptedSync':
        return this.runDisruptedSync(device, step);
      case 'setOnline':
        return device.connectivity.setOnline(step.isOnline);
      case 'skewClock':
        device.clock.now += step.offsetMs;
        return this.logWrites(device, () => purgeExpiredContent(device));
      case 'expireTokens':
        return this.zone.expireTokens();
    }
  }

  /** Syncs the devices in turn, without faults, until each has synced since the last upload. */
  async syncUntilConverged(): Promise<void> {
    let idleSyncCount = 0;
    for (let syncIndex = 0; idleSyncCount < DEVICE_COUNT; syncIndex++) {
      if (syncIndex === MAX_CONVERGENCE_SYNC_COUNT) {
        throw new Error(`devices still send changes after ${syncIndex} syncs`);
      }
      const device = this.devices[syncIndex % DEVICE_COUNT];
      const previousChangeCount = this.zone.getChangeCount();
      device.connectivity.setOnline(true);
      await syncDevices(device);
      idleSyncCount = this.zone.getChangeCount() === previousChangeCount ? idleSyncCount + 1 : 1;
    }
  }

  close(): void {
    this.devices.forEach((device) => device.close());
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
      } else if (disruption.type === 'edit' || disruption.deviceIndex !== deviceIndex) {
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
      if (before?.updatedAt === after.updatedAt) continue;
      this.writes.push({
        before,
        after,
        hadOriginal: await hasDocumentFile(device.files, after.originalPath),
        hadVoiceNote: await hasVoiceNote(device, before?.voiceNoteId),
      });
    }
  }
}
