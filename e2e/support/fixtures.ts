import {test as baseTest, expect} from '@playwright/test';
import type {Language} from '../../src/domain/codes';
import {Preview} from './Preview';

/** Adds the `preview` fixture, which fails a test when the page logs a warning or an error. */
export const test = baseTest.extend<{language: Language; preview: Preview}>({
  language: ['en', {option: true}],
  preview: async ({page, language}, runTest) => {
    const loggedProblems: string[] = [];
    page.on('pageerror', error => loggedProblems.push(error.message));
    page.on('console', message => {
      if (['warning', 'error'].includes(message.type())) {
        loggedProblems.push(message.text());
      }
    });
    await runTest(new Preview(page, language));
    expect(loggedProblems).toEqual([]);
  },
});
