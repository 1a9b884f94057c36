import type {Translations} from '../../i18n/locales/en';
import type {Message} from '../../i18n/messages';
import {UserFacingError} from '../../shared/utils/errors';

export function createBackupError(
  cause: keyof Translations['backup']['errors'],
  detail: string,
  values?: Message['values'],
): UserFacingError {
  return new UserFacingError(`Invalid backup: ${detail}`, {key: `backup.errors.${cause}`, values});
}
