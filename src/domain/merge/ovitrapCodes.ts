import {MAX_TEXT_LENGTH} from '../../config/limits';
import {normalizeText} from '../../shared/utils/text';
import type {Ovitrap} from '../records';
import type {ImportSource} from './ImportSource';
import type {MergeContext} from './MergeContext';
import type {MergeNotice} from './MergePlan';
import {isLive} from './recordComparison';

/** The maximum length of the code and of the agent's name, which leaves room for a counter. */
const MAX_PART_LENGTH = MAX_TEXT_LENGTH / 2 - 10;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

function truncatePart(text: string): string {
  return text.slice(0, MAX_PART_LENGTH).replace(TRAILING_HIGH_SURROGATE, '');
}

export function isSuffixedCode(code: string, originalCode: string): boolean {
  return code.startsWith(`${truncatePart(originalCode)} (`) && code.endsWith(')');
}

/** Returns `OV-1 (Bruno Lima)`, or `OV-1 (Bruno Lima 2)` and so on when that is in use. */
function findUnusedCode(code: string, agentName: string, usedCodeKeys: Set<string>): string {
  for (let counter = agentName ? 1 : 2; ; counter += 1) {
    const suffix = `${truncatePart(agentName)} ${counter === 1 ? '' : counter}`.trim();
    const suffixedCode = `${truncatePart(code)} (${suffix})`;
    if (!usedCodeKeys.has(normalizeText(suffixedCode))) {
      return suffixedCode;
    }
  }
}

function indexAgentNames(sources: readonly ImportSource[]): Map<string, string | null> {
  return new Map(
    sources.flatMap(({exportedRecords, agentName}) =>
      exportedRecords.ovitraps.map(({id}) => [id, agentName] as const),
    ),
  );
}

/**
 * Makes the codes of live ovitraps unique, and returns a notice for each new suffix. An ovitrap
 * that already has a code on this device keeps it.
 */
export function resolveOvitrapCodes(
  {local, merged}: MergeContext,
  sources: readonly ImportSource[],
): MergeNotice[] {
  const localOvitraps = local.records.ovitraps;

  function hasLocalCode({id, code}: Ovitrap): boolean {
    const localOvitrap = localOvitraps.get(id);
    return (
      localOvitrap?.deletedAt === null && normalizeText(localOvitrap.code) === normalizeText(code)
    );
  }

  const ovitraps = [...merged.ovitraps.values()].filter(isLive);
  const ovitrapsByPriority = [
    ...ovitraps.filter(hasLocalCode),
    ...ovitraps.filter(ovitrap => !hasLocalCode(ovitrap)),
  ];
  const usedCodeKeys = new Set<string>();
  const collidingOvitraps: Ovitrap[] = [];
  for (const ovitrap of ovitrapsByPriority) {
    const codeKey = normalizeText(ovitrap.code);
    if (usedCodeKeys.has(codeKey)) {
      collidingOvitraps.push(ovitrap);
    }
    usedCodeKeys.add(codeKey);
  }

  const agentNamesById = indexAgentNames(sources);
  const notices: MergeNotice[] = [];
  for (const ovitrap of collidingOvitraps) {
    const {id, code: originalCode} = ovitrap;
    // The suffix of an earlier import stays, even when another agent's file holds the ovitrap now.
    let code = localOvitraps.get(id)?.code ?? originalCode;
    if (!isSuffixedCode(code, originalCode) || usedCodeKeys.has(normalizeText(code))) {
      code = findUnusedCode(originalCode, agentNamesById.get(id) ?? '', usedCodeKeys);
      notices.push({kind: 'RENAMED_CODE', tableName: 'ovitraps', recordId: id, originalCode});
    }
    usedCodeKeys.add(normalizeText(code));
    merged.ovitraps.set(id, {...ovitrap, code});
  }
  return notices;
}
