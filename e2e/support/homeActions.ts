import {formatLocalizedDate} from '../../src/i18n/dateFormats';
import type {Preview} from './Preview';

/** Presses Home's card, whose accessible name starts with the preview's date. */
export async function pressTodayCard(preview: Preview) {
  await preview.openHomeLink(formatLocalizedDate('2027-03-09', 'longWeekday', preview.language));
}
