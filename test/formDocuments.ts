import type {BulletinContent} from '../src/domain/bulletins/bulletinContent';
import {listWeeklySummaries} from '../src/domain/bulletins/weeklySummaries';
import {
  MAX_DEPOSIT_COUNT,
  MAX_EGG_COUNT,
  MAX_TEXT_LENGTH,
  MAX_TUBE_NUMBER,
} from '../src/config/limits';
import {DEPOSIT_CATEGORIES, type Language} from '../src/domain/codes';
import {getEpidemiologicalWeek} from '../src/domain/dates';
import {buildFad01Document} from '../src/formats/bulletins/fad01/buildFad01Document';
import {buildFad07Document} from '../src/formats/bulletins/fad07/buildFad07Document';
import {buildLiraaDocument} from '../src/formats/bulletins/liraa/buildLiraaDocument';
import {buildOvitrapDocument} from '../src/formats/bulletins/ovitrap/buildOvitrapDocument';
import {buildBulletinContent, createPrintContext} from './bulletinFixtures';
import {buildOvitrap, buildOvitrapReading, buildSample, buildTreatment} from './factories';

/** Every text of the largest content has this word, and no label of a form does. */
export const LONG_TEXT_MARKER = 'WENCESLAU';

function buildLongText(prefix: string | number) {
  return `${prefix} `.padEnd(MAX_TEXT_LENGTH, `${LONG_TEXT_MARKER} Ângelo Gonçalves `);
}

function buildLargestVisit(index: number) {
  const text = buildLongText(index);
  return {
    property: {block: text, side: text, street: text, number: text, complement: text},
    depositCounts: DEPOSIT_CATEGORIES.map(category => ({
      category,
      inspectedCount: MAX_DEPOSIT_COUNT,
      eliminatedCount: 5_000,
    })),
    samples: [
      buildSample({
        tubeStart: MAX_TUBE_NUMBER - index * 1_000 - 999,
        tubeEnd: MAX_TUBE_NUMBER - index * 1_000,
        depositCategory: 'D1',
        isPositive: index % 3 !== 0,
        hasAlbopictus: index % 3 !== 1,
      }),
    ],
    treatment: buildTreatment({
      larvicideProduct: text,
      larvicideGrams: 99_998.99,
      treatedDepositCount: MAX_DEPOSIT_COUNT,
      adulticideProduct: text,
      adulticideLoads: 99_998.99,
    }),
  };
}

export function fillHeaderTexts(text: string) {
  return {
    municipality: text,
    neighbourhood: text,
    agentName: text,
    agentCode: text,
    localityCode: text,
    localityCategory: text,
    zone: text,
    stratum: text,
  };
}

/** Two full sheets with every text and count at its limit, and 40 blocks and 80 products. */
export function buildLargestContent(): BulletinContent {
  const visits = Array.from({length: 40}, (_item, index) => buildLargestVisit(index));
  return buildBulletinContent(visits, {
    ...fillHeaderTexts(buildLongText('São')),
    completedBlocks: visits.map(visit => visit.property.block),
  });
}

/** Builds all four forms from `content`, with one ovitrap at each visited property. */
export function buildFormDocuments(content: BulletinContent, language: Language) {
  const context = createPrintContext(language);
  const week = getEpidemiologicalWeek(content.workDay.date);
  const summaries = listWeeklySummaries([content]);
  const readings = content.visits.map(({property}) => ({
    ...buildOvitrapReading({eggCount: MAX_EGG_COUNT, installedOn: '2027-03-04'}),
    ovitrap: buildOvitrap({code: property.number}),
    property,
  }));
  return [
    buildFad01Document(content, context),
    buildLiraaDocument(content, context),
    buildFad07Document({week, agentName: null, summaries}, context),
    buildOvitrapDocument({week, settings: content.workDay, readings}, context),
  ];
}
