import type {Faults} from '../../dev/fakes/faults';
import type {VisitFilter} from '../../src/domain/indicators/VisitFilter';
import {exportCsv} from '../../src/features/export/utils/exportVisits';
import {createExportContext} from '../../test/exportedFiles';
import {
  buildVisitRecords,
  describeSurvey,
  type VisitDescription,
} from '../../test/indicatorRecords';
import {parseCsvRows} from '../../test/spreadsheetSupport';

async function exportText(descriptions: VisitDescription[], filter: VisitFilter = {}) {
  const context = await createExportContext(buildVisitRecords(descriptions));
  const [path] = await exportCsv(context, filter);
  return context.fileSystem.readText(path);
}

describe('exportCsv', () => {
  it('orders the rows by date, agent and entry time', async () => {
    const text = await exportText([
      {entryTime: '07:00', workDay: {agentName: 'Bruno Lima'}},
      {entryTime: '10:00'},
      {entryTime: '09:00'},
      {entryTime: '16:00', workDay: {date: '2027-03-08', agentName: 'Carla Dias'}},
    ]);

    expect(parseCsvRows(text).map(row => row.Number)).toEqual(['4', '3', '2', '1']);
  });

  it('writes each visit once across several pages', async () => {
    const text = await exportText(describeSurvey(450, 0));

    const expectedNumbers = Array.from({length: 450}, (_item, index) => String(index + 1));
    expect(parseCsvRows(text).map(row => row.Number)).toEqual(expectedNumbers);
  });

  it('carries a deleted visit in the merge data, also when its property is deleted', async () => {
    const deletedVisit = {deletedAt: 1, property: {street: 'Rua Extinta', deletedAt: 1}};

    const text = await exportText([{}, deletedVisit], {neighbourhood: 'Jardim Aurora'});

    expect(parseCsvRows(text)).toHaveLength(1);
    expect(text).toContain('Rua Extinta');
  });

  it('does not disclose a deleted visit outside the filter', async () => {
    const deletedVisit = {deletedAt: 1, property: {neighbourhood: 'Centro'}};

    const text = await exportText([{}, deletedVisit], {neighbourhood: 'Jardim Aurora'});

    expect(text).not.toContain('Centro');
  });

  it('keeps a street named like a formula as text', async () => {
    const text = await exportText([{property: {street: '=1+1'}}]);

    expect(parseCsvRows(text)).toMatchObject([{Street: "'=1+1"}]);
  });

  it('keeps the filtered neighbourhood’s path characters out of the file name', async () => {
    const neighbourhood = '../São "José" 🦟';
    const context = await createExportContext(buildVisitRecords([{property: {neighbourhood}}]));

    const [path] = await exportCsv(context, {neighbourhood});

    expect(path).toMatch(/^\/cache\/exports\/[\w-]+\/Visits_2027-03-09_Sao-Jose_Ana-Souza\.csv$/);
  });

  it('names the file after the filtered activity and cycle', async () => {
    const context = await createExportContext(buildVisitRecords([{}]));

    const [path] = await exportCsv(context, {activity: 'LI_T', cycle: {cycle: 2, cycleYear: 2027}});

    expect(path).toContain('/Visits_2027-03-09_LI-T_2-2027_Ana-Souza.csv');
  });

  it('deletes the partial file when the disk fills after the first page', async () => {
    const faults: Faults = new Set();
    const context = await createExportContext(buildVisitRecords(describeSurvey(450, 0)), faults);
    context.reportProgress = async () => {
      faults.add('FULL_DISK');
    };

    await expect(exportCsv(context, {})).rejects.toThrow('ENOSPC');

    expect(context.fileSystem.listPaths()).toEqual([]);
  });
});
