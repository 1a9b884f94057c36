import {expect} from '@playwright/test';
import {buildFile, downloadBackup} from '../support/backupFiles';
import {failStalledWrite} from '../support/commonSteps';
import {defineScreenshots} from '../support/screenshots';

defineScreenshots('backup reminder and export', async ({preview, t, captureState}) => {
  const shareButtonName = new RegExp(`^${t('backup.destinations.SHARE.title')}`);
  await preview.openApp();
  await preview.page.clock.setSystemTime(new Date('2027-03-22T08:00:00-03:00'));
  const reminder = preview.getButton(t('backup.reminder.message', {dayCount: 7}));
  await reminder.scrollIntoViewIfNeeded();
  await captureState('backup-reminder');
  await reminder.click();
  await captureState('backup-destinations');

  await preview.enableFault('WRITE_STALL');
  await preview.pressButton(shareButtonName);
  await captureState('backup-busy');
  await failStalledWrite(preview, t);
  await captureState('backup-error');
  await preview.disableFault('FULL_DISK');
  await preview.pressButton(t('common.actions.ok'));

  await preview.openHomeLink(t('home.links.Settings'));
  await expect(preview.getText(t('backup.status.overdue'))).toBeVisible();
  await captureState('backup-overdue');
  await preview.downloadFile(shareButtonName);
  await expect(preview.getText(t('backup.status.overdue'))).toBeHidden();
  await captureState('backup-success');
});

defineScreenshots('backup restore', async ({preview, t, captureState, captureAllWidths}) => {
  await preview.openApp();
  const backupText = await downloadBackup(preview, t);
  const backupFile = buildFile('Tubito-backup.json', backupText);
  const lostKeyUrl = `/?fault=KEY_LOSS&language=${preview.language}`;
  await preview.page.goto(lostKeyUrl);
  await expect(preview.getText(t('backup.databaseError.title'))).toBeVisible();
  await captureAllWidths('restore-lost-key');

  await preview.uploadFiles(t('setup.restore'), [buildFile('cut.json', backupText.slice(0, 900))]);
  await expect(preview.getText(t('backup.errors.damaged'))).toBeVisible();
  await captureState('restore-error');
  await preview.pressButton(t('common.actions.ok'));
  await preview.uploadFiles(t('setup.restore'), [backupFile]);
  await expect(preview.getButton(t('backup.restore.confirm'))).toBeVisible();
  await captureState('restore-confirm');
  await preview.pressButton(t('backup.restore.confirm'));
  await expect(preview.getText(t('backup.restore.success'))).toBeVisible();
  await captureState('restore-success');

  await preview.page.goto(lostKeyUrl);
  await preview.pressButton(t('backup.reset.action'));
  await captureState('restore-start-again');
  await preview.pressButton(t('backup.reset.confirm'));
  await expect(preview.getButton(t('setup.start'))).toBeVisible();
  await preview.pressButton(t('setup.restore'));
  await preview.uploadFiles(t('fileImport.chooseFiles'), [backupFile]);
  await expect(preview.getButton(t('fileImport.import'))).toBeVisible();
  await captureState('restore-first-run');
});
