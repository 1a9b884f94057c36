import {screen} from '@testing-library/react-native';
import {findVisitsByIds, findWorkDayVisits} from '../../src/database/records/visitRecords';
import {getWorkDay} from '../../src/database/repositories/workDayRepository';
import {
  buildDepositCount,
  buildProperty,
  buildTreatment,
  buildVisit,
  buildWorkDay,
} from '../../test/factories';
import {
  enterText,
  pickDateTime,
  pressButton,
  pressControl,
  selectOption,
} from '../../test/interactions';
import {renderApp} from '../../test/renderApp';

const workDay = buildWorkDay();
const pastWorkDay = buildWorkDay({date: '2027-03-08'});
const properties = ['10', '12', '14'].map(number => buildProperty({street: 'Rua Ipê', number}));
const closedVisit = buildVisit({
  workDayId: workDay.id,
  propertyId: properties[0].id,
  entryTime: '09:10',
  pendingStatus: 'CLOSED',
});
const inspectedVisit = buildVisit({
  workDayId: workDay.id,
  propertyId: properties[1].id,
  entryTime: '08:05',
  depositCounts: [buildDepositCount({inspectedCount: 4})],
  treatment: buildTreatment({larvicideProduct: 'Bti', larvicideGrams: 1.5, treatedDepositCount: 1}),
});

async function openWorkDayDetail(visits = [closedVisit, inspectedVisit]) {
  const app = await renderApp({properties, workDays: [workDay, pastWorkDay], visits});
  await pressButton(/^Tuesday, 9 March/);
  return app;
}

async function chooseVisitAction(name: string) {
  await pressButton('Options for the visit to Rua Ipê, 10');
  await pressButton(name);
}

describe('the work day screen', () => {
  it('lists the visits by entry time', async () => {
    await openWorkDayDetail();

    const addresses = screen.getAllByText(/^Rua Ipê/).map(text => text.props.children);

    expect(addresses).toEqual(['Rua Ipê, 12', 'Rua Ipê, 10']);
  });

  it("shows the day's totals", async () => {
    await openWorkDayDetail();

    expect(screen.getByLabelText('Closed: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Deposits: 4')).toBeOnTheScreen();
    expect(screen.getByLabelText('Larvicide (g): 1.5')).toBeOnTheScreen();
  });

  it('marks a block as completed', async () => {
    const {database} = await openWorkDayDetail();

    await pressControl('checkbox', 'Block 12');

    expect(await getWorkDay(database, workDay.id)).toMatchObject({completedBlocks: ['12']});
  });

  it('shows an edited header', async () => {
    await openWorkDayDetail();
    await pressButton('Edit work day');
    await enterText('Neighbourhood', 'Centro');

    await pressButton('Save');

    expect(screen.getByRole('heading', {name: 'Centro'})).toBeOnTheScreen();
  });

  it('joins the work day to the one whose values it was given', async () => {
    await openWorkDayDetail([closedVisit, {...inspectedVisit, workDayId: pastWorkDay.id}]);
    await pressButton('Edit work day');
    await pickDateTime('Date', '2027-03-08');
    await pressButton('Save');

    await pressButton('Join them');

    expect(screen.getByText('Monday, 8 March')).toBeOnTheScreen();
    expect(screen.getByRole('heading', {name: '2 visits'})).toBeOnTheScreen();
  });

  it('deletes an empty work day', async () => {
    await openWorkDayDetail([]);
    await pressButton('Delete work day');

    await pressButton('Delete');

    expect(screen.getByText('Open your work day')).toBeOnTheScreen();
  });

  it('does not offer to delete a work day that has visits', async () => {
    await openWorkDayDetail();

    expect(screen.queryByRole('button', {name: 'Delete work day'})).toBeNull();
  });
});

describe('a visit on the work day screen', () => {
  it('opens for editing', async () => {
    await openWorkDayDetail();

    await pressButton(/^Rua Ipê, 12/);

    expect(screen.getByLabelText('B inspected')).toHaveDisplayValue('4');
  });

  it('moves to another work day', async () => {
    const {database} = await openWorkDayDetail();
    await chooseVisitAction('Move to another work day');

    await pressButton(/8 Mar 2027/);

    expect(await findWorkDayVisits(database, [pastWorkDay.id])).toMatchObject([
      {id: closedVisit.id},
    ]);
  });

  it('moves to a new work day', async () => {
    await openWorkDayDetail();
    await chooseVisitAction('Move to another work day');
    await pressButton(/^New work day/);
    await selectOption('DF');

    await pressButton('Open work day');

    expect(screen.getByText('Focus delimitation')).toBeOnTheScreen();
    expect(screen.getByText('Rua Ipê, 10')).toBeOnTheScreen();
  });

  it('keeps its past date and cycle when it moves to a new work day', async () => {
    const source = buildWorkDay({date: '2027-01-08', cycle: 6, cycleYear: 2026});
    await renderApp({
      properties,
      workDays: [source],
      visits: [{...closedVisit, workDayId: source.id}],
    });
    await pressButton('New visit');
    await pickDateTime('Date', '2027-01-08');
    await enterText('Cycle', '6');
    await pressButton('Open work day');
    await chooseVisitAction('Move to another work day');
    await pressButton(/^New work day/);
    await selectOption('DF');

    await pressButton('Open work day');

    expect(screen.getByText('Friday, 8 January')).toBeOnTheScreen();
    expect(screen.getByText(/^Cycle 6\/2026/)).toBeOnTheScreen();
  });

  it('moves to another property', async () => {
    await openWorkDayDetail();
    await chooseVisitAction('Move to another property');

    await pressButton(/^Rua Ipê, 14/);

    expect(screen.getByLabelText('Options for the visit to Rua Ipê, 14')).toBeOnTheScreen();
  });

  it('moves back on Undo', async () => {
    const {database} = await openWorkDayDetail();
    await chooseVisitAction('Move to another work day');
    await pressButton(/8 Mar 2027/);

    await pressButton('Undo');

    expect(await findVisitsByIds(database, [closedVisit.id])).toMatchObject([
      {workDayId: workDay.id},
    ]);
  });

  it.each([
    ['Delete', '1 visit'],
    ['Cancel', '2 visits'],
  ])('after "%s" in the deletion dialog leaves %s', async (answer, heading) => {
    await openWorkDayDetail();
    await chooseVisitAction('Delete visit');

    await pressButton(answer);

    expect(screen.getByRole('heading', {name: heading})).toBeOnTheScreen();
  });
});
