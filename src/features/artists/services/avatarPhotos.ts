import type { StagedFile } from '@/lib/files/commitWithFiles';
import { getStagingUri } from '@/lib/files/staging';
import type { Services } from '@/lib/services/types';
import { assertDecodableSize } from '@/shared/utils/imageSize';

const MAX_PHOTO_DIMENSION = 512;

/** A picked photo that has not been saved yet. */
export interface PendingPhoto {
  /** A JPEG in the cache directory. */
  uri: string;
  /** Its future path in the documents directory. */
  avatarRef: string;
}

/** Resolves to null if the user cancels. The caller deletes `uri`. */
export async function pickAvatarPhoto(services: Services): Promise<PendingPhoto | null> {
  const { createId, files, imageNormalizer, photoPicker } = services;
  const pickedPhoto = (await photoPicker.pickPhotos({ allowsMultiple: false })).at(0);
  if (!pickedPhoto) return null;

  try {
    assertDecodableSize(pickedPhoto);
    const { uri } = await imageNormalizer.createJpeg(pickedPhoto.uri, {
      maxDimension: MAX_PHOTO_DIMENSION,
      sourceSize: pickedPhoto,
    });
    return { uri, avatarRef: `avatars/${createId()}.jpg` };
  } finally {
    await files.deleteFile(pickedPhoto.uri);
  }
}

/** Stages a copy of `photo`, so that the form can submit the same photo again after a failure. */
export async function stagePhoto(
  { createId, files }: Services,
  photo: PendingPhoto | null,
): Promise<StagedFile[]> {
  if (!photo) return [];
  const stagedUri = getStagingUri(files, `${createId()}.jpg`);
  await files.copyFile(photo.uri, stagedUri);
  return [{ stagedUri, path: photo.avatarRef }];
}
