import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';
import type {VisitWithProperty, WorkDay} from '../records';
import {listDistinctBlocks} from '../work-days/completedBlocks';

export interface BulletinContent {
  workDay: WorkDay;
  /** In entry-time order. */
  visits: VisitWithProperty[];
  /** From Settings. Only the LIRAa form prints it. */
  stateCode: string | null;
}

// Backups store the hash, so a change to these value lists outdates every generated bulletin.

function listHeaderValues(workDay: WorkDay): unknown[] {
  return [
    workDay.date,
    workDay.activity,
    workDay.cycle,
    workDay.cycleYear,
    workDay.neighbourhood,
    workDay.agentName,
    workDay.agentCode,
    workDay.municipality,
    workDay.localityCode,
    workDay.localityCategory,
    workDay.zone,
    workDay.localityType,
    workDay.isLocalityCompleted,
    workDay.stratum,
    listDistinctBlocks(workDay.completedBlocks),
  ];
}

function listVisitValues(visit: VisitWithProperty): unknown[] {
  const {property, treatment} = visit;
  return [
    [property.neighbourhood, property.block, property.side, property.type],
    [property.street, property.number, property.complement],
    [visit.entryTime, visit.visitType, visit.pendingStatus],
    [visit.latitude, visit.longitude, visit.gpsAccuracyM, visit.isLowAccuracy],
    visit.depositCounts.map(count => [count.category, count.inspectedCount, count.eliminatedCount]),
    visit.samples.map(sample => [
      sample.sampleNumber,
      sample.tubeStart,
      sample.tubeEnd,
      sample.depositCategory,
      sample.isPositive,
      sample.hasAlbopictus,
    ]),
    treatment && [
      treatment.larvicideProduct,
      treatment.larvicideGrams,
      treatment.treatedDepositCount,
      treatment.adulticideProduct,
      treatment.adulticideLoads,
    ],
  ];
}

/**
 * Excludes ids, timestamps, translated text and `stateCode`, so that equal records have the same
 * hash on every device, whatever its settings.
 */
export function computeContentHash({workDay, visits}: BulletinContent): string {
  const values = [listHeaderValues(workDay), visits.map(listVisitValues)];
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify(values))));
}
