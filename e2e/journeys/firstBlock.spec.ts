import {expect} from '@playwright/test';
import {test} from '../support/fixtures';
import type {Preview} from '../support/Preview';

async function registerFirstHouse(preview: Preview) {
  await preview.openApp({dataset: 'empty'});
  await preview.enterText('Municipality', 'Vila Serena');
  await preview.enterText('Agent name', 'Ana Souza');
  await preview.pressButton('Get started');
  await preview.pressButton('New visit');
  await preview.enterText('Neighbourhood', 'Jardim Aurora');
  await preview.pressButton('Open work day');
  await preview.pressButton('Register property');
  await preview.enterText('Block', '12');
  await startSide(preview, 'Rua das Acácias', '10', '1');
}

async function startSide(preview: Preview, street: string, number: string, side: string) {
  await preview.enterText('Street', street);
  await preview.enterText('Number', number);
  await preview.enterText('Side', side);
  await preview.pressButton('Save and visit');
  await preview.pressButton('Save visit');
}

/** Records twelve predicted houses with one press each. Every third one is closed. */
async function finishSide(preview: Preview) {
  for (let houseIndex = 0; houseIndex < 12; houseIndex += 1) {
    await preview.pressButton(houseIndex % 3 === 0 ? 'Closed' : 'No deposits');
  }
}

test('a new user works a block of 26 houses and then its recovery visits', async ({preview}) => {
  await registerFirstHouse(preview);
  await finishSide(preview);
  await expect(preview.getText('Rua das Acácias, 34')).toBeInViewport();
  await preview.pressButton('Edit address');
  await startSide(preview, 'Rua dos Ipês', '101', '2');
  await finishSide(preview);
  await preview.pressButton('Complete block');

  await preview.selectOption('To recover · 8');
  for (let houseIndex = 0; houseIndex < 8; houseIndex += 1) {
    await preview.pressButton('No deposits');
  }
  await preview.pressButton('Show all properties');

  await expect(
    preview.page.getByRole('progressbar', {name: 'Block 12: 26 of 26 visited'}),
  ).toBeVisible();
});
