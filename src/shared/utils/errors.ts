import type {Message} from '../../i18n/messages';

/** An expected failure that carries the message to show to the user. */
export class UserFacingError extends Error {
  readonly userMessage: Message;

  constructor(technicalMessage: string, userMessage: Message) {
    super(technicalMessage);
    this.name = 'UserFacingError';
    this.userMessage = userMessage;
  }
}

export class CancellationError extends Error {
  constructor() {
    super('The task was cancelled');
    this.name = 'CancellationError';
  }
}

/** SQLite, Android and iOS each word a full disk differently. */
const DISK_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left|ENSCOCOAERRORDOMAIN640/i;

function isDiskFullError(error: unknown): boolean {
  // A native module can reject with an object that is not an instance of Error.
  const {code, message} = Object(error);
  return DISK_FULL_PATTERN.test(`${code} ${message}`);
}

/** Returns the cause of `error` in the user's terms. Exception text is never shown. */
export function getUserMessage(error: unknown): Message {
  if (error instanceof UserFacingError) {
    return error.userMessage;
  }
  return {key: isDiskFullError(error) ? 'common.errors.diskFull' : 'common.errors.unexpected'};
}
