import exifr from 'exifr';
import sharp from 'sharp';

import { embedMetadata } from './imageMetadata';

const ARTIST = { name: 'Mia', birthday: '2020-01-10' };
const DRAWING = { title: '', note: '', drawnAt: '2024-04-15', drawnPrecision: 'day' };

function createImage() {
  return sharp({ create: { width: 16, height: 16, channels: 3, background: 'teal' } }).jpeg();
}

/** Reads the result with exifr, which shares no code with the writer. */
async function embedAndParse(fields, artist = ARTIST) {
  const jpeg = embedMetadata(await createImage().toBuffer(), { ...DRAWING, ...fields }, artist);
  return exifr.parse(Buffer.from(jpeg), { xmp: true, mergeOutput: false, reviveValues: false });
}

test.each(['Zoë', '민준의 집', 'ليلى', 'נועה', 'ライオン 🦁'])(
  'writes %s as EXIF and XMP',
  async (text) => {
    const [title, note, name] = [`${text} A`, `${text} B`, `${text} C`];

    expect(await embedAndParse({ title, note }, { ...ARTIST, name })).toMatchObject({
      ifd0: { DocumentName: title, ImageDescription: note, Artist: name },
      dc: { title: { value: title }, description: { value: note }, creator: name },
    });
  },
);

test('writes an exact date as noon of that day', async () => {
  const { exif } = await embedAndParse({});

  expect(exif.DateTimeOriginal).toBe('2024:04:15 12:00:00');
});

test.each(['month', 'year', 'age'])(
  'writes no EXIF date for the precision %s',
  async (drawnPrecision) => {
    const { exif } = await embedAndParse({ drawnPrecision });

    expect(exif).not.toHaveProperty('DateTimeOriginal');
  },
);

test.each([
  ['day', { photoshop: { DateCreated: '2024-04-15' } }],
  ['month', { photoshop: { DateCreated: '2024-04' } }],
  ['year', { photoshop: { DateCreated: 2024 } }],
  ['age', { dc: { coverage: 'About age 4' } }],
])('writes a date with the precision %s to XMP', async (drawnPrecision, expected) => {
  expect(await embedAndParse({ drawnPrecision })).toMatchObject(expected);
});

test('escapes markup and replaces control characters in XMP', async () => {
  const drawing = { ...DRAWING, title: '</rdf:li> &\u0000me' };

  const { xmp } = await sharp(embedMetadata(await createImage().toBuffer(), drawing)).metadata();

  expect(xmp.toString()).toContain('>&lt;/rdf:li&gt; &amp; me</rdf:li>');
});

test('truncates text that would overflow a segment', async () => {
  const text = '"'.repeat(70_000);

  const { ifd0, photoshop } = await embedAndParse({ title: text, note: text }, { name: text });

  expect(ifd0.ImageDescription).toHaveLength(8000);
  expect(photoshop.DateCreated).toBe('2024-04-15');
});

test('copies the color profile and the compressed data byte for byte', async () => {
  const source = await createImage().withIccProfile('p3').toBuffer();
  const expectedSuffix = source.subarray(source.indexOf('ICC_PROFILE'));

  const jpeg = Buffer.from(embedMetadata(source, DRAWING, ARTIST));

  expect(jpeg.subarray(-expectedSuffix.length)).toEqual(expectedSuffix);
});

test('removes a location', async () => {
  const location = { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' };
  const source = await createImage().withExif({ IFD3: location }).toBuffer();
  expect(await exifr.parse(source)).toHaveProperty('GPSLatitude');

  const jpeg = Buffer.from(embedMetadata(source, DRAWING, ARTIST));

  expect(await exifr.parse(jpeg)).not.toHaveProperty('GPSLatitude');
  expect(jpeg.lastIndexOf('Exif\0\0')).toBe(jpeg.indexOf('Exif\0\0'));
});
