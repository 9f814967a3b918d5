import { subDays } from 'date-fns/subDays';
import { subYears } from 'date-fns/subYears';

import { createArtist, listArtists } from '@/features/artists';
import { createSearchText, getNextPosition } from '@/features/drawings';
import { insertRecord } from '@/lib/database/records';
import { runBetweenFileCommits } from '@/lib/files/commitWithFiles';
import type { Services } from '@/lib/services/types';
import { toCalendarDate } from '@/shared/utils/calendarDate';

import { SAMPLE_DRAWINGS } from './sampleDrawings';
import { writeSampleFiles } from './writeSampleFiles';
import type { SampleSketchbook, SampleSketchbookOptions } from './types';

/** The drawn dates are spread evenly over this many days, ending today. */
const DATE_RANGE_DAYS = 400;

/** Adds sample drawings without applying the free limit. A second artist requires Premium. */
export async function loadSampleSketchbook(
  services: Services,
  options: SampleSketchbookOptions,
): Promise<SampleSketchbook> {
  const artistId = await findOrCreateArtist(services, options);
  // The launch cleanup would otherwise treat the files as orphans until their commit.
  return runBetweenFileCommits(() => insertSampleDrawings(services, artistId, options));
}

async function insertSampleDrawings(
  services: Services,
  artistId: string,
  { drawings }: SampleSketchbookOptions,
): Promise<SampleSketchbook> {
  const overrides = Array.isArray(drawings) ? drawings : Array(drawings).fill({});
  const fileFields = await writeSampleFiles(services, overrides.length);

  await services.database.write(async (transaction) => {
    const firstPosition = await getNextPosition(transaction, artistId);
    for (const [index, override] of overrides.entries()) {
      const { title, note, favorite } = SAMPLE_DRAWINGS[index % SAMPLE_DRAWINGS.length];
      const ageInDays = Math.round(DATE_RANGE_DAYS * (1 - (index + 1) / overrides.length));
      const savedDate = subDays(transaction.now, ageInDays);
      await insertRecord(transaction, 'drawings', {
        ...fileFields[index],
        artistId,
        position: firstPosition + index,
        autoCorners: fileFields[index].corners,
        rotation: 0,
        lightMode: 'clean',
        title,
        note,
        searchText: createSearchText({ title, note, ...override }),
        favorite,
        drawnAt: toCalendarDate(savedDate),
        savedOn: toCalendarDate(override.savedAt ?? savedDate),
        savedAt: savedDate.getTime(),
        needsReview: false,
        needsRender: false,
        voiceNoteId: null,
        deleted: false,
        deletedAt: null,
        purgedAt: null,
        ...override,
      });
    }
  });
  return { artistId, drawingIds: fileFields.map(({ id }) => id) };
}

async function findOrCreateArtist(
  services: Services,
  {
    artistName = 'Mia',
    birthday = toCalendarDate(subYears(services.getCurrentTime(), 5)),
  }: SampleSketchbookOptions,
): Promise<string> {
  const artists = await services.database.read(listArtists);
  const artist =
    artists.find(({ name }) => name === artistName) ??
    (await createArtist(services, {
      name: artistName,
      birthday,
      avatarKind: 'preset',
      avatarRef: artists.length === 0 ? 'cat' : 'rocket',
    }));
  return artist.id;
}
