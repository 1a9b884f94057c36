import {screen} from '@testing-library/react-native';
import {millisecondsInDay} from 'date-fns/constants';
import {saveBulletin} from '../../src/database/repositories/bulletinRepository';
import {findCurrentWorkDay} from '../../src/database/repositories/workDayRepository';
import {
  buildOvitrap,
  buildProperty,
  buildSample,
  buildVisit,
  buildWorkDay,
  TEST_TODAY,
} from '../../test/factories';
import {pressButton, setAppState} from '../../test/interactions';
import {renderApp, restartApp} from '../../test/renderApp';
import type {TestServices} from '../../test/testServices';

const workDay = buildWorkDay();
const properties = ['10', '12', '14', '16'].map(number => buildProperty({number}));
const visits = [
  {pendingStatus: 'CLOSED' as const},
  {samples: [buildSample({tubeStart: 1, isPositive: true}), buildSample({tubeStart: 2})]},
  {},
].map((visit, index) =>
  buildVisit({...visit, workDayId: workDay.id, propertyId: properties[index].id}),
);
const records = {properties, workDays: [workDay], visits, ovitraps: [buildOvitrap()]};

async function shiftDate(services: TestServices, dayCount: number) {
  services.clock.shiftWallClock(dayCount * millisecondsInDay);
  await setAppState('active');
}

describe('Home', () => {
  it("counts today's visits, pending visits and samples", async () => {
    await renderApp(records);

    expect(screen.getByLabelText('Visits today: 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pending: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Samples: 2')).toBeOnTheScreen();
  });

  it('labels a count of 1 in the singular', async () => {
    await renderApp({...records, settings: {language: 'pt-BR'}});

    expect(screen.getByText('Pendente')).toBeOnTheScreen();
  });

  it('offers another work day while one is open', async () => {
    await renderApp(records);

    await pressButton('Open another work day');

    expect(screen.getByRole('heading', {name: 'Work day'})).toBeOnTheScreen();
  });

  it("leaves out another agent's visits", async () => {
    await renderApp({...records, settings: {agentName: 'Elza Rocha'}});

    expect(screen.getByLabelText('Visits today: 0')).toBeOnTheScreen();
  });

  it('says that an open work day has no visits yet', async () => {
    await renderApp({workDays: [workDay]});

    expect(screen.getByText('No visits yet today.')).toBeOnTheScreen();
  });

  it('shows the progress of the current block', async () => {
    await renderApp(records);

    expect(screen.getByText('3 of 4 properties')).toBeOnTheScreen();
  });

  it.each([
    ['Properties', /1 to recover/],
    ['Ovitraps', /1 to read/],
    ['Dashboard', /50\.0%/],
    ['Lab results', /1 sample awaits a result/],
  ])('shows the live figure of %s', async (name, figure) => {
    await renderApp(records);

    expect(screen.getByRole('button', {name})).toHaveTextContent(figure);
  });

  it('updates the index after a visit is deleted on another screen', async () => {
    await renderApp(records);
    await pressButton(/^Tuesday, 9 March/);
    await pressButton('Options for the visit to Rua das Acácias, 14');
    await pressButton('Delete visit');
    await pressButton('Delete');

    await pressButton('Back');

    expect(screen.getByText('Your index: 100.0%')).toBeOnTheScreen();
  });

  it('counts the outdated bulletins', async () => {
    const {database, services} = await renderApp(records);
    await saveBulletin(database, {
      workDayId: workDay.id,
      kind: 'FAD01',
      generatedAt: 1,
      contentHash: 'hash of earlier content',
    });

    await restartApp(services);

    expect(screen.getByText('1 outdated')).toBeOnTheScreen();
  });

  it('goes from "New visit" straight to Properties when a work day is open', async () => {
    await renderApp({workDays: [workDay]});

    await pressButton('New visit');

    expect(screen.getByRole('heading', {name: 'Properties'})).toBeOnTheScreen();
  });

  it('loads again after a failed read', async () => {
    const {services} = await renderApp(records);
    services.faults.add('READ_FAILURE');
    await shiftDate(services, 1);
    services.faults.clear();

    await pressButton('Try again');

    expect(screen.getByText('Open your work day')).toBeOnTheScreen();
  });
});

describe('Home with two work days', () => {
  const otherWorkDay = buildWorkDay({neighbourhood: 'Centro'});
  const seedData = {
    ...records,
    workDays: [workDay, otherWorkDay],
    visits: [...visits, buildVisit({workDayId: otherWorkDay.id, propertyId: properties[3].id})],
    settings: {lastOpenedWorkDayId: workDay.id},
  };

  it('counts the visits of both', async () => {
    await renderApp(seedData);

    expect(screen.getByLabelText('Visits today: 4')).toBeOnTheScreen();
  });

  it('directs new visits to the one that is pressed', async () => {
    const {database} = await renderApp(seedData);

    await pressButton(/^Centro/);

    expect(await findCurrentWorkDay(database, TEST_TODAY)).toEqual(otherWorkDay);
  });
});

describe('Home when the date changes', () => {
  it('rolls over at midnight while it is open', async () => {
    const {services} = await renderApp(records);

    services.clock.elapseTime(millisecondsInDay);

    expect(await screen.findByText('No visits yet today.')).toBeOnTheScreen();
  });

  it.each([-1, 1, 365])('asks for a work day after a shift of %i days', async dayCount => {
    const {services} = await renderApp(records);
    await shiftDate(services, dayCount);

    await pressButton('New visit');

    expect(screen.getByRole('heading', {name: 'Work day'})).toBeOnTheScreen();
  });
});
