import type {Ovitrap, OvitrapReading, Property} from '../records';

export interface ReadingWithOvitrap extends OvitrapReading {
  ovitrap: Ovitrap;
  property: Property | null;
}
