import type {Activity, BulletinKind} from '../codes';
import type {Bulletin} from '../records';

export interface BulletinState extends Omit<Bulletin, 'contentHash'> {
  isOutdated: boolean;
}

/** Returns the bulletins that a work day offers, the main one first. */
export function listBulletinKinds(activity: Activity): BulletinKind[] {
  return activity === 'LIRAA' ? ['LIRAA', 'FAD01'] : ['FAD01'];
}

/** Returns the first bulletin of a work day that is not generated or is outdated. */
export function findDueKind(
  activity: Activity,
  states: readonly BulletinState[],
): BulletinKind | undefined {
  const currentKinds = states.filter(state => !state.isOutdated).map(state => state.kind);
  return listBulletinKinds(activity).find(kind => !currentKinds.includes(kind));
}
