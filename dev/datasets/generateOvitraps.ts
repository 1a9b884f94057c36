import {addLocalDays, parseLocalDate, type LocalDate} from '../../src/domain/dates';
import {deriveReadingId} from '../../src/domain/ovitraps/readingId';
import type {Ovitrap, OvitrapReading, Property} from '../../src/domain/records';
import type {Random} from './random';

/** Spreads `ovitrapCount` ovitraps evenly over `properties`. */
export function generateOvitraps(
  random: Random,
  properties: readonly Property[],
  ovitrapCount: number,
): Ovitrap[] {
  return Array.from({length: ovitrapCount}, (_item, index) => {
    const property = properties[Math.floor((index * properties.length) / ovitrapCount)];
    return {
      id: random.drawId(property.createdAt),
      code: `OV-${String(index + 1).padStart(3, '0')}`,
      propertyId: property.id,
      latitude: property.latitude!,
      longitude: property.longitude!,
      isActive: true,
      updatedAt: property.createdAt,
      deletedAt: null,
    };
  });
}

/** Returns `weekCount` weekly dates that end on `lastDate`. */
export function listWeeklyDates(lastDate: LocalDate, weekCount: number): LocalDate[] {
  return Array.from({length: weekCount}, (_item, index) =>
    addLocalDays(lastDate, 7 * (index + 1 - weekCount)),
  );
}

export function generateReadings(
  random: Random,
  ovitrap: Ovitrap,
  dates: readonly LocalDate[],
): OvitrapReading[] {
  // Varies smoothly over the town, so that nearby ovitraps have similar counts.
  const infestation =
    (Math.sin(ovitrap.latitude * 700) + Math.cos(ovitrap.longitude * 500) + 2) / 4;
  return dates.map((collectedOn, index) => {
    const status = random.drawBoolean(0.95)
      ? 'OK'
      : random.drawItem(['LOST', 'DRY', 'CLOSED'] as const);
    const eggCount = Math.round(170 * infestation ** 2 * (0.4 + random.drawFraction())) - 6;
    return {
      id: deriveReadingId(ovitrap.id, collectedOn),
      ovitrapId: ovitrap.id,
      installedOn: dates[index - 1] ?? null,
      collectedOn,
      eggCount: status === 'OK' ? Math.max(0, eggCount) : null,
      status,
      updatedAt: parseLocalDate(collectedOn).getTime(),
      deletedAt: null,
    };
  });
}
