import type {Timestamp} from '../dates';
import type {RecordLocation} from '../records';

export interface DraftId {
  kind: 'VISIT' | 'PROPERTY';
  /** Identifies what the form is about, so that the draft never opens on another record. */
  draftKey: string;
}

/** The unsaved input of a form, kept so that it survives a killed process. */
export interface Draft<Values = unknown> extends DraftId {
  /** The address that names the draft on Home. It can be empty. */
  title: string;
  /** The route parameters that open the form again. */
  routeParams: object | undefined;
  values: Values;
  /** Where the form was filled. The agent may be elsewhere when it is resumed. */
  location: RecordLocation;
  updatedAt: Timestamp;
}
