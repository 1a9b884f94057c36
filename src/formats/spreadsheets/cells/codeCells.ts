import {
  ACTIVITIES,
  ACTIVITY_ABBREVIATIONS,
  ACTIVITY_FORM_CODES,
  PENDING_STATUSES,
  PROPERTY_TYPES,
  VISIT_TYPES,
  type PendingStatus,
  type PropertyType,
  type VisitType,
} from '../../../domain/codes';
import {terms as englishTerms} from '../../../i18n/locales/en/terms';
import {terms as portugueseTerms} from '../../../i18n/locales/pt-BR/terms';
import {normalizeText} from '../../../shared/utils/text';
import {PENDING_STATUS_CODES, VISIT_TYPE_CODES} from '../../formCodes';
import type {CellFormat} from '../columns/Column';
import {createCellError} from './cellErrors';
import {rejectEmpty} from './emptyCells';

const TERMS = [englishTerms, portugueseTerms];

const PROPERTY_TYPE_SYNONYMS: Record<PropertyType, string[]> = {
  R: ['Residencial', 'Residential', 'Casa'],
  C: ['Comercial', 'Commercial', 'Commerce'],
  TB: ['Terreno', 'Baldio'],
  PE: [],
  O: ['Outros', 'Others'],
};

const VISIT_TYPE_SYNONYMS: Record<VisitType, string[]> = {
  NORMAL: [''],
  RECOVERY: ['Recuperada', 'Recuperado', 'Recup.', 'Recovered'],
};

const PENDING_STATUS_SYNONYMS: Record<PendingStatus, string[]> = {
  NONE: ['Nenhuma', 'Não', 'None', 'No'],
  CLOSED: ['Fechada'],
  REFUSED: ['Recusada', 'Recusa'],
};

function normalizeCode(text: string): string {
  return normalizeText(text).replace(/[ .+_–—-]/g, '');
}

/** `listSpellings` returns the spelling that the forms print first, then the other accepted ones. */
function createCodeFormat<Code>(
  codes: readonly Code[],
  listSpellings: (code: Code) => string[],
): CellFormat<Code> {
  return {
    type: 'text',
    parse(text) {
      const normalizedText = normalizeCode(text);
      const code = codes.find(candidate =>
        listSpellings(candidate).map(normalizeCode).includes(normalizedText),
      );
      if (code === undefined) {
        const printedCodes = codes.map(candidate => listSpellings(candidate)[0]).filter(Boolean);
        throw createCellError('unknownCode', text, {codes: printedCodes.join(', ')});
      }
      return code;
    },
  };
}

export const ACTIVITY = rejectEmpty(
  createCodeFormat(ACTIVITIES, activity => {
    const abbreviation = ACTIVITY_ABBREVIATIONS[activity];
    const formCode = ACTIVITY_FORM_CODES[activity];
    return [
      abbreviation,
      ...TERMS.map(terms => terms.activities[activity]),
      ...(formCode === null ? [] : [String(formCode), `${formCode} ${abbreviation}`]),
    ];
  }),
);

export const PROPERTY_TYPE = rejectEmpty(
  createCodeFormat(PROPERTY_TYPES, type => [
    type,
    ...TERMS.map(terms => terms.propertyTypes[type]),
    ...PROPERTY_TYPE_SYNONYMS[type],
  ]),
);

export const VISIT_TYPE = createCodeFormat(VISIT_TYPES, type => [
  VISIT_TYPE_CODES[type],
  ...TERMS.map(terms => terms.visitTypes[type]),
  ...VISIT_TYPE_SYNONYMS[type],
]);

export const PENDING_STATUS = createCodeFormat(PENDING_STATUSES, status => [
  PENDING_STATUS_CODES[status],
  ...TERMS.map(terms => terms.pendingStatuses[status]),
  ...PENDING_STATUS_SYNONYMS[status],
]);
