import {screen} from '@testing-library/react-native';
import {enterText, pressButton, triggerEvent} from '../../test/interactions';
import {renderNewVisit} from '../../test/visitScreens';

function listInputProps() {
  return screen.getAllByDisplayValue(/.*/).map(input => input.props);
}

/** An input receives a new props object each time that its field renders. */
async function listRenderedFields(runInteraction: () => Promise<void>) {
  const previousProps = new Set(listInputProps());
  await runInteraction();
  return listInputProps()
    .filter(props => !previousProps.has(props))
    .map(props => props['aria-label']);
}

describe('rendering the visit form', () => {
  it('renders only its own field on a stepper tap', async () => {
    await renderNewVisit();

    const renderedFields = await listRenderedFields(() => pressButton('Increase B inspected'));

    expect(renderedFields).toEqual(['B inspected']);
  });

  it('renders only its own field on a tap that causes an error', async () => {
    await renderNewVisit();

    const renderedFields = await listRenderedFields(() => pressButton('Increase B eliminated'));

    expect(renderedFields).toEqual(['B eliminated']);
  });

  it.each(['Larvicide', 'Sample no.'])('renders only %s on a keystroke in it', async label => {
    await renderNewVisit();
    await pressButton('Add sample');

    const renderedFields = await listRenderedFields(() => enterText(label, '7'));

    expect(renderedFields).toEqual([label]);
  });

  it('renders no field on a GPS fix', async () => {
    const {services} = await renderNewVisit();

    const renderedFields = await listRenderedFields(() =>
      triggerEvent(() => services.locationProvider.emitPosition()),
    );

    expect(renderedFields).toEqual([]);
  });
});
