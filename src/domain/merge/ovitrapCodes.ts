import {MAX_TEXT_LENGTH} from '../../config/limits';
import {normalizeText} from '../../shared/utils/text';
import type {Ovitrap} from '../records';
import type {ImportSource} from './ImportSource';
import type {MergeContext} from './MergeContext';
import {isLive} from './recordComparison';

/** The code and the name each take at most this, which leaves room for a counter. */
const MAX_PART_LENGTH = MAX_TEXT_LENGTH / 2 - 10;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

function truncatePart(text: string): string {
  return text.slice(0, MAX_PART_LENGTH).replace(TRAILING_HIGH_SURROGATE, '');
}

export function isSuffixedCode(code: string, originalCode: string): boolean {
  return code.startsWith(`${truncatePart(originalCode)} (`) && code.endsWith(')');
}

/** Returns `OV-1 (Bruno Lima)`, or `OV-1 (Bruno Lima 2)` and so on when that is in use. */
function findFreeCode(code: string, agentName: string, usedCodeKeys: Set<string>): string {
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
    sources.flatMap(({recordsWithIds, agentName}) =>
      recordsWithIds.ovitraps.map(({id}) => [id, agentName] as const),
    ),
  );
}

/** Makes the codes of live ovitraps unique. The trap that has a code on this phone keeps it. */
export function resolveOvitrapCodes(context: MergeContext, sources: readonly ImportSource[]): void {
  const localOvitraps = context.local.records.ovitraps;
  const agentNamesById = indexAgentNames(sources);
  const usedCodeKeys = new Set<string>();

  function reserveCode(code: string): boolean {
    const codeKey = normalizeText(code);
    const isFree = !usedCodeKeys.has(codeKey);
    usedCodeKeys.add(codeKey);
    return isFree;
  }

  function hasLocalCode({id, code}: Ovitrap): boolean {
    const localOvitrap = localOvitraps.get(id);
    return isLive(localOvitrap) && normalizeText(localOvitrap!.code) === normalizeText(code);
  }

  const ovitraps = [...context.merged.ovitraps.values()].filter(isLive);
  const collidingOvitraps = [
    ...ovitraps.filter(hasLocalCode),
    ...ovitraps.filter(ovitrap => !hasLocalCode(ovitrap)),
  ].filter(({code}) => !reserveCode(code));

  for (const ovitrap of collidingOvitraps) {
    const {id, code: originalCode} = ovitrap;
    // A suffix from an earlier import stays, whoever sends the trap this time.
    let code = localOvitraps.get(id)?.code ?? originalCode;
    if (!isSuffixedCode(code, originalCode) || !reserveCode(code)) {
      code = findFreeCode(originalCode, agentNamesById.get(id) ?? '', usedCodeKeys);
      reserveCode(code);
      context.notices.push({
        kind: 'RENAMED_CODE',
        tableName: 'ovitraps',
        recordId: id,
        originalCode,
      });
    }
    context.merged.ovitraps.set(id, {...ovitrap, code});
  }
}
