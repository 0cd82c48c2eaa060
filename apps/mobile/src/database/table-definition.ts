import { tableSchema, type ColumnType, type TableSchema } from '@nozbe/watermelondb';

export interface Identified {
  id: string;
}

export interface Column {
  name: string;
  /** A `json` column is an optional string column, in which NULL encodes `undefined`. */
  type: ColumnType | 'json';
  isOptional?: boolean;
}

/** Maps each property of `Row` to a column. A property without one fails the type check. */
export interface TableDefinition<Row extends Identified> {
  name: string;
  columns: Record<Exclude<keyof Row, 'id'>, Column>;
}

type ColumnValue = string | number | boolean | null;

export function encodeValue(column: Column, value: unknown): ColumnValue {
  if (value === undefined) return null;
  return column.type === 'json' ? JSON.stringify(value) : (value as ColumnValue);
}

export function decodeValue(column: Column, value: ColumnValue): unknown {
  if (column.type !== 'json') return value;
  return typeof value === 'string' ? JSON.parse(value) : undefined;
}

export function createTableSchema(definition: TableDefinition<Identified>): TableSchema {
  return tableSchema({
    name: definition.name,
    columns: Object.values<Column>(definition.columns).map(({ name, type, isOptional }) =>
      type === 'json' ? { name, type: 'string', isOptional: true } : { name, type, isOptional },
    ),
  });
}
