import {fireEvent, screen} from '@testing-library/react-native';
import {buildBulletinContent, repeatVisit} from '../../test/bulletinFixtures';
import {editFirstVisit, renderBulletins, waitForSharedFile} from '../../test/bulletinScreens';
import {pressButton, pressControl, selectOption, triggerEvent} from '../../test/interactions';

const GENERATE_FAD01 = 'Generate FAD-01 PDF';

function renderTwoAgents() {
  return renderBulletins([
    buildBulletinContent(),
    buildBulletinContent([{}], {agentName: 'Bruno Lima', neighbourhood: 'Centro'}),
  ]);
}

describe('the list', () => {
  it('offers to open a work day when there is none', async () => {
    await renderBulletins([]);

    await pressButton('Open a work day');

    expect(await screen.findByRole('button', {name: 'Open work day'})).toBeOnTheScreen();
  });

  it('heads each week with its dates and visits', async () => {
    await renderBulletins([
      buildBulletinContent(repeatVisit(2)),
      buildBulletinContent(repeatVisit(3), {date: '2027-03-08'}),
      buildBulletinContent([{}], {date: '2026-12-30'}),
    ]);

    expect(screen.getByRole('heading', {name: 'Week 10'})).toBeOnTheScreen();
    expect(screen.getByText('7 to 13 Mar · 5 visits')).toBeOnTheScreen();
    expect(screen.getByRole('heading', {name: 'Week 52 · 2026'})).toBeOnTheScreen();
    expect(screen.getByText('27 Dec to 2 Jan · 1 visit')).toBeOnTheScreen();
  });

  it('names the agent only on another agent’s day', async () => {
    await renderTwoAgents();

    expect(screen.getByText('Bruno Lima')).toBeOnTheScreen();
    expect(screen.queryByText('Ana Souza')).not.toBeOnTheScreen();
  });

  it('opens a work day', async () => {
    await renderBulletins();

    await pressButton(/Jardim Aurora/);

    expect(await screen.findByText('Day totals')).toBeOnTheScreen();
  });

  it('filters by agent', async () => {
    await renderTwoAgents();

    await pressButton('Agent: All agents');
    await selectOption('Bruno Lima');

    expect(await screen.findByText('Centro · LI+T')).toBeOnTheScreen();
    expect(screen.queryByText('Jardim Aurora · LI+T')).not.toBeOnTheScreen();
  });
});

describe('the outdated filter', () => {
  async function renderOutdatedOnly() {
    const app = await renderTwoAgents();
    const [ownButton] = screen.getAllByRole('button', {name: GENERATE_FAD01});
    await triggerEvent(() => fireEvent.press(ownButton));
    await editFirstVisit();
    await pressControl('checkbox', 'Outdated · 1');
    return app;
  }

  it('hides the other work days', async () => {
    await renderOutdatedOnly();

    expect(await screen.findByText('Jardim Aurora · LI+T')).toBeOnTheScreen();
    expect(screen.queryByText('Centro · LI+T')).not.toBeOnTheScreen();
  });

  it('offers the whole list once no bulletin is outdated', async () => {
    await renderOutdatedOnly();

    await pressButton(GENERATE_FAD01);
    await pressButton('Show all bulletins');

    expect(await screen.findByText('Centro · LI+T')).toBeOnTheScreen();
  });

  it('does not offer a first work day while the whole list loads', async () => {
    const {services} = await renderOutdatedOnly();
    await pressButton(GENERATE_FAD01);
    await screen.findByText('All up to date');
    services.faults.add('READ_STALL');

    await pressButton('Show all bulletins');

    expect(screen.queryByText('No bulletins yet')).not.toBeOnTheScreen();
  });
});

describe('a daily bulletin', () => {
  it('shows when it was generated', async () => {
    await renderBulletins();

    await pressButton(GENERATE_FAD01);

    expect(await screen.findByText('Generated 9 Mar, 09:42')).toBeOnTheScreen();
  });

  it('is shared once after three quick taps', async () => {
    const {services} = await renderBulletins();
    const button = screen.getByRole('button', {name: GENERATE_FAD01});

    await triggerEvent(() => [1, 2, 3].forEach(() => fireEvent.press(button)));

    await screen.findByText(/^Generated/);
    expect(services.shareSheet.shareFiles).toHaveBeenCalledTimes(1);
  });

  it('can be generated from the work day screen', async () => {
    await renderBulletins();
    await pressButton(/Jardim Aurora/);

    await pressButton(GENERATE_FAD01);
    await pressButton('Back');

    expect(await screen.findByText('Generated 9 Mar, 09:42')).toBeOnTheScreen();
  });

  it('stays current when a visit is saved unchanged', async () => {
    await renderBulletins();
    await pressButton(GENERATE_FAD01);

    await editFirstVisit('0');

    expect(await screen.findByText('Generated 9 Mar, 09:42')).toBeOnTheScreen();
  });

  it('is counted on Home once it is outdated', async () => {
    await renderBulletins();
    await pressButton(GENERATE_FAD01);
    await editFirstVisit();

    await pressButton('Back');

    expect(await screen.findByText('1 outdated')).toBeOnTheScreen();
  });

  it('is not offered as LIRAa on a day of another activity', async () => {
    await renderBulletins();

    expect(screen.getAllByRole('button', {name: /^Generate/})).toHaveLength(1);
  });

  it('has a state of its own as LIRAa', async () => {
    await renderBulletins([buildBulletinContent([{}], {activity: 'LIRAA'})]);

    await pressButton('Generate LIRAa PDF');

    expect(await screen.findByText('LIRAa · Generated 9 Mar, 09:42')).toBeOnTheScreen();
    expect(screen.getByText('FAD-01 · Not generated')).toBeOnTheScreen();
  });
});

describe('the weekly summary', () => {
  it('is shared at once when one agent worked that week', async () => {
    const {services} = await renderBulletins();

    await pressButton('Weekly summary, week 10');

    expect(await waitForSharedFile(services)).toMatchObject({
      name: 'FAD-07_2027-Week-10_Ana-Souza.pdf',
      mimeType: 'application/pdf',
    });
  });

  it.each([
    [/^All agents/, 'FAD-07_2027-Week-10.pdf'],
    [/^Bruno Lima/, 'FAD-07_2027-Week-10_Bruno-Lima.pdf'],
  ])('is shared for %s as %s', async (choice, expectedName) => {
    const {services} = await renderTwoAgents();

    await pressButton('Weekly summary, week 10');
    await pressButton(choice);

    expect((await waitForSharedFile(services)).name).toBe(expectedName);
  });

  it('is not offered for a week with no visits', async () => {
    await renderBulletins([buildBulletinContent([])]);

    expect(screen.getByText('7 to 13 Mar · No visits')).toBeOnTheScreen();
    expect(screen.queryByText('Weekly summary')).not.toBeOnTheScreen();
  });
});
