import {screen, waitFor} from '@testing-library/react-native';
import {buildVisitRecords, type VisitDescription} from './indicatorRecords';
import {openHomeLink, pressButton, selectOption} from './interactions';
import {renderApp} from './renderApp';
import type {TestServices} from './testServices';

export async function renderDashboard(descriptions: VisitDescription[]) {
  const app = await renderApp(buildVisitRecords(descriptions));
  await openHomeLink('Dashboard');
  return app;
}

export async function selectFilter(filterName: string, optionLabel: string) {
  await pressButton(new RegExp(`^${filterName}`));
  await selectOption(optionLabel);
}

/** Presses an export button of the dashboard, and returns the shared file. */
export async function shareExport(services: TestServices, buttonLabel: string) {
  const {sharedFiles} = services.shareSheet;
  const fileIndex = sharedFiles.length;
  await pressButton(buttonLabel);
  await waitFor(() => expect(sharedFiles).toHaveLength(fileIndex + 1));
  await screen.findByText('Spreadsheet exported');
  return sharedFiles[fileIndex];
}
