import {fireEvent, screen} from '@testing-library/react-native';
import type {Database} from '../../src/database/tables';
import {buildSample} from '../../test/factories';
import {
  enterText,
  openHomeLink,
  pressButton,
  pressControl,
  selectOption,
  triggerEvent,
} from '../../test/interactions';
import {renderApp} from '../../test/renderApp';
import {
  buildPastVisit,
  buildVisitSeed,
  listStoredVisits,
  PAST_WORK_DAY,
} from '../../test/visitRecords';

async function renderLabResults(samples = [buildSample()]) {
  const app = await renderApp(buildVisitSeed({visits: [buildPastVisit({samples})]}));
  await openHomeLink('Lab results');
  return app;
}

async function listStoredSamples(database: Database) {
  const [visit] = await listStoredVisits(database, PAST_WORK_DAY);
  return visit.samples;
}

async function searchSamples(text: string) {
  await pressButton('Search samples');
  await enterText('Tube, sample, address or agent', text);
}

describe('lab results', () => {
  it('groups the samples of a day under one heading', async () => {
    await renderLabResults([buildSample(), buildSample({tubeStart: 2})]);

    expect(screen.getAllByRole('heading', {name: 'Monday, 8 March'})).toHaveLength(1);
  });

  it('omits the name of the agent in Settings, whatever its case', async () => {
    const seedData = buildVisitSeed({visits: [buildPastVisit({samples: [buildSample()]})]});
    await renderApp({...seedData, settings: {agentName: 'ANA SOUZA'}});

    await openHomeLink('Lab results');

    expect(screen.getByRole('button', {name: /^Sample 1/})).not.toHaveTextContent(/Ana Souza/);
  });

  it('does not show a sample with no result as negative', async () => {
    await renderLabResults();

    expect(screen.getByRole('radio', {name: 'Negative'})).not.toBeChecked();
  });

  it.each([
    ['Positive', true],
    ['Negative', false],
  ])('stores %s with one tap', async (label, isPositive) => {
    const {database} = await renderLabResults();

    await selectOption(label);

    expect(await listStoredSamples(database)).toMatchObject([{isPositive, hasAlbopictus: false}]);
  });

  it('stores taps on two cards that land in the same frame', async () => {
    const {database} = await renderLabResults([buildSample(), buildSample({tubeStart: 2})]);
    const options = screen.getAllByRole('radio', {name: 'Negative'});

    await triggerEvent(() => options.forEach(option => fireEvent.press(option)));

    expect(await listStoredSamples(database)).toMatchObject([
      {isPositive: false},
      {isPositive: false},
    ]);
  });

  it('keeps the card in the queue after its result is entered', async () => {
    await renderLabResults();

    await selectOption('Positive');

    expect(screen.getByRole('radio', {name: 'Positive'})).toBeChecked();
  });

  it('lowers the waiting count with each result', async () => {
    await renderLabResults([buildSample(), buildSample({tubeStart: 2})]);
    await searchSamples('2');

    await selectOption('Positive');

    expect(screen.getByRole('radio', {name: 'Waiting · 1'})).toBeOnTheScreen();
  });

  it('drops the card from the queue when the screen opens again', async () => {
    await renderLabResults();
    await selectOption('Positive');
    await pressButton('Back');

    await openHomeLink('Lab results');

    expect(screen.getByText('No samples waiting')).toBeOnTheScreen();
  });

  it('records Ae. albopictus without making the sample positive', async () => {
    const {database} = await renderLabResults();
    await selectOption('Negative');

    await pressControl('checkbox', 'Ae. albopictus');

    expect(await listStoredSamples(database)).toMatchObject([
      {isPositive: false, hasAlbopictus: true},
    ]);
  });

  it('clears a result that was entered by mistake', async () => {
    const {database} = await renderLabResults([buildSample({isPositive: true})]);
    await selectOption('With result');

    await pressButton('Clear');

    expect(await listStoredSamples(database)).toMatchObject([{isPositive: null}]);
  });

  it('says when a search finds nothing', async () => {
    await renderLabResults();

    await searchSamples('99');

    expect(screen.getByText('No sample found')).toBeOnTheScreen();
  });

  it('opens the visit of a sample', async () => {
    await renderLabResults();

    await pressButton(/^Sample 1 · tube 1/);

    expect(screen.getByRole('heading', {name: 'Rua das Acácias, 148'})).toBeOnTheScreen();
  });

  it('does not show a result that a full disk kept from being stored', async () => {
    const {services} = await renderLabResults();
    services.faults.add('FULL_DISK');
    await selectOption('Positive');

    await pressButton('OK');

    expect(screen.getByRole('radio', {name: 'Positive'})).not.toBeChecked();
  });
});
