import type {TFunction} from 'i18next';
import type {IndexName, Indicators} from '../../../domain/indicators/computeIndicators';
import type {CellValue} from '../columns/Column';
import type {CellType} from './cellStyles';
import type {WorksheetColumn} from './tableWorksheet';

const COLUMN_WIDTH = 16;

const INDEX_NAMES: readonly IndexName[] = [
  'buildingInfestationIndex',
  'breteauIndex',
  'containerIndex',
  'pendingIndex',
  'surveyInfestationIndex',
];

const COUNT_NAMES = [
  'visitCount',
  'closedVisitCount',
  'refusedVisitCount',
  'dayCount',
  'inspectedPropertyCount',
  'positivePropertyCount',
  'surveyInspectedPropertyCount',
  'surveyPositivePropertyCount',
  'visitedPropertyCount',
  'pendingPropertyCount',
  'inspectedDepositCount',
  'positiveDepositCount',
  'eliminatedDepositCount',
  'treatedDepositCount',
  'tubeCount',
  'awaitingSampleCount',
  'larvicideGrams',
  'adulticideLoads',
] as const;

function createColumn(
  header: string,
  type: CellType,
  getValue: (indicators: Indicators) => CellValue,
): WorksheetColumn<Indicators> {
  return {header, type, width: COLUMN_WIDTH, getValue};
}

/** An index whose divisor is zero is an empty cell. */
export function createIndicatorColumns(t: TFunction): Array<WorksheetColumn<Indicators>> {
  return [
    ...INDEX_NAMES.map(name =>
      createColumn(t(`dashboard.indices.${name}`), 'index', row => row[name]),
    ),
    createColumn(
      t('fileExport.summary.riskLevel'),
      'text',
      ({riskLevel}) => riskLevel && t(`dashboard.risk.levels.${riskLevel}`),
    ),
    createColumn(t('fileExport.summary.status'), 'text', ({isProvisional}) =>
      t(isProvisional ? 'fileExport.summary.provisional' : 'fileExport.summary.final'),
    ),
    ...COUNT_NAMES.map(name =>
      createColumn(t(`dashboard.counts.${name}`), 'number', row => row[name]),
    ),
  ];
}
