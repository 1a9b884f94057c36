import {screen} from '@testing-library/react-native';
import {findWorkDayVisits} from '../../src/database/records/visitRecords';
import {buildProperty, buildWorkDay, TEST_NOW} from '../../test/factories';
import {enterText, pickDateTime, pressButton} from '../../test/interactions';
import {renderApp, restartApp} from '../../test/renderApp';

const pastWorkDay = buildWorkDay({date: '2027-03-08', neighbourhood: 'Vila Nova'});
const properties = [
  buildProperty({street: 'Rua Ipê', number: '10', updatedAt: TEST_NOW + 1}),
  buildProperty({street: 'Rua Ipê', number: '12', isActive: false}),
  buildProperty({street: 'Rua Sol', number: '5', neighbourhood: 'Vila Nova', block: '3'}),
];

/** Today's work day is open too, so a visit that ignored `pastWorkDay` would go there. */
async function openPropertyPicker() {
  const app = await renderApp({properties, workDays: [pastWorkDay, buildWorkDay()]});
  await pressButton('Open another work day');
  await pickDateTime('Date', '2027-03-08');
  await enterText('Neighbourhood', 'Vila Nova');
  await pressButton('Open work day');
  await pressButton('Add a visit');
  return app;
}

function searchProperties(searchText: string) {
  return enterText('Address, block or neighbourhood', searchText);
}

async function openPropertyForm(searchText: string) {
  const app = await openPropertyPicker();
  await searchProperties(searchText);
  await pressButton('Register property');
  await enterText('Block', '3');
  return app;
}

function listAddresses() {
  return screen.getAllByText(/^Rua /).map(text => text.props.children);
}

describe('the property picker', () => {
  it("lists the active properties, the work day's neighbourhood first", async () => {
    await openPropertyPicker();

    expect(listAddresses()).toEqual(['Rua Sol, 5', 'Rua Ipê, 10']);
  });

  it('lists only the matches of a search', async () => {
    await openPropertyPicker();

    await searchProperties('ipe');

    expect(listAddresses()).toEqual(['Rua Ipê, 10']);
  });

  it('says that a search has no match', async () => {
    await openPropertyPicker();

    await searchProperties('Rua Lua');

    expect(screen.getByText('Check the address, or register the property.')).toBeOnTheScreen();
  });
});

describe('a past work day', () => {
  it('takes a visit with no GPS fix', async () => {
    const {database} = await openPropertyPicker();
    await pressButton(/^Rua Sol, 5/);

    await pressButton('Save visit');

    expect(await findWorkDayVisits(database, [pastWorkDay.id])).toMatchObject([
      {property: {number: '5'}, latitude: null},
    ]);
  });

  it('takes a visit to a new property, in its neighbourhood and with no GPS fix', async () => {
    const {database} = await openPropertyForm('Rua Lua, 7');
    await pressButton('Save and visit');

    await pressButton('Save visit');

    expect(await findWorkDayVisits(database, [pastWorkDay.id])).toMatchObject([
      {property: {street: 'Rua Lua', number: '7', neighbourhood: 'Vila Nova', latitude: null}},
    ]);
  });

  it('takes the visit when the address is already registered', async () => {
    const {database} = await openPropertyForm('Rua Sol, 5');
    await pressButton(/This address is already registered/);

    await pressButton('Save visit');

    expect(await findWorkDayVisits(database, [pastWorkDay.id])).toMatchObject([
      {propertyId: properties[2].id},
    ]);
  });

  it('takes the visit of a property draft that was resumed after a restart', async () => {
    const {database, services} = await openPropertyForm('Rua Lua, 7');
    await restartApp(services);
    await pressButton(/^Resume/);
    await pressButton('Save and visit');

    await pressButton('Save visit');

    expect(await findWorkDayVisits(database, [pastWorkDay.id])).toHaveLength(1);
  });
});
