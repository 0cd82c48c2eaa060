import type { Database, DirtyRaw, Model } from '@nozbe/watermelondb';
import { BehaviorSubject, type Observable } from 'rxjs';
import {
  decodeValue,
  encodeValue,
  type Column,
  type Identified,
  type TableDefinition,
} from './table-definition';

/**
 * A collection's committed rows as immutable plain objects, by id. WatermelonDB changes a model
 * before its batch commits and does not revert it if the batch fails, so a model is read only
 * when it is loaded and when its collection reports a commit.
 */
export interface Table<Row extends Identified> {
  getRows(): ReadonlyMap<string, Row>;
  /** Emits on subscription, then once for each batch. An unchanged row keeps its identity. */
  observeRows(): Observable<ReadonlyMap<string, Row>>;
  /** Prepares an insert or an update. Returns null if the stored row equals `row`. */
  prepareSave(row: Row): Model | null;
  /** Returns null if no row has `id`. */
  prepareDelete(id: string): Model | null;
}

export async function loadTable<Row extends Identified>(
  database: Database,
  definition: TableDefinition<Row>,
): Promise<Table<Row>> {
  const collection = database.get(definition.name);
  const columns = Object.entries(definition.columns) as [keyof Row, Column][];

  function decodeRow(model: Model): Row {
    const row: Partial<Record<keyof Row, unknown>> = {};
    row.id = model.id;
    for (const [key, column] of columns) row[key] = decodeValue(column, model._getRaw(column.name));
    return row as Row;
  }

  function encodeRow(row: Row): DirtyRaw {
    const raw: DirtyRaw = {};
    for (const [key, column] of columns) raw[column.name] = encodeValue(column, row[key]);
    return raw;
  }

  const models = await collection.query().fetch();
  const modelsById = new Map(models.map((model) => [model.id, model]));
  const rows = new BehaviorSubject(new Map(models.map((model) => [model.id, decodeRow(model)])));

  collection.changes.subscribe((changes) => {
    const nextRows = new Map(rows.value);
    for (const { record: model, type } of changes) {
      if (type === 'destroyed') {
        modelsById.delete(model.id);
        nextRows.delete(model.id);
      } else {
        modelsById.set(model.id, model);
        nextRows.set(model.id, decodeRow(model));
      }
    }
    rows.next(nextRows);
  });

  function prepareSave(row: Row): Model | null {
    const raw = encodeRow(row);
    const model = modelsById.get(row.id);
    const storedRow = rows.value.get(row.id);
    if (model === undefined || storedRow === undefined) {
      return collection.prepareCreateFromDirtyRaw({ ...raw, id: row.id });
    }

    const storedRaw = encodeRow(storedRow);
    if (columns.every(([, { name }]) => raw[name] === storedRaw[name])) return null;
    // Every column is set, which overwrites any value that a failed batch left in the model.
    return model.prepareUpdate(() => {
      for (const [, { name }] of columns) model._setRaw(name, raw[name]);
    });
  }

  return {
    getRows: () => rows.value,
    observeRows: () => rows.asObservable(),
    prepareSave,
    prepareDelete: (id) => modelsById.get(id)?.prepareDestroyPermanently() ?? null,
  };
}
