import type {RawBuilder} from 'kysely';
import {sql} from './kysely';

/** Returns an `in` operand that binds `values` as one parameter, whatever their number. */
export function selectValues(values: readonly string[]): RawBuilder<string> {
  return sql<string>`(select value from json_each(${JSON.stringify(values)}))`;
}
