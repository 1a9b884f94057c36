import {screen} from '@testing-library/react-native';
import {enterText, pressButton} from '../../test/interactions';
import {restartApp} from '../../test/renderApp';
import {renderSeededProperties} from '../../test/visitScreens';

describe('a property draft after the process is killed', () => {
  it('resumes from Home in the property form', async () => {
    const {services} = await renderSeededProperties();
    await pressButton('New property');
    await enterText('Number', '156');
    await restartApp(services);

    await pressButton('Resume');

    expect(screen.getByLabelText('Number')).toHaveDisplayValue('156');
  });
});
