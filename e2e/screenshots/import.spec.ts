import {expect} from '@playwright/test';
import {buildAgentBackup, buildFile, downloadBackup} from '../support/backupFiles';
import {failStalledWrite} from '../support/commonSteps';
import {defineScreenshots, type ScreenshotContext} from '../support/screenshots';

const PROPERTY_LIST = [
  'Bairro;Rua;Nº;Tipo;Moradores;CEP;Responsável',
  'Vila Nova;Rua do Ipê;12;R;;35000-000;Maria',
  'Vila Nova;Rua do Ipê;18;C;;35000-000;José',
  'Vila Nova;;24;R;2;35000-000;Rita',
  'Vila Nova;Rua do Ipê;30;Chácara;3;35000-000;Davi',
].join('\n');

const REVISED_LIST = 'Bairro;Quadra;Rua;Nº;Tipo;Moradores\nVila Nova;31;Rua do Ipê;12;C;4';

function openImport({preview, t}: ScreenshotContext) {
  return preview.pressButton(new RegExp(`^${t('backup.importLink.title')}`));
}

defineScreenshots('import of backups', async context => {
  const {preview, t, captureState, captureAllWidths} = context;
  await preview.openApp();
  const ownBackupText = await downloadBackup(preview, t);
  await openImport(context);
  await captureAllWidths('import-start');

  await preview.enableFault('READ_STALL');
  await preview.uploadFiles(t('fileImport.chooseFiles'), [buildFile('own.json', ownBackupText)]);
  await expect(preview.getText(t('fileImport.reading', {count: 1}))).toBeVisible();
  await captureState('import-reading');
  await preview.disableFault('READ_STALL');
  await expect(preview.getText(t('fileImport.nothingNew'))).toBeVisible();
  await captureState('import-nothing-new');

  await preview.uploadFiles(t('fileImport.replaceFiles'), [buildAgentBackup(ownBackupText)]);
  await expect(preview.getText(/Bruno Lima/)).toBeVisible();
  await captureAllWidths('import-preview');
  await preview.getText(t('fileImport.settingsKept')).scrollIntoViewIfNeeded();
  await captureState('import-notices');
  await preview.pressButton(new RegExp(`^${t('fileImport.recordCounts.visits', {count: 3})}`));
  await captureState('import-kept-records');
  await preview.pressButton(t('common.actions.close'));

  await preview.enableFault('WRITE_STALL');
  await preview.pressButton(t('fileImport.import'));
  await captureState('import-busy');
  await failStalledWrite(preview, t);
  await captureState('import-error');
  await preview.disableFault('FULL_DISK');
  await preview.pressButton(t('common.actions.ok'));
  await preview.pressButton(t('fileImport.import'));
  await expect(preview.getText(t('fileImport.success'))).toBeVisible();
  await captureState('import-success');
});

defineScreenshots('import of spreadsheets', async context => {
  const {preview, t, captureState} = context;
  await preview.openApp();
  await preview.openHomeLink(t('home.links.Settings'));
  await openImport(context);
  await preview.uploadFiles(t('fileImport.chooseFiles'), [
    buildFile('RG Vila Nova.csv', PROPERTY_LIST, 'latin1'),
    buildFile('Tubito-backup_2027-03-08_17-02_Bruno-Lima.json', '{"format":"tubito-backup",'),
  ]);
  await expect(preview.getText(t('fileImport.errors.notUtf8'))).toBeVisible();
  await captureState('import-rejected');

  const listFile = buildFile('RG Vila Nova.csv', PROPERTY_LIST);
  await preview.uploadFiles(t('fileImport.chooseOtherFiles'), [listFile]);
  await preview.enterText(t('terms.block'), '31');
  await captureState('import-default-block');
  await preview.pressButton(t('fileImport.defaultBlock.submit'));
  await expect(preview.getButton(t('fileImport.importValidRows'))).toBeVisible();
  await captureState('import-spreadsheet');
  await preview.pressButton(t('fileImport.invalidRows.message', {count: 2}));
  await captureState('import-invalid-rows');
  await preview.pressButton(t('common.actions.close'));
  await preview.pressButton(t('fileImport.importValidRows'));
  await preview.pressButton(t('common.actions.dismiss'));

  await openImport(context);
  await preview.uploadFiles(t('fileImport.chooseFiles'), [buildFile('RG 2.csv', REVISED_LIST)]);
  await preview.pressButton(new RegExp(`^${t('fileImport.recordCounts.properties', {count: 1})}`));
  await captureState('import-differences');
  await preview.pressButton(t('common.actions.close'));

  const invalidList = REVISED_LIST + '\nVila Nova;31;Rua do Ipê;;R;2'.repeat(40);
  await preview.uploadFiles(t('fileImport.replaceFiles'), [buildFile('RG 3.csv', invalidList)]);
  await preview.pressButton(t('fileImport.invalidRows.message', {count: 40}));
  await captureState('import-long-list');
});

defineScreenshots('import with long names', async context => {
  const {preview, t, captureState} = context;
  await preview.openApp({dataset: 'long-names'});
  const ownBackupText = await downloadBackup(preview, t);
  const futureText = ownBackupText.replace(
    /"exportedAt":\d+/,
    `"exportedAt":${Date.UTC(2028, 2, 9)}`,
  );
  const agentName = 'Maria Aparecida da Conceição Albuquerque dos Santos Nascimento';
  await openImport(context);
  await preview.uploadFiles(t('fileImport.chooseFiles'), [
    buildAgentBackup(futureText, agentName),
    buildAgentBackup(ownBackupText),
  ]);
  await expect(preview.getText(t('fileImport.file.futureDate'))).toBeVisible();
  await captureState('import-long-text');
  await preview.pressButton(new RegExp(`^${t('fileImport.recordCounts.ovitraps', {count: 1})}`));
  await captureState('import-renamed-codes');
});
