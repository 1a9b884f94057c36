import type {Activity, BulletinKind} from '../codes';
import type {Bulletin} from '../records';

export interface BulletinState extends Omit<Bulletin, 'contentHash'> {
  isOutdated: boolean;
}

/** Returns the bulletins that a work day offers, the main one first. */
export function listBulletinKinds(activity: Activity): BulletinKind[] {
  return activity === 'LIRAA' ? ['LIRAA', 'FAD01'] : ['FAD01'];
}
