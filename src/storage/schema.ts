import { appSchema, tableSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

export const CALCULATIONS_TABLE = 'calculations';
export const SETTINGS_TABLE = 'settings';

/** Composite indexes for the sort orders of `history-sort.ts`. `isIndexed` covers only a single column. */
const CREATE_SORT_INDEXES_SQL = `
  create index calculations_by_date on ${CALCULATIONS_TABLE} (created_at, id);
  create index calculations_by_function on ${CALCULATIONS_TABLE} (function_sort_index, created_at desc, id desc);`;

export const SCHEMA = appSchema({
  version: 1,
  tables: [
    tableSchema({
      name: CALCULATIONS_TABLE,
      columns: [
        { name: 'fn', type: 'string' },
        { name: 'function_sort_index', type: 'number' },
        { name: 'mode', type: 'string' },
        { name: 'shift_form', type: 'string' },
        { name: 'angle_unit', type: 'string' },
        { name: 'a_text', type: 'string' },
        { name: 'b_text', type: 'string' },
        { name: 'c_text', type: 'string' },
        { name: 'd_text', type: 'string' },
        { name: 'x_text', type: 'string', isOptional: true },
        { name: 'n_text', type: 'string', isOptional: true },
        { name: 'a', type: 'number' },
        { name: 'b', type: 'number' },
        { name: 'c', type: 'number' },
        { name: 'd', type: 'number' },
        { name: 'x', type: 'number', isOptional: true },
        { name: 'n', type: 'number', isOptional: true },
        { name: 'used_defaults', type: 'string' },
        { name: 'result_value', type: 'number', isOptional: true },
        { name: 'result_pi_form', type: 'string', isOptional: true },
        { name: 'created_at', type: 'number' },
      ],
      unsafeSql: (createTableSql) => createTableSql + CREATE_SORT_INDEXES_SQL,
    }),
    tableSchema({
      name: SETTINGS_TABLE,
      columns: [
        { name: 'ads_removed', type: 'boolean' },
        { name: 'history_sort', type: 'string' },
        { name: 'last_inputs', type: 'string' },
      ],
    }),
  ],
});

/** Every `SCHEMA.version` above 1 needs a migration: WatermelonDB erases a database that it cannot migrate. */
export const MIGRATIONS = schemaMigrations({ migrations: [] });
