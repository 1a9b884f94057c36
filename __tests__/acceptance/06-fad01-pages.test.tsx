import {buildBulletinContent, repeatVisit} from '../../test/bulletinFixtures';
import {renderBulletins, waitForSharedFile} from '../../test/bulletinScreens';
import {pressButton} from '../../test/interactions';
import {readFormSheets} from '../../test/readFormSheets';

it('prints 25 visits on two numbered sheets that name the municipality and the agent', async () => {
  const {services} = await renderBulletins([buildBulletinContent(repeatVisit(25))]);

  await pressButton('Generate FAD-01 PDF');

  const {text} = await waitForSharedFile(services);
  const fields = {Municipality: 'Vila Serena', Agent: 'Ana Souza · 4471'};
  expect(readFormSheets(text)).toMatchObject([
    {label: 'Sheet 1 / 2', fields},
    {label: 'Sheet 2 / 2', fields},
  ]);
});
