import {screen} from '@testing-library/react-native';
import {buildOvitrap, buildProperty} from '../../test/factories';
import {enterText, openHomeLink, pressButton, selectOption} from '../../test/interactions';
import {buildCountedOvitraps, openOvitraps} from '../../test/ovitrapScenarios';
import {renderApp} from '../../test/renderApp';

function listVisibleCodes() {
  return screen.queryAllByText(/^OV-\S+$/).map(text => text.props.children);
}

describe('the ovitrap list', () => {
  it('orders the codes naturally', async () => {
    await openOvitraps({ovitraps: ['OV-10', 'OV-2'].map(code => buildOvitrap({code}))});

    expect(listVisibleCodes()).toEqual(['OV-2', 'OV-10']);
  });

  it('shows the latest count and its date', async () => {
    await openOvitraps(buildCountedOvitraps([142], '2027-03-08'));

    expect(screen.getByText('142 eggs · Collected 8 Mar')).toBeOnTheScreen();
  });

  it.each([
    ['ACACIAS, 148', ['OV-1']],
    ['%', ['OV-2%']],
    ['_', []],
  ])('finds %p in %j', async (searchText, expectedCodes) => {
    const property = buildProperty();
    await openOvitraps({
      properties: [property],
      ovitraps: [
        buildOvitrap({code: 'OV-1', propertyId: property.id}),
        buildOvitrap({code: 'OV-2%'}),
      ],
    });

    await enterText('Code, address or neighbourhood', searchText);

    expect(listVisibleCodes()).toEqual(expectedCodes);
  });

  it('filters the ovitraps with no reading this week', async () => {
    const {ovitraps, ovitrapReadings} = buildCountedOvitraps([5]);
    await openOvitraps({ovitraps: [...ovitraps, buildOvitrap({code: 'OV-2'})], ovitrapReadings});

    await selectOption('No reading this week · 1');

    expect(listVisibleCodes()).toEqual(['OV-2']);
  });

  it('shows the indices too after the retry of a failed read', async () => {
    const {services} = await renderApp(buildCountedOvitraps([0, 10]));
    services.faults.add('READ_FAILURE');
    await openHomeLink('Ovitraps');
    services.faults.delete('READ_FAILURE');

    await pressButton('Try again');

    expect(screen.getByText('IPO 50.0% · IDO 10.0')).toBeOnTheScreen();
  });

  it('hides an ovitrap that is deactivated', async () => {
    await openOvitraps(buildCountedOvitraps([5, 8]));
    await pressButton(/^OV-1,/);
    await pressButton('Deactivate ovitrap');
    await pressButton('Deactivate');

    await pressButton('Back');

    expect(listVisibleCodes()).toEqual(['OV-2']);
  });

  it('offers a reading again once an ovitrap is reactivated', async () => {
    await openOvitraps({ovitraps: [buildOvitrap({code: 'OV-1', isActive: false})]});
    await selectOption('Deactivated · 1');
    await pressButton(/^OV-1,/);

    await pressButton('Reactivate ovitrap');

    expect(screen.getByRole('button', {name: 'Record reading'})).toBeOnTheScreen();
  });

  it('is empty after its only ovitrap is deleted', async () => {
    await openOvitraps({ovitraps: [buildOvitrap({code: 'OV-1'})]});
    await pressButton(/^OV-1,/);
    await pressButton('Delete ovitrap');

    await pressButton('Delete');

    expect(screen.getByText('No ovitraps yet')).toBeOnTheScreen();
  });
});
