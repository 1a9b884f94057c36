import type {Activity} from '../codes';
import type {LocalDate} from '../dates';
import type {WorkDay} from '../records';

export type Cycle = Pick<WorkDay, 'cycle' | 'cycleYear'>;

/** An absent field does not restrict the visits. Both dates are inclusive. */
export interface VisitFilter {
  startDate?: LocalDate;
  endDate?: LocalDate;
  /** The property's neighbourhood, not the work day's. */
  neighbourhood?: string;
  activity?: Activity;
  cycle?: Cycle;
  agentName?: string;
}
