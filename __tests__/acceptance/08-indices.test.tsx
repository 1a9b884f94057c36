import {screen} from '@testing-library/react-native';
import {renderDashboard} from '../../test/dashboardScreen';
import {describeSurvey} from '../../test/indicatorRecords';

it('shows both indices as 20.0 for 2 positive properties out of 10 inspected', async () => {
  await renderDashboard(describeSurvey(10, 2));

  expect(screen.getByRole('button', {name: 'Building Infestation Index: 20.0%'})).toHaveTextContent(
    /^20\.0%/,
  );
  expect(screen.getByRole('button', {name: 'Breteau Index: 20.0'})).toHaveTextContent(/^20\.0/);
});
