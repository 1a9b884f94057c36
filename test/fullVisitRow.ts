import {buildDepositCount, buildSample, buildTreatment} from './factories';
import {buildVisitRow} from './spreadsheetSupport';

const LOCATION = {latitude: -19.918512, longitude: -43.938, gpsAccuracyM: 8, isLowAccuracy: true};

/** A visit with a value in every optional field of its own, its property and its work day. */
export const FULL_VISIT_ROW = buildVisitRow({
  workDay: {
    cycle: 6,
    cycleYear: 2026,
    neighbourhood: 'Centro',
    localityCode: '0042',
    localityCategory: 'BIR',
    zone: '3',
    localityType: 'SEAT',
    isLocalityCompleted: false,
    stratum: '1',
    completedBlocks: ['007', '12/1'],
  },
  property: {
    ...LOCATION,
    latitude: -19.9,
    block: '007/1',
    number: '10-12',
    complement: 'Fundos',
    type: 'PE',
    residentCount: 4,
    isActive: false,
  },
  visit: {
    ...LOCATION,
    entryTime: '22:30',
    visitType: 'RECOVERY',
    depositCounts: [
      buildDepositCount({category: 'A2', inspectedCount: 4, eliminatedCount: 1}),
      buildDepositCount({category: 'D1', inspectedCount: 140, eliminatedCount: 22}),
    ],
    samples: [
      buildSample({
        tubeStart: 2,
        tubeEnd: 3,
        depositCategory: 'D1',
        isPositive: true,
        hasAlbopictus: true,
      }),
      buildSample({tubeStart: 9}),
    ],
    treatment: buildTreatment({
      larvicideProduct: 'Bti',
      larvicideGrams: 1.35,
      treatedDepositCount: 2,
      adulticideProduct: 'Fludora',
    }),
  },
});
