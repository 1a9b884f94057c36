import {fireEvent, screen, within} from '@testing-library/react-native';
import {renderDashboard} from '../../test/dashboardScreen';
import {buildDepositCount, buildSample, buildTreatment} from '../../test/factories';
import {
  buildVisitRecords,
  describePositiveVisit,
  describeSurvey,
} from '../../test/indicatorRecords';
import {
  openHomeLink,
  pressAndroidBack,
  pressButton,
  selectOption,
  triggerEvent,
} from '../../test/interactions';
import {renderApp} from '../../test/renderApp';

const SEVEN_NEIGHBOURHOODS = [...'ABCDEFG'].map(letter => ({
  property: {neighbourhood: `Setor ${letter}`},
}));

describe('headline figures', () => {
  it.each([
    {inspectedCount: 1740, positiveCount: 72, expectedIndex: '4.1%'},
    {inspectedCount: 101, positiveCount: 4, expectedIndex: '4.0%'},
  ])(
    'shows $expectedIndex and risk for $positiveCount of $inspectedCount',
    async ({inspectedCount, positiveCount, expectedIndex}) => {
      await renderDashboard(describeSurvey(inspectedCount, positiveCount));

      expect(
        screen.getByLabelText(`Building Infestation Index: ${expectedIndex}`),
      ).toBeOnTheScreen();
      // One pill is the headline's, and the other is the only neighbourhood's.
      expect(screen.getAllByText('Risk')).toHaveLength(2);
    },
  );

  it('shows a dash for each index when no property was inspected', async () => {
    await renderDashboard([{pendingStatus: 'CLOSED'}]);

    expect(
      screen.getAllByLabelText(/^(Building Infestation|Breteau|Container) Index: —$/),
    ).toHaveLength(3);
  });

  it('adds the surveys-only figure when there are treatment days too', async () => {
    await renderDashboard([
      ...describeSurvey(2, 1),
      ...describeSurvey(2, 0, {workDay: {activity: 'T'}}),
    ]);

    expect(screen.getByLabelText('Building Infestation Index: 25.0%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Index in surveys only: 50.0%')).toBeOnTheScreen();
  });

  it('does not rate treatment days as satisfactory', async () => {
    await renderDashboard([{workDay: {activity: 'T'}}]);

    expect(screen.queryByText('Satisfactory')).not.toBeOnTheScreen();
    expect(screen.getAllByText('No survey')).toHaveLength(2);
  });

  it('replaces the provisional figures after a lab result', async () => {
    await renderDashboard([{samples: [buildSample()]}, {}]);
    await pressButton('Provisional: 1 sample has no result');

    await selectOption(/^Positive/);
    await pressAndroidBack();

    expect(await screen.findByLabelText('Building Infestation Index: 50.0%')).toBeOnTheScreen();
    expect(screen.queryByText(/^Provisional/)).not.toBeOnTheScreen();
  });

  it.each([
    ['Building Infestation Index', /Positive properties1Inspected properties÷4.*=25\.0%/],
    ['Breteau Index', /Positive deposits2Inspected properties÷4.*=50\.0/],
    ['Container Index', /Positive deposits2Inspected deposits÷10.*=20\.0%/],
    ['Pending Index', /Properties still pending1Properties visited÷5.*=20\.0%/],
    ['ITR · D1', /this category1All positive deposits÷2.*=50\.0%/],
  ])('explains %s with its own numerator and divisor', async (title, expectedCalculation) => {
    const samples = [
      buildSample({tubeStart: 1, isPositive: true, depositCategory: 'D1'}),
      buildSample({tubeStart: 2, isPositive: true}),
    ];
    const depositCounts = [buildDepositCount({category: 'D1', inspectedCount: 10})];
    await renderDashboard([{samples, depositCounts}, {}, {}, {}, {pendingStatus: 'CLOSED'}]);

    await pressButton(new RegExp(`^${title}`));

    expect(screen.getByLabelText(new RegExp(`^${title}`))).toHaveTextContent(expectedCalculation);
  });
});

