import {fireEvent, screen} from '@testing-library/react-native';
import {buildSample} from '../../test/factories';
import {enterText, pressButton, selectOption, triggerEvent} from '../../test/interactions';
import {buildNextHouseVisit, buildPastVisit, listStoredVisits} from '../../test/visitRecords';
import {renderNewVisit} from '../../test/visitScreens';

const EARLIER_SAMPLE = buildSample({sampleNumber: '2', tubeStart: 3, tubeEnd: 4});

describe('samples in a visit', () => {
  it('continues the sample and tube numbers of the work day', async () => {
    await renderNewVisit({visits: [buildNextHouseVisit({samples: [EARLIER_SAMPLE]})]});

    await pressButton('Add sample');

    expect(screen.getByLabelText('Sample no.')).toHaveDisplayValue('3');
    expect(screen.getByLabelText('Initial tube')).toHaveDisplayValue('5');
  });

  it('starts again at tube 1 on another work day', async () => {
    await renderNewVisit({visits: [buildPastVisit({samples: [EARLIER_SAMPLE]})]});

    await pressButton('Add sample');

    expect(screen.getByLabelText('Initial tube')).toHaveDisplayValue('1');
  });

  it('moves the final tube with the initial tube', async () => {
    await renderNewVisit();
    await pressButton('Add sample');

    await enterText('Initial tube', '4');
    await enterText('Initial tube', '40');

    expect(screen.getByLabelText('Final tube')).toHaveDisplayValue('40');
  });

  it('keeps a final tube that was typed', async () => {
    await renderNewVisit();
    await pressButton('Add sample');
    await enterText('Final tube', '9');

    await enterText('Initial tube', '7');

    expect(screen.getByLabelText('Final tube')).toHaveDisplayValue('9');
  });

  it('blocks a tube that another visit of the work day uses', async () => {
    await renderNewVisit({visits: [buildNextHouseVisit({samples: [EARLIER_SAMPLE]})]});
    await pressButton('Add sample');
    await enterText('Initial tube', '4');

    await pressButton('Save visit');

    expect(
      screen.getByRole('alert', {name: 'Tube 4 is already used on this work day.'}),
    ).toBeOnTheScreen();
  });

  it('preselects the only category that has a count', async () => {
    await renderNewVisit();
    await pressButton('Increase D1 inspected');

    await pressButton('Add sample');

    expect(screen.getByRole('radio', {name: 'D1 · Tyres'})).toBeChecked();
  });

  it('raises the inspected count of the chosen category', async () => {
    await renderNewVisit();
    await pressButton('Increase B inspected');
    await pressButton('Add sample');
    await pressButton('Other');

    await selectOption('D1 · Tyres');

    expect(screen.getByLabelText('D1 inspected')).toHaveDisplayValue('1');
  });

  it('splits a range into one sample and one deposit per tube', async () => {
    const {database} = await renderNewVisit();
    await pressButton('Increase B inspected');
    await pressButton('Add sample');
    await enterText('Final tube', '3');

    await pressButton(/Split into 3 samples/);
    await pressButton('Save visit');

    expect(await listStoredVisits(database)).toMatchObject([
      {
        depositCounts: [{category: 'B', inspectedCount: 3}],
        samples: [
          {sampleNumber: '1', tubeStart: 1, tubeEnd: 1, depositCategory: 'B'},
          {sampleNumber: '2', tubeStart: 2, tubeEnd: 2, depositCategory: 'B'},
          {sampleNumber: '3', tubeStart: 3, tubeEnd: 3, depositCategory: 'B'},
        ],
      },
    ]);
  });

  it('keeps the second sample when the first is removed', async () => {
    const {database} = await renderNewVisit();
    await pressButton('Add sample');
    await pressButton('Add sample');

    await triggerEvent(() => fireEvent.press(screen.getAllByLabelText('Remove sample')[0]));
    await pressButton('Save visit');

    expect(await listStoredVisits(database)).toMatchObject([
      {samples: [{sampleNumber: '2', tubeStart: 2, tubeEnd: 2}]},
    ]);
  });

  it('offers no lab result for a sample that is being collected', async () => {
    await renderNewVisit();

    await pressButton('Add sample');

    expect(screen.queryByRole('radio', {name: 'Positive'})).not.toBeOnTheScreen();
  });
});
