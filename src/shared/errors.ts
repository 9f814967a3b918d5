import { commonStrings } from '@/shared/strings/common';

/** An error with a cause that the user can act on. `userMessage` comes from the strings table. */
export class UserFacingError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string, cause?: unknown) {
    super(message, { cause });
    this.userMessage = userMessage;
  }
}

/** An error whose cause the user can remove on another screen, such as the Paywall. */
export abstract class ResolvableError extends Error {
  /** Opens that screen. Resolves when it has closed, to true if the cause is gone. */
  abstract requestResolution(): Promise<boolean>;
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
