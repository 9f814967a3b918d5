import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { addTestArtist } from '@dev/testing/fixtures';
import { renderBlankImage } from '@dev/testing/testPhotos';
import sharp from 'sharp';

import { UnreadableImageError } from '@/lib/services/imageNormalizer';

import { createArtist, deleteArtist, updateArtist } from './artistMutations';
import { type PendingPhoto, pickAvatarPhoto } from './avatarPhotos';

async function pickTestPhoto(services: TestServices) {
  const image = renderBlankImage(1024, 768);
  services.photoPicker.selection = [{ fileName: 'leo.png', bytes: await image.png().toBuffer() }];
  return (await pickAvatarPhoto(services))!;
}

function createPhotoArtist(services: TestServices, photo: PendingPhoto) {
  const { avatarRef } = photo;
  return createArtist(
    services,
    { name: 'Leo', birthday: null, avatarKind: 'photo', avatarRef },
    photo,
  );
}

function listStoredPhotos({ files }: TestServices) {
  return files.listFiles(files.getDocumentUri('avatars'));
}

describe('pickAvatarPhoto', () => {
  test('converts the photo to a JPEG of at most 512 pixels', async () => {
    const services = createTestServices();

    const photo = await pickTestPhoto(services);

    const metadata = await sharp(await services.files.readBytes(photo.uri)).metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', width: 512, height: 384 });
  });

  test('returns null when the user cancels', async () => {
    expect(await pickAvatarPhoto(createTestServices())).toBeNull();
  });

  test('leaves no file after rejecting an unreadable photo', async () => {
    const services = createTestServices();
    services.photoPicker.selection = [{ fileName: 'leo.jpg', bytes: Uint8Array.of(1, 2, 3) }];

    await expect(pickAvatarPhoto(services)).rejects.toThrow(UnreadableImageError);

    expect(services.files.listAllFiles()).toEqual([]);
  });
});

describe('a photo avatar', () => {
  test('can be submitted again after a failed save', async () => {
    const services = createTestServices();
    await addTestArtist(services);
    const photo = await pickTestPhoto(services);
    await expect(createPhotoArtist(services, photo)).rejects.toThrow('additionalArtist');
    await setTestPremium(services, true);

    await createPhotoArtist(services, photo);

    expect(await listStoredPhotos(services)).toEqual([`file:///documents/${photo.avatarRef}`]);
  });

  test('is kept when another field changes', async () => {
    const services = createTestServices();
    const artist = await createPhotoArtist(services, await pickTestPhoto(services));

    await updateArtist(services, artist.id, { name: 'Leon' });

    expect(await listStoredPhotos(services)).toHaveLength(1);
  });

  test('is deleted when a preset replaces it', async () => {
    const services = createTestServices();
    const artist = await createPhotoArtist(services, await pickTestPhoto(services));

    await updateArtist(services, artist.id, { avatarKind: 'preset', avatarRef: 'dog' });

    expect(await listStoredPhotos(services)).toEqual([]);
  });

  test('is deleted with its artist', async () => {
    const services = createTestServices();
    await setTestPremium(services, true);
    await addTestArtist(services);
    const artist = await createPhotoArtist(services, await pickTestPhoto(services));

    await deleteArtist(services, artist.id);

    expect(await listStoredPhotos(services)).toEqual([]);
  });
});
