import { escapeIdentifier, type Pool } from 'pg';

/** Returns every row of every table, as text. */
export async function dumpDatabase(database: Pool): Promise<string> {
  const tables = await database.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const lines: string[] = [];
  for (const { tablename } of tables.rows) {
    const { rows } = await database.query(
      `SELECT record::text AS line FROM ${escapeIdentifier(tablename)} AS record`,
    );
    lines.push(...rows.map((row) => row.line));
  }
  return lines.join('\n');
}
