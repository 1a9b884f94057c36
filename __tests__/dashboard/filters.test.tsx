import {screen} from '@testing-library/react-native';
import {millisecondsInDay} from 'date-fns/constants';
import {renderDashboard, selectFilter} from '../../test/dashboardScreen';
import {buildVisitRecords, type VisitDescription} from '../../test/indicatorRecords';
import {openHomeLink, pickDateTime, pressButton, setAppState} from '../../test/interactions';
import {renderApp} from '../../test/renderApp';

const VISITS: VisitDescription[] = [
  {},
  {},
  {
    property: {neighbourhood: 'Centro'},
    workDay: {date: '2027-02-10', cycle: 1, activity: 'T', agentName: 'Bruno Lima'},
  },
];

describe('dashboard filters', () => {
  it.each([
    ['Period', 'Last month'],
    ['Neighbourhood', 'Centro'],
    ['Cycle', 'Cycle 1/2027'],
    ['Activity', 'T'],
    ['Agent', 'Bruno Lima'],
  ])('filters by %s', async (filterName, optionLabel) => {
    await renderDashboard(VISITS);

    await selectFilter(filterName, optionLabel);

    expect(screen.getByRole('button', {name: `${filterName}: ${optionLabel}`})).toBeOnTheScreen();
    expect(screen.getByLabelText('Visits: 1')).toBeOnTheScreen();
  });

  it.each(['Centro', 'Bruno Lima'])('filters by %s from its row', async name => {
    await renderDashboard(VISITS);

    await pressButton(new RegExp(`^${name}`));

    expect(screen.getByLabelText('Visits: 1')).toBeOnTheScreen();
  });

  it('accepts a period that has only a start', async () => {
    await renderDashboard(VISITS);
    await pressButton('Period');
    await pickDateTime('From', '2027-02-11');

    await pressButton('Apply dates');

    expect(screen.getByText('Since 11/02/2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('Visits: 2')).toBeOnTheScreen();
  });

  it('rejects a period that ends before it starts', async () => {
    await renderDashboard(VISITS);
    await pressButton('Period');
    await pickDateTime('From', '2027-03-02');
    await pickDateTime('To', '2027-03-01');

    await pressButton('Apply dates');

    expect(
      screen.getByRole('alert', {name: 'Choose a date on or after the start.'}),
    ).toBeOnTheScreen();
  });

  it('removes one filter with its option for all', async () => {
    await renderDashboard(VISITS);
    await selectFilter('Agent', 'Bruno Lima');

    await selectFilter('Agent', 'All agents');

    expect(screen.getByLabelText('Visits: 3')).toBeOnTheScreen();
  });

  it('clears filters that match no visit', async () => {
    await renderDashboard(VISITS);
    await selectFilter('Activity', 'LIRAa');

    await pressButton('Clear filters');

    expect(screen.getByLabelText('Visits: 3')).toBeOnTheScreen();
  });

  it('hides the empty result of the previous filter while the new one loads', async () => {
    const {services} = await renderDashboard(VISITS);
    await selectFilter('Activity', 'LIRAa');
    services.faults.add('READ_STALL');

    await selectFilter('Activity', 'T');

    expect(screen.queryByText('No visits match these filters')).not.toBeOnTheScreen();
  });

  it('lists the options on a retry after their read failed', async () => {
    const {services} = await renderApp(buildVisitRecords(VISITS));
    services.faults.add('READ_FAILURE');
    await openHomeLink('Dashboard');
    services.faults.clear();
    await pressButton('Neighbourhood');

    await pressButton('Try again');

    expect(screen.getByRole('radio', {name: 'Centro'})).toBeOnTheScreen();
  });

  it('opens unfiltered the next time', async () => {
    await renderDashboard(VISITS);
    await selectFilter('Neighbourhood', 'Centro');
    await pressButton('Back');

    await openHomeLink('Dashboard');

    expect(screen.getByLabelText('Visits: 3')).toBeOnTheScreen();
  });

  it('hides the cards of the previous filter while the new ones load', async () => {
    const {services} = await renderDashboard(VISITS);
    services.faults.add('READ_STALL');

    await selectFilter('Neighbourhood', 'Centro');

    expect(screen.queryByText('Infestation by neighbourhood')).not.toBeOnTheScreen();
  });

  it.each([1, -1, 365])(
    'stops calling the period "Today" after the clock moves %d days',
    async dayCount => {
      const {services} = await renderDashboard(VISITS);
      await selectFilter('Period', 'Today');

      services.clock.shiftWallClock(dayCount * millisecondsInDay);
      await setAppState('active');

      expect(screen.getByRole('button', {name: 'Period: 09/03/2027'})).toBeOnTheScreen();
    },
  );
});
