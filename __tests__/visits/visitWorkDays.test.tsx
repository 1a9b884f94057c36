import {screen} from '@testing-library/react-native';
import {buildProperty, buildWorkDay} from '../../test/factories';
import {openHomeLink, pressButton} from '../../test/interactions';
import {renderApp} from '../../test/renderApp';
import {
  buildNextHouseVisit,
  buildPastVisit,
  buildVisitSeed,
  listStoredVisits,
  PAST_WORK_DAY,
} from '../../test/visitRecords';
import {openProperty, renderSeededProperties, startVisit} from '../../test/visitScreens';

describe('a property outside the work day’s neighbourhood', () => {
  const OFFER_TITLE = 'Open a work day in Centro?';
  const properties = [
    buildProperty({neighbourhood: 'Centro', number: '20'}),
    buildProperty({neighbourhood: 'Centro', number: '22'}),
  ];

  it('continues on a new work day there when the offer is accepted', async () => {
    await renderSeededProperties({properties});
    await startVisit('20');

    await pressButton('Open work day');
    await screen.findByRole('heading', {name: 'Work day'});
    await pressButton('Open work day');

    expect(screen.getByText(/^Work day: 9 Mar 2027 · Centro/)).toBeOnTheScreen();
  });

  it('gets no second offer after the first is declined', async () => {
    await renderSeededProperties({properties});
    await startVisit('20');
    await pressButton('Not now');
    await pressButton('Back');

    await pressButton('New visit');

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it('gets no offer when the work day already has a visit there', async () => {
    await renderSeededProperties({
      properties,
      visits: [buildNextHouseVisit({propertyId: properties[1].id})],
    });

    await startVisit('20');

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });
});

describe('a visit added to a past work day', () => {
  async function addPastVisit() {
    const app = await renderApp(buildVisitSeed({visits: [buildPastVisit()]}));
    await openHomeLink('Bulletins');
    await pressButton('8');
    await pressButton('Add a visit');
    await openProperty('152');
    await pressButton('Save visit');
    return app;
  }

  it('takes no fix', async () => {
    const {database} = await addPastVisit();

    expect((await listStoredVisits(database, PAST_WORK_DAY))[1]).toMatchObject({
      property: {number: '152'},
      latitude: null,
    });
  });

  it('returns to the work day', async () => {
    await addPastVisit();

    expect(screen.getByText('Day totals')).toBeOnTheScreen();
  });
});

describe('a LIRAa day', () => {
  it('says that a strategic point is excluded', async () => {
    const workDay = buildWorkDay({activity: 'LIRAA'});
    await renderSeededProperties({
      settings: {lastOpenedWorkDayId: workDay.id},
      workDays: [workDay],
      properties: [buildProperty({number: '20', type: 'PE'})],
    });

    await startVisit('20');

    expect(screen.getByText(/^LIRAa excludes strategic points/)).toBeOnTheScreen();
  });
});
