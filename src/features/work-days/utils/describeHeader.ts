import type {TFunction} from 'i18next';
import type {WorkDay} from '../../../domain/records';
import type {LOCALITY_FIELD_NAMES} from '../../../domain/work-days/workDayPrefill';

type OptionalHeader = Partial<
  Pick<WorkDay, (typeof LOCALITY_FIELD_NAMES)[number] | 'isLocalityCompleted'>
>;

interface HeaderEntry {
  label: string;
  value: string;
}

/** Returns the optional header fields that have a value. */
export function describeHeader(t: TFunction, header: OptionalHeader): HeaderEntry[] {
  const {localityType, isLocalityCompleted = null} = header;
  const completionText = t(isLocalityCompleted ? 'workDays.header.yes' : 'workDays.header.no');
  const entries = [
    ['localityCode', header.localityCode],
    ['localityCategory', header.localityCategory],
    ['zone', header.zone],
    ['stratum', header.stratum],
    ['localityType', localityType && t(`workDays.header.localityTypes.${localityType}`)],
    ['isLocalityCompleted', isLocalityCompleted !== null && completionText],
  ] as const;
  return entries.flatMap(([name, value]) =>
    value ? [{label: t(`workDays.header.${name}`), value}] : [],
  );
}
