import type {Message, TranslationKey} from '../../i18n/messages';
import {UserFacingError} from '../../shared/utils/errors';

type FileErrorName<Key = TranslationKey> = Key extends `spreadsheets.fileErrors.${infer Name}`
  ? Name
  : never;

/** Returns an error that rejects the whole file. */
export function createFileError(name: FileErrorName, values?: Message['values']): UserFacingError {
  return new UserFacingError(
    `The spreadsheet is invalid: ${name} ${JSON.stringify(values ?? {})}`,
    {
      key: `spreadsheets.fileErrors.${name}`,
      values,
    },
  );
}
