import { commonStrings } from '@/shared/strings/common';

/** An error with a cause that the user can act on. `userMessage` comes from the strings table. */
export class UserFacingError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string, cause?: unknown) {
    super(message, { cause });
    this.userMessage = userMessage;
  }
}

export class StorageFullError extends UserFacingError {
  constructor(cause?: unknown) {
    super('insufficient free disk space', commonStrings.storageFull, cause);
  }
}

export class DatabaseOpenError extends UserFacingError {
  constructor(cause: unknown) {
    super(`failed to open the database: ${String(cause)}`, commonStrings.databaseOpenFailed, cause);
  }
}

export function getUserMessage(error: unknown): string {
  return error instanceof UserFacingError ? error.userMessage : commonStrings.unexpectedError;
}
