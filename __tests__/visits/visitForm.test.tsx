import {screen} from '@testing-library/react-native';
import {buildSample, buildTreatment} from '../../test/factories';
import {enterText, pickDateTime, pressButton, selectOption} from '../../test/interactions';
import {buildNextHouseVisit, buildPastVisit, listStoredVisits} from '../../test/visitRecords';
import {renderNewVisit} from '../../test/visitScreens';

const A2_ERROR = 'A2: more eliminated than inspected.';
const GRAMS_LABEL = 'Larvicide quantity in grams';
const BTI_TREATMENT = buildTreatment({larvicideProduct: 'Bti WDG'});

describe('filling in a visit', () => {
  it('stores each section as it was entered', async () => {
    const {database} = await renderNewVisit();
    await pickDateTime('Entry time', '09:30');
    await selectOption('Recovery');
    await enterText('D1 inspected', '150');
    await pressButton('Increase D1 eliminated');
    await enterText('Larvicide', 'Bti WDG');
    await enterText(GRAMS_LABEL, '1,5');
    await pressButton('Increase Deposits treated');
    await enterText('Adulticide', 'Fludora');
    await enterText('Adulticide quantity in loads', '0.5');

    await pressButton('Save visit');

    expect(await listStoredVisits(database)).toMatchObject([
      {
        entryTime: '09:30',
        visitType: 'RECOVERY',
        depositCounts: [{category: 'D1', inspectedCount: 150, eliminatedCount: 1}],
        treatment: {
          larvicideProduct: 'Bti WDG',
          larvicideGrams: 1.5,
          treatedDepositCount: 1,
          adulticideProduct: 'Fludora',
          adulticideLoads: 0.5,
        },
      },
    ]);
  });

  it('shows the date, time, type and result of the last visit', async () => {
    await renderNewVisit({visits: [buildPastVisit({samples: [buildSample({isPositive: true})]})]});

    expect(screen.getByText('Last visit: 8 Mar 2027, 08:00 · Normal · Positive')).toBeOnTheScreen();
  });

  it('offers a product that was used at another property', async () => {
    await renderNewVisit({visits: [buildNextHouseVisit({treatment: BTI_TREATMENT})]});

    await pressButton('Bti WDG');

    expect(screen.getByLabelText('Larvicide')).toHaveDisplayValue('Bti WDG');
  });

  it('stores markup, SQL and emoji in a product name as text', async () => {
    const product = `<script>'; DROP TABLE visits; "=1+1" ../%_🦟`;
    const {database} = await renderNewVisit();
    await enterText('Larvicide', product);

    await pressButton('Save visit');

    expect(await listStoredVisits(database)).toMatchObject([
      {treatment: {larvicideProduct: product}},
    ]);
  });
});

describe('errors in a visit', () => {
  it('shows a count’s error before Save', async () => {
    await renderNewVisit();

    await pressButton('Increase A2 eliminated');

    expect(screen.getByRole('alert', {name: A2_ERROR})).toBeOnTheScreen();
  });

  it('clears the error when the other count resolves it', async () => {
    await renderNewVisit();
    await pressButton('Increase A2 eliminated');

    await pressButton('Increase A2 inspected');

    expect(screen.queryByText(A2_ERROR)).toBeNull();
  });

  it('flags the treated count when its deposit is then eliminated', async () => {
    await renderNewVisit();
    await pressButton('Increase B inspected');
    await pressButton('Increase Deposits treated');

    await pressButton('Increase B eliminated');

    expect(
      screen.getByRole('alert', {name: /^Deposits treated cannot exceed 0/}),
    ).toBeOnTheScreen();
  });

  it('shows no error for a quantity that is still being typed', async () => {
    await renderNewVisit();

    await enterText(GRAMS_LABEL, '0,');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('rejects a quantity with two decimal marks on Save', async () => {
    await renderNewVisit();
    await enterText(GRAMS_LABEL, '1.2,3');

    await pressButton('Save visit');

    expect(
      screen.getByRole('alert', {name: /^Enter a number with up to 2 decimals/}),
    ).toBeOnTheScreen();
  });
});

describe('switching a visit to pending', () => {
  async function switchFilledVisitToClosed() {
    await renderNewVisit();
    await pressButton('Increase B inspected');
    await pressButton('Add sample');
    await selectOption('Closed');
  }

  it('keeps the counts when the confirmation is cancelled', async () => {
    await switchFilledVisitToClosed();

    await pressButton('Cancel');

    expect(screen.getByRole('radio', {name: 'Inspected'})).toBeChecked();
    expect(screen.getByLabelText('B inspected')).toHaveDisplayValue('1');
  });

  it('clears the counts and samples when it is confirmed', async () => {
    await switchFilledVisitToClosed();

    await pressButton('Confirm');

    expect(screen.getByLabelText('B inspected')).toHaveDisplayValue('0');
    expect(screen.queryByLabelText('Initial tube')).toBeNull();
  });

  it('clears a prefilled product without a confirmation', async () => {
    await renderNewVisit({visits: [buildPastVisit({treatment: BTI_TREATMENT})]});

    await selectOption('Closed');

    expect(screen.getByLabelText('Larvicide')).toHaveDisplayValue('');
  });

  it('prefills the product again when the visit is switched back to inspected', async () => {
    await renderNewVisit({visits: [buildPastVisit({treatment: BTI_TREATMENT})]});
    await selectOption('Closed');

    await selectOption('Inspected');

    expect(screen.getByLabelText('Larvicide')).toHaveDisplayValue('Bti WDG');
  });
});
