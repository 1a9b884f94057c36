import {listWeekWorkDayIds} from '../../../database/repositories/bulletinListRepository';
import {loadBulletinContents} from '../../../database/repositories/bulletinRepository';
import {listReadingsWithOvitraps} from '../../../database/repositories/ovitrapReadingRepository';
import {getSettings} from '../../../database/repositories/settingsRepository';
import type {Database} from '../../../database/tables';
import {computeContentHash} from '../../../domain/bulletins/bulletinContent';
import {listWeeklySummaries} from '../../../domain/bulletins/weeklySummaries';
import type {BulletinKind} from '../../../domain/codes';
import type {EpidemiologicalWeek} from '../../../domain/dates';
import type {Bulletin} from '../../../domain/records';
import {buildFad01Document} from '../../../formats/bulletins/fad01/buildFad01Document';
import {buildFad07Document} from '../../../formats/bulletins/fad07/buildFad07Document';
import type {PrintContext} from '../../../formats/bulletins/html/formDocument';
import {buildLiraaDocument} from '../../../formats/bulletins/liraa/buildLiraaDocument';
import {buildOvitrapDocument} from '../../../formats/bulletins/ovitrap/buildOvitrapDocument';
import type {PdfDocument} from '../../../services/pdf/renderPdf';
import {UserFacingError} from '../../../shared/utils/errors';

interface BulletinRequest {
  kind: BulletinKind;
  workDayId: string;
}

interface WeeklySummaryRequest {
  kind: 'FAD07';
  week: EpidemiologicalWeek;
  /** Null for all agents. */
  agentName: string | null;
}

interface OvitrapBulletinRequest {
  kind: 'OVITRAPS';
  week: EpidemiologicalWeek;
}

export type PdfRequest = BulletinRequest | WeeklySummaryRequest | OvitrapBulletinRequest;

interface PreparedPdf {
  pdfDocument: PdfDocument;
  /** The record to store once the render succeeds. The weekly forms have no state. */
  bulletin?: Bulletin;
}

const BULLETIN_BUILDERS = {FAD01: buildFad01Document, LIRAA: buildLiraaDocument};

async function prepareBulletin(
  database: Database,
  {kind, workDayId}: BulletinRequest,
  context: PrintContext,
): Promise<PreparedPdf> {
  const [content] = await loadBulletinContents(database, [workDayId]);
  const contentHash = computeContentHash(content);
  return {
    pdfDocument: BULLETIN_BUILDERS[kind](content, context),
    bulletin: {workDayId, kind, generatedAt: context.generatedAt, contentHash},
  };
}

async function prepareWeeklySummary(
  database: Database,
  {week, agentName}: WeeklySummaryRequest,
  context: PrintContext,
): Promise<PreparedPdf> {
  const workDayIds = await listWeekWorkDayIds(database, week, agentName);
  const summaries = listWeeklySummaries(await loadBulletinContents(database, workDayIds));
  return {pdfDocument: buildFad07Document({week, agentName, summaries}, context)};
}

async function prepareOvitrapBulletin(
  database: Database,
  {week}: OvitrapBulletinRequest,
  context: PrintContext,
): Promise<PreparedPdf> {
  const readings = await listReadingsWithOvitraps(database, week);
  if (readings.length === 0) {
    throw new UserFacingError(`No readings from ${week.startDate} to ${week.endDate}`, {
      key: 'bulletins.errors.noReadings',
      values: {weekNumber: week.weekNumber},
    });
  }
  const settings = await getSettings(database);
  return {pdfDocument: buildOvitrapDocument({week, settings, readings}, context)};
}

/** Reads the data of a form and builds its HTML. */
export function preparePdf(
  database: Database,
  request: PdfRequest,
  context: PrintContext,
): Promise<PreparedPdf> {
  switch (request.kind) {
    case 'FAD07':
      return prepareWeeklySummary(database, request, context);
    case 'OVITRAPS':
      return prepareOvitrapBulletin(database, request, context);
    default:
      return prepareBulletin(database, request, context);
  }
}
