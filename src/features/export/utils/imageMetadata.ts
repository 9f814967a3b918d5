import XmlBuilder from 'fast-xml-builder';
import { dump as dumpExif, ExifIFD, ImageIFD } from 'piexifjs';

import { type DrawnDate, formatDrawnDate } from '@/features/drawings';
import type { Artist, Drawing } from '@/lib/database/schema/records';
import { replaceMetadataSegments } from '@/shared/utils/jpegSegments';

const XMP_HEADER =
  'http://ns.adobe.com/xap/1.0/\0<?xpacket begin="\ufeff" id="W5M0MpCehiHzreSzNTczkc9d"?>';
const XMP_TRAILER = '<?xpacket end="w"?>';

/** XML 1.0 cannot represent these, and a NUL ends an EXIF string. */
const ILLEGAL_CHARACTERS = /(?![\t\n])[\p{Cc}\ufffe\uffff]/gu;

// In UTF-16 code units, each at most 6 bytes in XML, so that the text fits in one JPEG segment.
const MAX_STORY_LENGTH = 8000;
const MAX_LABEL_LENGTH = 1000;

const xmlBuilder = new XmlBuilder({ ignoreAttributes: false });

/** An empty string omits the field. */
interface ImageText {
  title: string;
  story: string;
  artistName: string;
}

/** Returns `jpeg` with the drawing's date, title, story and artist as its only EXIF and XMP. */
export function embedMetadata(jpeg: Uint8Array, drawing: Drawing, artist?: Artist): Uint8Array {
  const text = {
    title: sanitizeText(drawing.title, MAX_LABEL_LENGTH),
    story: sanitizeText(drawing.note, MAX_STORY_LENGTH),
    artistName: sanitizeText(artist?.name ?? '', MAX_LABEL_LENGTH),
  };
  return replaceMetadataSegments(jpeg, [
    createExif(text, drawing),
    createXmp(text, drawing, artist),
  ]);
}

/** Returns "2024-04-15", "2024-03", "2024" or "About age 4". */
export function formatExportDate(drawnDate: DrawnDate, artist?: Artist): string {
  const { drawnAt, drawnPrecision } = drawnDate;
  if (drawnPrecision === 'age') return formatDrawnDate(drawnDate, artist?.birthday ?? null);
  return drawnAt.slice(0, { year: 4, month: 7, day: 10 }[drawnPrecision]);
}

function sanitizeText(text: string, maxLength: number): string {
  return text.replace(ILLEGAL_CHARACTERS, ' ').trim().slice(0, maxLength);
}

function createExif(
  { title, story, artistName }: ImageText,
  { drawnAt, drawnPrecision }: DrawnDate,
): Uint8Array {
  const binaryString = dumpExif({
    '0th': {
      ...(title && { [ImageIFD.DocumentName]: encodeExifText(title) }),
      ...(story && { [ImageIFD.ImageDescription]: encodeExifText(story) }),
      ...(artistName && { [ImageIFD.Artist]: encodeExifText(artistName) }),
    },
    Exif: {
      [ExifIFD.ExifVersion]: '0232',
      // EXIF has no partial date and requires a time. Noon is the farthest from the adjacent days.
      ...(drawnPrecision === 'day' && {
        [ExifIFD.DateTimeOriginal]: `${drawnAt.replaceAll('-', ':')} 12:00:00`,
      }),
    },
  });
  return Uint8Array.from(binaryString, (character) => character.charCodeAt(0));
}

/** Returns the UTF-8 bytes of `text` as one character each, which is what piexifjs takes. */
function encodeExifText(text: string): string {
  const bytes = new TextEncoder().encode(text);
  // The next value must start at an even offset, after this one's terminator.
  const padding = bytes.length % 2 === 0 ? '\0' : '';
  return Array.from(bytes, (byte) => String.fromCharCode(byte)).join('') + padding;
}

function createXmp(
  { title, story, artistName }: ImageText,
  drawnDate: DrawnDate,
  artist?: Artist,
): Uint8Array {
  // An age spans two calendar years, so it goes in a free-text property.
  const dateProperty = drawnDate.drawnPrecision === 'age' ? 'dc:coverage' : 'photoshop:DateCreated';
  const xml = xmlBuilder.build({
    'x:xmpmeta': {
      '@_xmlns:x': 'adobe:ns:meta/',
      'rdf:RDF': {
        '@_xmlns:rdf': 'http://www.w3.org/1999/02/22-rdf-syntax-ns#',
        'rdf:Description': {
          '@_rdf:about': '',
          '@_xmlns:dc': 'http://purl.org/dc/elements/1.1/',
          '@_xmlns:photoshop': 'http://ns.adobe.com/photoshop/1.0/',
          [dateProperty]: formatExportDate(drawnDate, artist),
          ...(title && { 'dc:title': createLanguageAlternative(title) }),
          ...(story && { 'dc:description': createLanguageAlternative(story) }),
          ...(artistName && { 'dc:creator': { 'rdf:Seq': { 'rdf:li': artistName } } }),
        },
      },
    },
  });
  return new TextEncoder().encode(XMP_HEADER + xml + XMP_TRAILER);
}

function createLanguageAlternative(text: string): object {
  return { 'rdf:Alt': { 'rdf:li': { '@_xml:lang': 'x-default', '#text': text } } };
}
