import type { SqlJsDriver } from "@/test/SqlJsDriver";

/** Overwrites the root pages of a table and of its indexes. Closes the open connection. */
export async function corruptTable(
  sqlDriver: SqlJsDriver,
  tableName: string,
): Promise<void> {
  const connection = await sqlDriver.openConnection();
  const pages = await connection.getAllAsync<{ start: number; end: number }>(
    `SELECT (rootpage - 1) * page_size AS start, rootpage * page_size AS end
     FROM sqlite_schema, pragma_page_size WHERE tbl_name = ?`,
    [tableName],
  );
  if (pages.length === 0) throw new RangeError(`no table named ${tableName}`);
  const fileBytes = sqlDriver.exportBytes();
  for (const { start, end } of pages) fileBytes.fill(0xff, start, end);
  sqlDriver.importBytes(fileBytes);
}
