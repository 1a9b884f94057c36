import type {SqlBoolean} from '../tables';

export function toSqlBoolean(value: boolean): SqlBoolean {
  return value ? 1 : 0;
}

export function toNullableSqlBoolean(value: boolean | null): SqlBoolean | null {
  return value === null ? null : toSqlBoolean(value);
}

export function toNullableBoolean(value: SqlBoolean | null): boolean | null {
  return value === null ? null : value === 1;
}
