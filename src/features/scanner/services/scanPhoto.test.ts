import sharp from 'sharp';

import { createNodeImageJobs } from '@dev/stand-ins/opencv/nodeImageJobs';
import { createMemoryFileStore } from '@dev/testing/memoryFileStore';
import { A4_SIZE, drawRectangle, WHITE_PAPER, WOOD_TABLE } from '@dev/testing/scenes/layers';
import { renderScene } from '@dev/testing/scenes/renderScene';

import { FULL_FRAME_CORNERS } from '../geometry/quadrilateral';
import { scanPhoto, straightenPhoto } from './scanPhoto';

const REQUEST = {
  sourceUri: 'file:///cache/photo.jpg',
  size: { width: 960, height: 1280 },
  outputUri: 'file:///cache/new%20pages/page.jpg',
  focalLength: null,
  lightMode: 'clean',
  isKnownPaper: true,
};

async function renderPhoto(paper, cameraOptions) {
  const scene = await renderScene({
    layers: [WOOD_TABLE, paper],
    paperSize: A4_SIZE,
    ...cameraOptions,
  });
  return scene.jpeg;
}

async function createServices(sourceJpeg) {
  const files = createMemoryFileStore();
  await files.writeBytes(REQUEST.sourceUri, sourceJpeg);
  return { files, imageJobs: createNodeImageJobs(files) };
}

async function readOutput({ files }) {
  return Buffer.from(await files.readBytes(REQUEST.outputUri));
}

async function scanToPage(sourceJpeg) {
  const services = await createServices(sourceJpeg);
  await scanPhoto(services, REQUEST);
  return sharp(await readOutput(services));
}

describe('scanPhoto', () => {
  test.each([0, 4, 25])(
    'keeps a circle round within 3%% at a 30° tilt and a %d° rotation',
    async (rotationDegrees) => {
      const photo = await renderPhoto(`${WHITE_PAPER}<circle r="60"/>`, {
        tiltDegrees: 30,
        rotationDegrees,
        distance: 380,
      });

      const page = await scanToPage(photo);

      const { info: circle } = await page
        .trim({ threshold: 120 })
        .toBuffer({ resolveWithObject: true });
      expect(Math.abs(circle.width / circle.height - 1)).toBeLessThan(0.03);
    },
  );

  test.each([0, 30])('leaves no pixel of table in the page at a %d° tilt', async (tiltDegrees) => {
    const page = await scanToPage(await renderPhoto(WHITE_PAPER, { tiltDegrees }));

    const [, , blue] = (await page.stats()).channels;
    expect(blue.min).toBeGreaterThan(200);
  });

  test('keeps the color of blue paper', async () => {
    const page = await scanToPage(await renderPhoto(drawRectangle(A4_SIZE, 'rgb(40, 120, 200)')));

    expect((await page.stats()).dominant).toEqual({ r: 40, g: 120, b: 200 });
  });

  test('copies the Display P3 profile of the photo', async () => {
    const photo = await sharp(await renderPhoto(WHITE_PAPER))
      .withIccProfile('p3')
      .toBuffer();
    const { icc: expectedProfile } = await sharp(photo).metadata();

    const page = await scanToPage(photo);

    expect((await page.metadata()).icc.equals(expectedProfile)).toBe(true);
  });

  test('crops a single-channel JPEG', async () => {
    const photo = await sharp(await renderPhoto(WHITE_PAPER))
      .toColorspace('b-w')
      .toBuffer();

    const { size } = await scanPhoto(await createServices(photo), REQUEST);

    expect(size.height / size.width).toBeCloseTo(1.414, 1);
  });

  test('writes the whole photo and returns no corners when there is no paper', async () => {
    const services = await createServices(await renderPhoto(''));

    const { corners } = await scanPhoto(services, REQUEST);

    expect(corners).toBeNull();
    expect(await sharp(await readOutput(services)).metadata()).toMatchObject(REQUEST.size);
  });

  test('whitens paper under a warm lamp', async () => {
    const page = await scanToPage(await renderPhoto(drawRectangle(A4_SIZE, 'rgb(205, 185, 160)')));

    expect((await page.stats()).dominant).toEqual({ r: 248, g: 248, b: 248 });
  });

  test('rejects a source that is not an image', async () => {
    const services = await createServices(Buffer.from('not an image'));

    await expect(scanPhoto(services, REQUEST)).rejects.toThrow('resize');
  });
});

describe('straightenPhoto', () => {
  test('writes the same bytes as scanPhoto for the same corners', async () => {
    const photo = await renderPhoto(`${WHITE_PAPER}<circle r="60"/>`, { tiltDegrees: 20 });
    const scanServices = await createServices(photo);
    const straightenServices = await createServices(photo);
    const { corners } = await scanPhoto(scanServices, REQUEST);

    await straightenPhoto(straightenServices, { ...REQUEST, corners });

    const expectedBytes = await readOutput(scanServices);
    expect((await readOutput(straightenServices)).equals(expectedBytes)).toBe(true);
  });

  test('keeps the size of the photo for FULL_FRAME_CORNERS', async () => {
    const services = await createServices(await renderPhoto(WHITE_PAPER));

    const size = await straightenPhoto(services, { ...REQUEST, corners: FULL_FRAME_CORNERS });

    expect(size).toEqual({ width: 960, height: 1280 });
  });

  test('rejects counterclockwise corners', async () => {
    const services = await createServices(await renderPhoto(WHITE_PAPER));
    const corners = [...FULL_FRAME_CORNERS].reverse();

    await expect(straightenPhoto(services, { ...REQUEST, corners })).rejects.toThrow(
      'corners must be clockwise and convex',
    );
  });
});
