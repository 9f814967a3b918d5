import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  completeSave,
  discardSave,
  enqueueSave,
  getDrawings,
  getQueuedPhotoUri,
  type PendingSave,
} from '@/features/drawings';
import { type ImageDefect, isPhotoBlurred } from '@/features/scanner';
import type { Drawing } from '@/lib/database/schema/records';
import type { CameraFeed } from '@/lib/services/camera';
import type { Services } from '@/lib/services/types';
import { presentError } from '@/shared/feedback/presentError';
import { captureStrings } from '@/shared/strings/capture';

import type {
  FailedShot,
  PaperView,
  SavedShot,
  SessionState,
  Shot,
  ShotDestination,
  ShotState,
} from '../types';
import { getPhotoRotation } from '../utils/previewGeometry';
import { isPendingShot } from '../utils/shots';
import { replaceDrawing } from './replaceDrawing';

interface ShotRequest extends ShotDestination {
  feed: CameraFeed;
  paper: PaperView | null;
}

/** The shots of one mount of the Capture screen. Saves continue after the screen has closed. */
export interface CaptureSession {
  store: StoreApi<SessionState>;
  /** Takes and saves a photo, unless another shot is exposing. An error gives a `failed` shot. */
  takeShot(request: ShotRequest): Promise<void>;
  /** Makes the next shot replace `shot`. Null cancels the retake. */
  setRetakeShot(shot: SavedShot | null): void;
  /** Saves the photo of every failed shot again. */
  retryFailedShots(): Promise<void>;
  /** Removes `shot` and its photo, so that its paper can be captured again. */
  removeFailedShot(shot: FailedShot): Promise<void>;
  /** Reads the drawing of each saved shot again, after it may have been edited or deleted. */
  refreshDrawings(): Promise<void>;
  /** Resolves to the shots once none of them is exposing or saving. */
  waitForShots(): Promise<Shot[]>;
  /** Waits for the pending shots, then shows an alert if any shot remains failed. */
  closeSession(): Promise<void>;
}

/** The latest saved shot of each running app. */
const latestShots = new WeakMap<Services, Shot>();

export function createCaptureSession(services: Services): CaptureSession {
  const { camera, database, files, system } = services;
  const store = createStore<SessionState>(() => ({
    shots: [],
    retakeShot: null,
    previousShot: latestShots.get(services) ?? null,
  }));

  function updateShot({ id, paper, replacedDrawingId }: Shot, state: ShotState): Shot {
    const updatedShot = { id, paper, replacedDrawingId, ...state };
    store.setState(({ shots }) => ({
      shots: shots.map((shot) => (shot.id === id ? updatedShot : shot)),
    }));
    return updatedShot;
  }

  function failShot(shot: Shot, error: unknown, photo: PendingSave | null): void {
    system.playHaptic('error');
    updateShot(shot, { status: 'failed', error, photo, isRetry: shot.status === 'failed' });
  }

  async function takeShot({ feed, paper, ...destination }: ShotRequest): Promise<void> {
    const { shots, retakeShot } = store.getState();
    if (shots.some(({ status }) => status === 'exposing')) return;

    const replacedDrawingId = retakeShot?.drawing.id;
    const shot: Shot = { id: services.createId(), paper, replacedDrawingId, status: 'exposing' };
    store.setState({ shots: [...shots, shot], retakeShot: null });
    try {
      const previewRotation = await camera.getPreviewRotation();
      const { uri, exifRotation, focalLength, ...sourceSize } = await feed.takePhoto();
      const rotation = getPhotoRotation(previewRotation, exifRotation);
      const photo = { id: shot.id, sourceUri: uri, sourceSize, focalLength, rotation };
      await saveShot(shot, { ...photo, ...destination });
    } catch (error) {
      failShot(shot, error, null);
    }
  }

  async function saveShot(shot: Shot, photo: PendingSave): Promise<void> {
    let photoUri = photo.sourceUri;
    try {
      await enqueueSave(services, photo);
      photoUri = getQueuedPhotoUri(files, photo.id);
      // The user moves the paper after this haptic, so the photo must already survive a crash.
      system.playHaptic('mediumImpact');
      updateShot(shot, { status: 'saving' });
      await completeShot(shot, await completeSave(services, photo));
    } catch (error) {
      failShot(shot, error, { ...photo, sourceUri: photoUri });
    }
  }

  /** Never rejects, because `drawing` is already committed and a retry would save it twice. */
  async function completeShot(shot: Shot, drawing: Drawing): Promise<void> {
    if (shot.replacedDrawingId) {
      await replaceDrawing(services, shot.replacedDrawingId, drawing.id).catch(presentError);
    }
    const defect = await findDefect(services, shot, drawing).catch(() => null);
    latestShots.set(services, updateShot(shot, { status: 'saved', drawing, defect }));
    if (defect) system.playHaptic('error');
    if (shot.replacedDrawingId) await refreshDrawings().catch(presentError);
  }

  async function retryFailedShots(): Promise<void> {
    const failedShots = store.getState().shots.filter((shot) => shot.status === 'failed');
    await Promise.all(
      failedShots.map(async (shot) => {
        if (!shot.photo) return;
        updateShot(shot, { status: 'saving' });
        await saveShot(shot, shot.photo);
      }),
    );
  }

  async function removeFailedShot({ id, photo }: FailedShot): Promise<void> {
    store.setState(({ shots }) => ({ shots: shots.filter((shot) => shot.id !== id) }));
    if (photo) await discardSave(services, photo);
  }

  async function refreshDrawings(): Promise<void> {
    const { shots, previousShot } = store.getState();
    const savedShots = [previousShot, ...shots].filter((shot) => shot?.status === 'saved');
    const ids = savedShots.map(({ drawing }) => drawing.id);
    const drawings = await database.read((context) => getDrawings(context, ids));
    const drawingsById = new Map(drawings.map((drawing) => [drawing.id, drawing]));

    function refreshShot(shot: Shot): Shot {
      if (shot.status !== 'saved') return shot;
      return { ...shot, drawing: drawingsById.get(shot.drawing.id) ?? shot.drawing };
    }

    store.setState((state) => ({
      shots: state.shots.map(refreshShot),
      previousShot: state.previousShot && refreshShot(state.previousShot),
    }));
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

    // Their photos stay in the queue, and the next launch tries to save them.
    const title = captureStrings.formatUnsavedCount(failedShots.length);
    await system.showAlert(title, captureStrings.keepPaper);
  }

  return {
    store,
    takeShot,
    setRetakeShot: (retakeShot) => store.setState({ retakeShot }),
    retryFailedShots,
    removeFailedShot,
    refreshDrawings,
    waitForShots,
    closeSession,
  };
}

/** Measures blur on the photo itself, because the camera can move after the last frame. */
async function findDefect(
  services: Services,
  { paper }: Shot,
  { originalPath, originalWidth, originalHeight, corners }: Drawing,
): Promise<ImageDefect | null> {
  if (paper?.defect === 'covered') return 'covered';
  const uri = services.files.getDocumentUri(originalPath);
  const size = { width: originalWidth, height: originalHeight };
  return (await isPhotoBlurred(services, uri, { size, corners })) ? 'blurred' : null;
}
