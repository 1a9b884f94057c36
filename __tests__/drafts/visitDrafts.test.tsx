import {screen} from '@testing-library/react-native';
import {listDrafts} from '../../src/database/repositories/draftRepository';
import {buildSample} from '../../test/factories';
import {
  enterText,
  openHomeLink,
  pressAndroidBack,
  pressButton,
  selectOption,
} from '../../test/interactions';
import {launchApp, restartApp} from '../../test/renderApp';
import {buildPastVisit, listStoredVisits, PAST_WORK_DAY} from '../../test/visitRecords';
import {renderNewVisit, renderPastVisit, startVisit} from '../../test/visitScreens';

async function renderFilledVisit() {
  const app = await renderNewVisit();
  await enterText('A2 inspected', '4');
  return app;
}

async function restartWithDraft() {
  const app = await renderFilledVisit();
  await restartApp(app.services);
  return app;
}

describe('a visit draft after the process is killed', () => {
  it('resumes from Home with all of its input', async () => {
    const {services} = await renderFilledVisit();
    await enterText('Larvicide quantity in grams', '0,');
    await pressButton('Add sample');
    await restartApp(services);

    await pressButton('Resume');

    expect(screen.getByLabelText('A2 inspected')).toHaveDisplayValue('4');
    expect(screen.getByLabelText('Larvicide quantity in grams')).toHaveDisplayValue('0,');
    expect(screen.getByLabelText('Initial tube')).toHaveDisplayValue('1');
  });

  it.each([
    ['148', '4'],
    ['152', '0'],
  ])('opens a new visit to no. %s with a count of %s', async (number, expectedCount) => {
    await restartWithDraft();
    await openHomeLink('Properties');

    await startVisit(number);

    expect(screen.getByLabelText('A2 inspected')).toHaveDisplayValue(expectedCount);
  });

  it('is saved the next day with the work day, time and location at which it was filled', async () => {
    const {database, services} = await renderFilledVisit();
    screen.unmount();
    services.clock.shiftWallClock(25 * 60 * 60 * 1000);
    services.locationProvider.emitPosition({latitude: -21, longitude: -45});
    await launchApp(services);
    await pressButton('Resume');

    await pressButton('Save visit');

    expect(await listStoredVisits(database)).toMatchObject([
      {entryTime: '09:42', latitude: -19.91852},
    ]);
  });

  it('keeps a lab result that was entered before it is resumed', async () => {
    const {database, services} = await renderPastVisit({
      visits: [buildPastVisit({samples: [buildSample()]})],
    });
    await enterText('A2 inspected', '4');
    await restartApp(services);
    await openHomeLink('Lab results');
    await selectOption('Positive');
    await pressButton('Back');
    await pressButton('Resume');

    await pressButton('Save visit');

    expect(await listStoredVisits(database, PAST_WORK_DAY)).toMatchObject([
      {depositCounts: [{inspectedCount: 4}], samples: [{isPositive: true}]},
    ]);
  });

  it('can be discarded from Home', async () => {
    const {database} = await restartWithDraft();
    await pressButton('Discard');

    await pressButton('Discard');

    expect(await listDrafts(database)).toEqual([]);
  });

  it('asks before Back discards it', async () => {
    await restartWithDraft();
    await pressButton('Resume');

    await pressAndroidBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a visit draft is deleted', () => {
  it('when the visit is saved', async () => {
    const {database} = await renderFilledVisit();

    await pressButton('Save visit');

    expect(await listDrafts(database)).toEqual([]);
  });

  it('when the input is discarded', async () => {
    const {database} = await renderFilledVisit();
    await pressButton('Back');

    await pressButton('Discard');

    expect(await listDrafts(database)).toEqual([]);
  });

  it('when the input returns to the prefilled values', async () => {
    const {database} = await renderFilledVisit();

    await enterText('A2 inspected', '0');

    expect(await listDrafts(database)).toEqual([]);
  });
});
