import {screen} from '@testing-library/react-native';
import {buildDepositCount, buildTreatment} from '../../test/factories';
import {buildPastVisit} from '../../test/visitRecords';
import {renderNewVisit} from '../../test/visitScreens';

it('prefills product X and marks row B, with counts at 0, from the last visit', async () => {
  const lastVisit = buildPastVisit({
    depositCounts: [buildDepositCount({category: 'B', inspectedCount: 3, eliminatedCount: 1})],
    treatment: buildTreatment({larvicideProduct: 'X', larvicideGrams: 2, treatedDepositCount: 1}),
  });

  await renderNewVisit({visits: [lastVisit]});

  expect(screen.getByLabelText('Larvicide')).toHaveDisplayValue('X');
  expect(screen.getByLabelText(/seen here before$/)).toHaveAccessibleName(/^B · /);
  expect(screen.getByLabelText('B inspected')).toHaveDisplayValue('0');
  expect(screen.getByLabelText('B eliminated')).toHaveDisplayValue('0');
  expect(screen.getByLabelText('Deposits treated')).toHaveDisplayValue('0');
});
