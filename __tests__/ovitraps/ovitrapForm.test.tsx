import {screen} from '@testing-library/react-native';
import {listOvitraps} from '../../src/database/repositories/ovitrapListRepository';
import {buildOvitrap, buildProperty, TEST_TODAY} from '../../test/factories';
import {enterText, pressButton, selectOption, triggerEvent} from '../../test/interactions';
import {openOvitraps} from '../../test/ovitrapScenarios';

async function startOvitrap(code, seedData = {}) {
  const app = await openOvitraps(seedData);
  await pressButton('New ovitrap');
  await enterText('Code', code);
  return app;
}

describe('the ovitrap form', () => {
  it('takes the current GPS position with no tap', async () => {
    const {database} = await startOvitrap('OV-7');

    await pressButton('Save ovitrap');

    expect(await listOvitraps(database, TEST_TODAY)).toMatchObject([
      {code: 'OV-7', latitude: -19.91852, longitude: -43.93871},
    ]);
  });

  it('takes the coordinates of the chosen property', async () => {
    const property = buildProperty({latitude: -8.05, longitude: -34.87});
    const {database} = await startOvitrap('OV-7', {properties: [property]});
    await pressButton('Property: Choose property');
    await pressButton(/Rua das Acácias, 148/);

    await pressButton('Save ovitrap');

    expect(await listOvitraps(database, TEST_TODAY)).toMatchObject([
      {propertyId: property.id, latitude: -8.05, longitude: -34.87},
    ]);
  });

  it('takes typed coordinates', async () => {
    const {database} = await startOvitrap('OV-7');
    await selectOption('Type in');
    await enterText('Latitude', '-8,0554');
    await enterText('Longitude', '-34.8789');

    await pressButton('Save ovitrap');

    expect(await listOvitraps(database, TEST_TODAY)).toMatchObject([
      {latitude: -8.0554, longitude: -34.8789},
    ]);
  });

  it('blocks the save when the location permission is revoked', async () => {
    const {services} = await startOvitrap('OV-7');
    await triggerEvent(() => services.locationProvider.setScenario('denied'));

    await pressButton('Save ovitrap');

    expect(screen.getByRole('alert', {name: /There is no GPS position yet/})).toBeOnTheScreen();
  });

  it('shows an error beside a duplicate code', async () => {
    await startOvitrap('ov-7', {ovitraps: [buildOvitrap({code: 'OV-7'})]});

    await pressButton('Save ovitrap');

    expect(
      screen.getByRole('alert', {name: /Another ovitrap already has this code/}),
    ).toBeOnTheScreen();
  });

  it('keeps the coordinates of an edited ovitrap', async () => {
    const {database} = await openOvitraps({
      ovitraps: [buildOvitrap({code: 'OV-7', latitude: -8.055412, longitude: -34.878934})],
    });
    await pressButton(/^OV-7,/);
    await pressButton('Edit ovitrap');
    await enterText('Code', 'OV-8');

    await pressButton('Save ovitrap');

    expect(await listOvitraps(database, TEST_TODAY)).toMatchObject([
      {code: 'OV-8', latitude: -8.055412, longitude: -34.878934},
    ]);
  });

  it('keeps the typed coordinates after a save from a source that has none', async () => {
    await startOvitrap('OV-7');
    await selectOption('Type in');
    await enterText('Latitude', '-8,0554');
    await selectOption('Property');
    await pressButton('Save ovitrap');

    await selectOption('Type in');

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('-8,0554');
  });

  it('stores markup and SQL in a code as text', async () => {
    const code = `<script>'; DROP TABLE ovitraps; =1+1 "🦟"`;
    await startOvitrap(code);

    await pressButton('Save ovitrap');

    expect(screen.getByText(code)).toBeOnTheScreen();
  });
});
