import {buildMergePlan} from '../../domain/merge/buildMergePlan';
import type {ImportSource} from '../../domain/merge/ImportSource';
import type {MergePlan} from '../../domain/merge/MergePlan';
import {ignoreProgress, scaleProgress, type ProgressReporter} from '../../shared/utils/progress';
import type {Database} from '../tables';
import {loadLocalSnapshot} from './loadLocalSnapshot';

const LOAD_FRACTION = 0.8;

/** Decides how `sources` merge into `database`, and writes nothing. */
export async function planMerge(
  database: Database,
  sources: readonly ImportSource[],
  reportProgress: ProgressReporter = ignoreProgress,
): Promise<MergePlan> {
  const reportLoadProgress = scaleProgress(reportProgress, 0, LOAD_FRACTION);
  const snapshot = await loadLocalSnapshot(database, sources, reportLoadProgress);
  return buildMergePlan(snapshot, sources, () => reportProgress(LOAD_FRACTION));
}