describe('cards', () => {
  it('switches the deposit chart to the eliminated counts', async () => {
    await renderDashboard([
      {depositCounts: [buildDepositCount({category: 'D2', inspectedCount: 5, eliminatedCount: 3})]},
    ]);

    await selectOption('Eliminated');

    expect(screen.getByRole('img', {name: 'D2: 3'})).toBeOnTheScreen();
  });

  it('charts the index of each epidemiological week', async () => {
    await renderDashboard([...describeSurvey(2, 1, {workDay: {date: '2027-03-06'}}), {}]);

    expect(screen.getByRole('img', {name: 'Week 9 of 2027: 50.0%'})).toBeOnTheScreen();
    expect(screen.getByRole('img', {name: 'Week 10 of 2027: 0.0%'})).toBeOnTheScreen();
  });

  it('marks only the week that awaits a lab result as provisional', async () => {
    await renderDashboard([{workDay: {date: '2027-03-06'}}, {samples: [buildSample()]}]);

    expect(screen.getByRole('img', {name: 'Week 9 of 2027: 0.0%'})).toBeOnTheScreen();
    expect(
      screen.getByRole('img', {name: 'Week 10 of 2027: 0.0% · provisional'}),
    ).toBeOnTheScreen();
  });

  it('marks a neighbourhood that awaits a lab result as provisional', async () => {
    await renderDashboard([{samples: [buildSample()]}]);

    expect(screen.getByText('0 of 1 property · provisional')).toBeOnTheScreen();
  });

  it('marks a pending index of exactly 10% as above the goal', async () => {
    await renderDashboard([...describeSurvey(9, 0), {pendingStatus: 'CLOSED'}]);

    expect(screen.getByText('Above goal')).toBeOnTheScreen();
  });

  it('shows the production of an agent', async () => {
    await renderDashboard([{}, {}, {pendingStatus: 'CLOSED'}, {workDay: {date: '2027-03-08'}}]);

    const row = within(screen.getByRole('button', {name: /^Ana Souza/}));
    expect(row.getByText('2 days · 2 a day · 1 pending')).toBeOnTheScreen();
  });

  it('shows the quantity of each product', async () => {
    await renderDashboard([
      {
        treatment: buildTreatment({
          larvicideGrams: 1.25,
          treatedDepositCount: 2,
          adulticideLoads: 0.5,
        }),
      },
    ]);

    expect(screen.getByText('1.25 g · 2 deposits')).toBeOnTheScreen();
    expect(screen.getByText('0.5 loads')).toBeOnTheScreen();
  });

  it('ranks only the first six neighbourhoods at first', async () => {
    await renderDashboard(SEVEN_NEIGHBOURHOODS);

    expect(screen.getAllByRole('button', {name: /^Setor/})).toHaveLength(6);
  });

  it('ranks the other neighbourhoods after "Show more"', async () => {
    await renderDashboard(SEVEN_NEIGHBOURHOODS);

    await pressButton('Show more');

    expect(screen.getAllByRole('button', {name: /^Setor/})).toHaveLength(7);
    expect(screen.queryByText('Show more')).not.toBeOnTheScreen();
  });

  it('loads the older positive properties at the end of the first page', async () => {
    await renderDashboard([
      ...describeSurvey(40, 40),
      describePositiveVisit({property: {street: 'Rua Antiga'}, workDay: {date: '2027-03-01'}}),
    ]);
    await pressButton('See all 41');
    const [firstRow] = screen.getAllByRole('button', {name: /^Rua das Acácias/});

    await triggerEvent(() =>
      fireEvent.scroll(firstRow, {
        nativeEvent: {
          contentOffset: {x: 0, y: 3_500},
          contentSize: {width: 400, height: 4_000},
          layoutMeasurement: {width: 400, height: 900},
        },
      }),
    );

    expect(await screen.findByText('Rua Antiga, 41')).toBeOnTheScreen();
  });

  it('opens a property from the full list of positive properties', async () => {
    await renderDashboard(describeSurvey(6, 5));
    await pressButton('See all 5');

    await pressButton(/^Rua das Acácias, 5/);

    expect(screen.getByRole('heading', {name: 'Rua das Acácias, 5'})).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('offers the import when there is no visit', async () => {
    await renderDashboard([]);

    expect(screen.getByRole('button', {name: 'Import agents’ files'})).toBeOnTheScreen();
  });

  it('opens Import from the header', async () => {
    await renderDashboard([{}]);

    await pressButton('Import files');

    expect(screen.getByRole('heading', {name: 'Import files'})).toBeOnTheScreen();
  });

  it('loads the figures on a retry after a failed read', async () => {
    const {services} = await renderApp(buildVisitRecords([{}]));
    services.faults.add('READ_FAILURE');
    await openHomeLink('Dashboard');
    services.faults.clear();

    await pressButton('Try again');

    expect(screen.getByLabelText('Visits: 1')).toBeOnTheScreen();
  });
});
