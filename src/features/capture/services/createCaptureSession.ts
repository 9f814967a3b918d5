import { createStore, type StoreApi } from 'zustand/vanilla';

import { deleteDrawings, type DrawnDate, saveDrawing } from '@/features/drawings';
import { deleteUnusedFiles } from '@/lib/files/deleteUnusedFiles';
import type { CameraFeed } from '@/lib/services/camera';
import type { Services } from '@/lib/services/types';
import { captureStrings } from '@/shared/strings/capture';

import type { FailedShot, SavedShot, Shot, ShotPhoto, ShotState } from '../types';
import { getPhotoRotation } from '../utils/previewGeometry';

interface ShotRequest {
  feed: CameraFeed;
  fingerprint: Shot['fingerprint'];
  /** Defaults to the saved date. */
  drawnDate?: DrawnDate;
}

/** The shots of one mount of the Capture screen. Saves continue after the screen has closed. */
export interface CaptureSession {
  store: StoreApi<{ shots: Shot[] }>;
  /** Takes and saves a photo, unless another shot is exposing. An error gives a `failed` shot. */
  takeShot(request: ShotRequest): Promise<void>;
  /** Saves the photo of every failed shot again. */
  retryFailedShots(): Promise<void>;
  /** Removes `shot` and its photo, so that its sheet can be captured again. */
  removeFailedShot(shot: FailedShot): Promise<void>;
  /** Moves the drawing of `shot` to Recently deleted. */
  discardShot(shot: SavedShot): Promise<void>;
  /** Resolves to the shots once none of them is exposing or saving. */
  waitForShots(): Promise<Shot[]>;
  /** Waits for the pending shots, then shows an alert if any shot remains failed. */
  closeSession(): Promise<void>;
}

export function createCaptureSession(services: Services, artistId: string): CaptureSession {
  const { camera, files, system } = services;
  const store = createStore<{ shots: Shot[] }>(() => ({ shots: [] }));

  function updateShot({ id, fingerprint }: Shot, state: ShotState): void {
    store.setState(({ shots }) => ({
      shots: shots.map((shot) => (shot.id === id ? { id, fingerprint, ...state } : shot)),
    }));
  }

  function failShot(shot: Shot, error: unknown, photo: ShotPhoto | null): void {
    system.playHaptic('error');
    updateShot(shot, { status: 'failed', error, photo });
  }

  async function takeShot({ feed, fingerprint, drawnDate }: ShotRequest): Promise<void> {
    const { shots } = store.getState();
    if (shots.some(({ status }) => status === 'exposing')) return;

    const shot: Shot = { id: services.createId(), fingerprint, status: 'exposing' };
    store.setState({ shots: [...shots, shot] });
    try {
      const previewRotation = await camera.getPreviewRotation();
      const { uri, exifRotation } = await feed.takePhoto();
      // The user moves the paper after this haptic, so it must follow the exposure.
      system.playHaptic('mediumImpact');
      const rotation = getPhotoRotation(previewRotation, exifRotation);
      await saveShot(shot, { sourceUri: uri, rotation, drawnDate });
    } catch (error) {
      failShot(shot, error, null);
    }
  }

  async function saveShot(shot: Shot, photo: ShotPhoto): Promise<void> {
    updateShot(shot, { status: 'saving' });
    try {
      const drawing = await saveDrawing(services, { ...photo, artistId });
      await deleteUnusedFiles(files, [photo.sourceUri]);
      updateShot(shot, { status: 'saved', drawing });
    } catch (error) {
      failShot(shot, error, photo);
    }
  }

  async function retryFailedShots(): Promise<void> {
    const failedShots = store.getState().shots.filter((shot) => shot.status === 'failed');
    await Promise.all(failedShots.map((shot) => shot.photo && saveShot(shot, shot.photo)));
  }

  async function removeFailedShot({ id, photo }: FailedShot): Promise<void> {
    store.setState(({ shots }) => ({ shots: shots.filter((shot) => shot.id !== id) }));
    if (photo) await deleteUnusedFiles(files, [photo.sourceUri]);
  }

  async function discardShot(shot: SavedShot): Promise<void> {
    await deleteDrawings(services, [shot.drawing.id]);
    updateShot(shot, { status: 'discarded' });
  }

  function waitForShots(): Promise<Shot[]> {
    return new Promise((resolve) => {
      const unsubscribe = store.subscribe(resolveIfSettled);
      resolveIfSettled();

      function resolveIfSettled(): void {
        const { shots } = store.getState();
        if (shots.some(isPendingShot)) return;
        unsubscribe();
        resolve(shots);
      }
    });
  }

  async function closeSession(): Promise<void> {
    const failedShots = (await waitForShots()).filter((shot) => shot.status === 'failed');
    if (failedShots.length === 0) return;

    await Promise.all(failedShots.map(removeFailedShot));
    const title = captureStrings.formatUnsavedCount(failedShots.length);
    await system.showAlert(title, captureStrings.keepPaper);
  }

  return {
    store,
    takeShot,
    retryFailedShots,
    removeFailedShot,
    discardShot,
    waitForShots,
    closeSession,
  };
}

export function isPendingShot({ status }: Shot): boolean {
  return status === 'exposing' || status === 'saving';
}
