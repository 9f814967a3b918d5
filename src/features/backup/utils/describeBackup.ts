import { compact } from 'es-toolkit/array';

import { backupStrings } from '@/shared/strings/backup';

import type { BackupLosses, RestoredBackupSummary, VerifiedBackup } from '../types';

/** Returns a paragraph for each cause and each consequence, and none for an intact backup. */
export function describeProblems({ faults, losses }: VerifiedBackup): string[] {
  return [...Array.from(faults, (fault) => backupStrings.faults[fault]), ...describeLosses(losses)];
}

export function describeLosses({
  unlistedCount,
  titlesWithoutPicture,
  titlesWithoutOriginal,
  titlesWithoutVoiceNote,
}: BackupLosses): string[] {
  const strings = backupStrings.losses;
  return compact([
    unlistedCount > 0 && strings.formatUnlisted(unlistedCount),
    titlesWithoutPicture.length > 0 && strings.formatPicture(titlesWithoutPicture),
    titlesWithoutOriginal.length > 0 && strings.formatOriginal(titlesWithoutOriginal),
    titlesWithoutVoiceNote.length > 0 && strings.formatVoiceNote(titlesWithoutVoiceNote),
  ]);
}

export function describeGains({
  addedCount,
  repairedCount,
  deletedCount,
  undeletedArtistNames,
}: RestoredBackupSummary): string {
  const sentences = compact([
    ...undeletedArtistNames.map(backupStrings.formatReturned),
    addedCount > 0 && backupStrings.formatAdded(addedCount),
    repairedCount > 0 && backupStrings.formatRepaired(repairedCount),
    deletedCount > 0 && backupStrings.formatDeleted(deletedCount),
  ]);
  return sentences.length > 0 ? sentences.join(' ') : backupStrings.nothingAdded;
}
