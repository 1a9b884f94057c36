import type {TFunction} from 'i18next';
import type {Language} from '../../../domain/codes';
import {toLocalTime} from '../../../domain/dates';
import type {ImportSource} from '../../../domain/merge/ImportSource';
import {formatLocalizedDate} from '../../../i18n/dateFormats';
import {joinDetails} from '../../../shared/utils/text';

/** Returns the file's municipality and date, where it states them. */
export function describeSource(source: ImportSource, t: TFunction, language: Language): string {
  const {kind, municipality, datedAt} = source;
  const dateText =
    datedAt !== null &&
    t(kind === 'BACKUP' ? 'common.dateAtTime' : 'fileImport.file.changedAt', {
      date: formatLocalizedDate(datedAt, 'dayMonthYear', language),
      time: toLocalTime(datedAt),
    });
  return joinDetails([municipality, dateText]);
}
