import {
  arrayAsString,
  copyStringIntoBuffer,
  PDFCrossRefSection,
  PDFDocument,
  type PDFImage,
  PDFName,
  type PDFObject,
  type PDFRef,
  PDFStream,
  PDFTrailer,
  PDFTrailerDict,
} from '@cantoo/pdf-lib';
import { sumBy } from 'es-toolkit/math';

import type { FileStore } from '@/lib/services/fileStore';
import { readIccProfile } from '@/shared/utils/jpegSegments';

/** PDF syntax in ASCII, the contents of a stream, or a pdf-lib structure. */
type FilePart = string | Uint8Array | Pick<PDFObject, 'sizeInBytes' | 'copyBytesInto'>;

/**
 * Writes `pdf` to a file without holding its images. A PDF's objects can be in any order, so each
 * image is appended when it is embedded. `finishFile` appends the rest and the table of offsets.
 */
export class PdfFileWriter {
  private byteCount = 0;
  private readonly objectOffsets = new Map<PDFRef, number>();
  private readonly profileRefs = new Map<string, PDFRef>();

  private constructor(
    readonly pdf: PDFDocument,
    private readonly files: FileStore,
    private readonly uri: string,
  ) {}

  static async create(files: FileStore, uri: string): Promise<PdfFileWriter> {
    const writer = new PdfFileWriter(await PDFDocument.create(), files, uri);
    await files.writeBytes(uri, new Uint8Array());
    await writer.appendParts([writer.pdf.context.header, '\n']);
    return writer;
  }

  /** Appends `jpeg` unchanged, and returns an image that the pages of `pdf` can draw. */
  async embedJpeg(jpeg: Uint8Array): Promise<PDFImage> {
    const { context } = this.pdf;
    const image = await this.pdf.embedJpg(jpeg);
    // This moves the bytes from `image` to `context`.
    await image.embed();
    const stream = context.lookup(image.ref, PDFStream);

    // PDF readers ignore a profile inside a JPEG, which would fade the colors of Display P3.
    const profile = readIccProfile(jpeg);
    if (profile) {
      const colorSpace = context.obj(['ICCBased', this.registerProfile(profile)]);
      stream.dict.set(PDFName.of('ColorSpace'), colorSpace);
    }

    await this.appendObjects([[image.ref, stream]]);
    context.delete(image.ref);
    return image;
  }

  async finishFile(): Promise<void> {
    const { context } = this.pdf;
    await this.appendObjects(context.enumerateIndirectObjects());

    const table = PDFCrossRefSection.create();
    const entries = [...this.objectOffsets].sort(([a], [b]) => a.objectNumber - b.objectNumber);
    for (const [ref, offset] of entries) table.addEntry(ref, offset);
    const { Root, Info } = context.trailerInfo;
    const trailer = context.obj({ Size: context.largestObjectNumber + 1, Root, Info });
    const tableOffset = PDFTrailer.forLastCrossRefSectionOffset(this.byteCount);
    await this.appendParts([table, '\n', PDFTrailerDict.of(trailer), '\n', tableOffset, '\n']);
  }

  /** Images with the same `profile` share one object. */
  private registerProfile(profile: Uint8Array): PDFRef {
    const { context } = this.pdf;
    const key = arrayAsString(profile);
    const ref = this.profileRefs.get(key) ?? context.register(context.stream(profile, { N: 3 }));
    this.profileRefs.set(key, ref);
    return ref;
  }

  private async appendObjects(objects: [PDFRef, PDFObject][]): Promise<void> {
    const parts: FilePart[] = [];
    let offset = this.byteCount;
    for (const [ref, object] of objects) {
      const objectParts = [`${ref.objectNumber} 0 obj\n`, ...splitObject(object), '\nendobj\n'];
      this.objectOffsets.set(ref, offset);
      offset += sumBy(objectParts, getByteCount);
      parts.push(...objectParts);
    }
    await this.appendParts(parts);
  }

  private async appendParts(parts: FilePart[]): Promise<void> {
    const bytes = new Uint8Array(sumBy(parts, getByteCount));
    let offset = 0;
    for (const part of parts) {
      if (typeof part === 'string') copyStringIntoBuffer(part, bytes, offset);
      else if (part instanceof Uint8Array) bytes.set(part, offset);
      else part.copyBytesInto(bytes, offset);
      offset += getByteCount(part);
    }
    await this.files.appendBytes(this.uri, bytes);
    this.byteCount += bytes.length;
  }
}

/** pdf-lib copies a stream byte by byte, which is slow without a JIT. */
function splitObject(object: PDFObject): FilePart[] {
  if (!(object instanceof PDFStream)) return [object];
  object.updateDict();
  return [object.dict, '\nstream\n', object.getContents(), '\nendstream'];
}

function getByteCount(part: FilePart): number {
  return typeof part === 'string' || part instanceof Uint8Array ? part.length : part.sizeInBytes();
}
