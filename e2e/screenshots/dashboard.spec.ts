import {expect} from '@playwright/test';
import {completeSetup, failStalledRead, failStalledWrite} from '../support/commonSteps';
import {defineScreenshots, type ScreenshotContext} from '../support/screenshots';

const CARD_TITLES = {
  deposits: 'dashboard.deposits.title',
  ranking: 'dashboard.ranking.title',
  trend: 'dashboard.trend.title',
  'container-types': 'dashboard.containerTypes.title',
  pending: 'dashboard.indices.pendingIndex',
  products: 'dashboard.products.title',
  positives: 'dashboard.counts.positivePropertyCount',
} as const;

/** A survey and a treatment day, with deposit totals of five digits. */
const MIXED_ACTIVITY_CSV = [
  'Localidade;Data;Ciclo;Atividade;Agente;Quarteirão;Logradouro;Número;Tipo;Hora;A2;B;D1;Amostra inicial;Amostra final;Amostras positivas',
  'Centro;01/03/2027;2;LI;Bruno Lima;1;Rua A;1;PE;08:00;800;3000;9000;;;',
  'Centro;01/03/2027;2;LI;Bruno Lima;1;Rua A;2;PE;08:20;;;9000;1;1;1',
  'Bela Vista;08/03/2027;2;T;Ana Souza;2;Rua B;1;R;08:00;2;1;;;;',
].join('\n');

async function waitForCards(context: ScreenshotContext) {
  await expect(context.preview.getHeading(context.t('dashboard.deposits.title'))).toBeVisible();
}

async function openDashboard(context: ScreenshotContext, dataset: 'demo' | 'long-names' = 'demo') {
  await context.preview.openApp({dataset});
  await context.preview.openHomeLink(context.t('home.links.Dashboard'));
  await waitForCards(context);
}

async function captureCards(context: ScreenshotContext, prefix: string) {
  for (const [name, titleKey] of Object.entries(CARD_TITLES)) {
    await context.preview
      .getHeading(context.t(titleKey))
      .evaluate(heading => heading.parentElement?.scrollIntoView());
    await context.captureState(`${prefix}-${name}`);
  }
}

defineScreenshots('dashboard cards', async context => {
  const {preview, t, captureState, captureAllWidths} = context;
  await openDashboard(context);
  await captureAllWidths('dashboard');

  await preview.pressButton(new RegExp(`^${t('terms.indices.buildingInfestationIndex')}`));
  await captureState('dashboard-explanation');
  await preview.pressButton(t('common.actions.close'));

  await captureCards(context, 'dashboard');
  await preview.pressButton(new RegExp(t('dashboard.positives.seeAll', {totalCount: '\\d+'})));
  await captureState('dashboard-positive-list');
});

defineScreenshots('dashboard filters', async context => {
  const {preview, t, captureState} = context;
  await openDashboard(context);
  for (const name of ['agent', 'activity', 'cycle', 'neighbourhood'] as const) {
    await preview.pressButton(t(`dashboard.filters.names.${name}`));
    await captureState(`dashboard-filter-${name}`);
    await preview.pressButton(t('common.actions.close'));
  }

  await preview.pressButton(/^Jardim Aurora/);
  await waitForCards(context);
  await captureState('dashboard-filtered');

  await preview.pressButton(t('dashboard.filters.names.period'));
  await captureState('dashboard-filter-period');
  await preview.pickDateTime(t('dashboard.period.startDate'), '2026-05-10');
  await preview.pickDateTime(t('dashboard.period.endDate'), '2026-05-01');
  await preview.pressButton(t('dashboard.period.apply'));
  await captureState('dashboard-filter-period-invalid');
  await preview.pickDateTime(t('dashboard.period.endDate'), '2026-05-20');
  await preview.pressButton(t('dashboard.period.apply'));
  await expect(preview.getText(t('dashboard.noResults.title'))).toBeVisible();
  await captureState('dashboard-no-results');

  await preview.pressButton(t('fileExport.exportCsv'));
  await expect(preview.getText(t('fileExport.empty.visits.title'))).toBeVisible();
  await captureState('export-no-visits');
});

defineScreenshots('dashboard loading and export', async context => {
  const {preview, t, captureState} = context;
  await preview.openApp();
  await preview.enableFault('READ_STALL');
  await preview.openHomeLink(t('home.links.Dashboard'));
  await captureState('dashboard-loading');

  await failStalledRead(preview, t);
  await captureState('dashboard-error');
  await preview.pressButton(t('dashboard.filters.names.neighbourhood'));
  await captureState('dashboard-filter-error');
  await preview.pressButton(t('common.actions.close'));
  await preview.disableFault('READ_FAILURE');
  await preview.pressButton(t('common.actions.retry'));
  await waitForCards(context);

  await preview.enableFault('WRITE_STALL');
  await preview.pressButton(t('fileExport.exportXlsx'));
  await captureState('export-progress');
  await failStalledWrite(preview, t);
  await captureState('export-error');

  await preview.disableFault('FULL_DISK');
  await preview.pressButton(t('common.actions.ok'));
  await preview.downloadFile(t('fileExport.exportXlsx'));
  await captureState('export-success');
});

defineScreenshots('dashboard before and after an import', async context => {
  const {preview, t, captureState} = context;
  await preview.openApp({dataset: 'empty'});
  await completeSetup(preview, t);
  await preview.openHomeLink(t('home.links.Dashboard'));
  await expect(preview.getText(t('dashboard.empty.message'))).toBeVisible();
  await captureState('dashboard-empty');

  await preview.pressButton(t('dashboard.empty.importFiles'));
  await preview.uploadFiles(t('fileImport.chooseFiles'), [
    {name: 'visits.csv', buffer: Buffer.from(MIXED_ACTIVITY_CSV)},
  ]);
  await preview.pressButton(t('fileImport.import'));
  await waitForCards(context);
  await captureState('dashboard-mixed');
  await captureCards(context, 'dashboard-mixed');
});

defineScreenshots('dashboard with long names', async context => {
  await context.preview.page.setViewportSize({width: 320, height: 640});
  await openDashboard(context, 'long-names');
  await captureCards(context, 'dashboard-long');
});
