import fs from 'node:fs';
import type {TFunction} from 'i18next';
import type {Preview} from './Preview';

type Row = Record<string, unknown>;

const LATER_TIMESTAMP = new Date('2027-03-09T18:00:00-03:00').getTime();

export function buildFile(name: string, text: string, encoding: BufferEncoding = 'utf8') {
  return {name, buffer: Buffer.from(text, encoding)};
}

/** Opens Settings from Home and returns the text of a backup. */
export async function downloadBackup(preview: Preview, t: TFunction) {
  await preview.openHomeLink(t('home.links.Settings'));
  const {path} = await preview.downloadFile(new RegExp(`^${t('backup.destinations.SHARE.title')}`));
  await preview.pressButton(t('common.actions.dismiss'));
  return fs.readFileSync(path, 'utf8');
}

/** Turns this phone's backup into another agent's, with a case of each kind of merge notice. */
export function buildAgentBackup(ownBackupText: string, agentName = 'Bruno Lima') {
  const backup = JSON.parse(ownBackupText);

  function changeRow(tableName: string, rowIndex: number, changes: Row) {
    const {columns, rows} = backup.tables[tableName];
    const row = rows[rowIndex].map(
      (value: unknown, index: number) => changes[columns[index]] ?? value,
    );
    rows[changes.id ? rows.length : rowIndex] = row;
  }

  const deletion = {deletedAt: LATER_TIMESTAMP, updatedAt: LATER_TIMESTAMP};
  changeRow('settings', 0, {agentName});
  changeRow('visits', 0, deletion);
  changeRow('properties', 1, deletion);
  changeRow('properties', 5, {id: 'same-address'});
  changeRow('ovitraps', 0, {id: 'same-code'});
  for (const index of [1, 2, 3]) {
    changeRow('visits', index, {entryTime: '06:30', updatedAt: 1});
    changeRow('visits', index + 3, {entryTime: '06:30', updatedAt: LATER_TIMESTAMP});
  }
  for (let index = 10; index < 128; index += 1) {
    changeRow('visits', index, {id: `new-visit-${index}`});
  }
  return buildFile('Tubito-backup.json', JSON.stringify(backup));
}
