import type {TFunction} from 'i18next';
import {formatStreetAddress} from '../../../domain/addresses';
import {
  ACTIVITY_ABBREVIATIONS,
  type Language,
  type PendingStatus,
  type PropertyType,
  type ReadingStatus,
  type VisitType,
} from '../../../domain/codes';
import type {FieldDifference, FieldName, FieldValue} from '../../../domain/merge/fieldDifferences';
import type {MergeNotice} from '../../../domain/merge/MergePlan';
import type {RecordMaps} from '../../../domain/merge/recordMaps';
import {formatLocalizedDate} from '../../../i18n/dateFormats';
import {formatDecimal} from '../../../i18n/numberFormats';
import {getRequired} from '../../../shared/utils/collections';
import {joinDetails} from '../../../shared/utils/text';

export interface DetailText {
  title: string;
  description: string;
}

interface Locale {
  t: TFunction;
  language: Language;
}

function describeRecord(notice: MergeNotice, records: RecordMaps, locale: Locale): DetailText {
  const {t, language} = locale;
  const {tableName, recordId} = notice;
  const formatDay = (date: string): string => formatLocalizedDate(date, 'dayMonthYear', language);
  switch (tableName) {
    case 'properties': {
      const property = getRequired(records.properties, recordId);
      const blockText = t('terms.namedBlock', {block: property.block});
      const description = joinDetails([property.neighbourhood, blockText]);
      return {title: formatStreetAddress(property), description};
    }
    case 'workDays': {
      const {date, activity, neighbourhood, agentName} = getRequired(records.workDays, recordId);
      const description = joinDetails([ACTIVITY_ABBREVIATIONS[activity], neighbourhood, agentName]);
      return {title: formatDay(date), description};
    }
    case 'visits': {
      const {propertyId, workDayId, entryTime} = getRequired(records.visits, recordId);
      const {date, agentName} = getRequired(records.workDays, workDayId);
      const title = formatStreetAddress(getRequired(records.properties, propertyId));
      return {title, description: joinDetails([formatDay(date), entryTime, agentName])};
    }
    case 'ovitraps':
      return {title: getRequired(records.ovitraps, recordId).code, description: ''};
    case 'ovitrapReadings': {
      const {ovitrapId, collectedOn} = getRequired(records.ovitrapReadings, recordId);
      const {code} = getRequired(records.ovitraps, ovitrapId);
      return {title: code, description: formatDay(collectedOn)};
    }
  }
}

function formatValue(fieldName: FieldName, value: FieldValue, {t, language}: Locale): string {
  if (value === null) {
    return t('fileImport.differences.blank');
  }
  if (typeof value === 'number') {
    return formatDecimal(value, language);
  }
  switch (fieldName) {
    case 'type':
      return t(`terms.propertyTypes.${value as PropertyType}`);
    case 'visitType':
      return t(`terms.visitTypes.${value as VisitType}`);
    case 'pendingStatus':
      return t(`terms.pendingStatuses.${value as PendingStatus}`);
    case 'readingStatus':
      return t(`ovitraps.statuses.${value as ReadingStatus}`);
    case 'installedOn':
      return formatLocalizedDate(value, 'dayMonthYear', language);
    default:
      return value;
  }
}

function describeDifference(difference: FieldDifference, locale: Locale): string {
  const {fieldName, recordValue, fileValue, isApplied} = difference;
  return locale.t(isApplied ? 'fileImport.differences.applied' : 'fileImport.differences.ignored', {
    field: locale.t(`fileImport.fields.${fieldName}`),
    recordValue: formatValue(fieldName, recordValue, locale),
    fileValue: formatValue(fieldName, fileValue, locale),
  });
}

export function describeNotice(
  notice: MergeNotice,
  records: RecordMaps,
  locale: Locale,
): DetailText {
  const {differences = [], originalCode} = notice;
  const {title, description} = describeRecord(notice, records, locale);
  const lines = [
    description,
    originalCode && locale.t('fileImport.originalCode', {code: originalCode}),
    ...differences.map(difference => describeDifference(difference, locale)),
  ];
  return {title, description: lines.filter(Boolean).join('\n')};
}
