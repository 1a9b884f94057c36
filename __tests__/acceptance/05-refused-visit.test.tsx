import {screen} from '@testing-library/react-native';
import {openHomeLink, pressButton, selectOption} from '../../test/interactions';
import {renderApp} from '../../test/renderApp';
import {buildNextHouseVisit, buildVisitSeed} from '../../test/visitRecords';
import {renderNewVisit, startVisit} from '../../test/visitScreens';

it('disables the deposit, sample and treatment sections of a refused visit', async () => {
  await renderNewVisit();

  await selectOption('Refused');

  expect(screen.getAllByRole('button', {name: /^Increase/, disabled: true})).toHaveLength(15);
  expect(screen.getByRole('button', {name: 'Add sample'})).toBeDisabled();
  expect(screen.getAllByDisplayValue(/.*/).filter(input => input.props.editable)).toEqual([]);
});

it('raises the dashboard’s pending count by 1 with a refused visit', async () => {
  await renderApp(buildVisitSeed({visits: [buildNextHouseVisit()]}));
  await openHomeLink('Dashboard');
  await screen.findByLabelText('Pending: 0');
  await pressButton('Back');
  await openHomeLink('Properties');
  await startVisit();

  await selectOption('Refused');
  await pressButton('Save visit');
  await pressButton('Back');
  await openHomeLink('Dashboard');

  expect(await screen.findByLabelText('Pending: 1')).toBeOnTheScreen();
});
