import type { PhotoFile } from '../../dev/stand-ins/photo-picker/nodePhotoPicker';
import type { App } from './App';

/** Sample photos with no EXIF date. */
export const RECENT_PHOTOS = ['Our house', 'To the moon', 'All of us'];
export const OLDER_PHOTOS = ['After the rain', 'Mr. Cold'];
export const PHOTO_WITHOUT_PAPER = 'Clay caterpillar';

export function getPhotoPicker(app: App) {
  return app.page.getByRole('dialog', { name: 'Photos', exact: true });
}

/** Taps sample photos in the open picker. A single-selection picker closes at the first tap. */
export async function selectSamplePhotos(app: App, labels: string[]) {
  for (const name of labels) await getPhotoPicker(app).getByRole('checkbox', { name }).tap();
}

/** Completes the open multiple-selection picker with sample photos. */
export async function pickSamplePhotos(app: App, labels: string[]) {
  await selectSamplePhotos(app, labels);
  await getPhotoPicker(app).locator(app.getButton('Add')).tap();
}

/** Completes the open picker with files from the computer. */
export function pickFiles(app: App, files: PhotoFile[]) {
  return getPhotoPicker(app)
    .getByLabel('Choose files…')
    .setInputFiles(
      files.map(({ fileName, bytes }) => ({
        name: fileName,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(bytes),
      })),
    );
}

/** Answers the question that follows an import of several undated photos. */
export function skipDateQuestion(app: App) {
  return app.page
    .getByRole('dialog', { name: /^When did/ })
    .locator(app.getButton('Skip'))
    .tap();
}
