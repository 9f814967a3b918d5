import type { BackupEntry, Manifest } from './schema';

export interface Backup {
  backupUri: string;
  manifest: Manifest;
  /** Whether `manifest` differs from its checksum, as it does after a text editor has saved it. */
  isManifestChanged: boolean;
}

export type FileFault = 'damaged' | 'notDownloaded';

/** What neither the backup nor this device has. Each list holds one title for each drawing. */
export interface BackupLosses {
  /** The drawings whose manifest entry cannot be read. */
  unlistedCount: number;
  titlesWithoutPicture: string[];
  /** These drawings have only their page image. */
  titlesWithoutOriginal: string[];
  titlesWithoutVoiceNote: string[];
}

export interface VerifiedBackup {
  backupUri: string;
  /** Lists only the continuations that can be read. */
  manifest: Manifest;
  artistEntries: BackupEntry[];
  faults: Set<FileFault | 'manifestChanged'>;
  /** The listed files that cannot be used. */
  faultyPaths: Set<string>;
  losses: BackupLosses;
  /** The drawings that have a picture, in the backup or on this device. */
  availableCount: number;
  /** Those of them that this device has purged. */
  purgedIds: Set<string>;
}

/** A drawing counts only if it has a picture. */
export interface RestoredBackupSummary {
  addedCount: number;
  /** The drawings that this device had, but without their text, or with a missing or truncated file. */
  repairedCount: number;
  /** The drawings that were added to Recently deleted, or were deleted since the backup. */
  deletedCount: number;
  undeletedArtistNames: string[];
  /** The artists who are read-only now and were not before. */
  readOnlyArtistNames: string[];
}
