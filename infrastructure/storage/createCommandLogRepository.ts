import type { CommandLogEntry } from "@/domain/commands/Command";
import type {
  CommandLogRepository,
  PageCursor,
} from "@/domain/ports/Repositories";
import type { Database } from "@/infrastructure/storage/Database";
import {
  createPage,
  FIRST_PAGE_CURSOR,
  PAGE_SIZE,
} from "@/infrastructure/storage/pagination";
import { type Statement, sql } from "@/infrastructure/storage/sql";

export function createCommandLogRepository(
  database: Database,
): CommandLogRepository {
  return {
    insertPendingEntry(entry) {
      const counterUpdate = sql`UPDATE vehicles SET txCounter = ${entry.seq} WHERE id = ${entry.vehicleId}`;
      return database.executeTransaction([counterUpdate, buildUpsert(entry)], {
        isUrgent: true,
      });
    },

    async saveEntry(entry) {
      await database.executeStatement(buildUpsert(entry));
    },

    async markPendingEntriesTimedOut() {
      await database.executeStatement(
        sql`UPDATE commandLog SET status = 'timeout' WHERE status = 'pending'`,
      );
    },

    async listEntries(vehicleId, cursor) {
      const { at, rowId } = cursor ?? FIRST_PAGE_CURSOR;
      const rows = await database.queryRows<CommandLogEntry & PageCursor>(sql`
        SELECT sentAt AS at, rowid AS rowId, * FROM commandLog
        WHERE vehicleId = ${vehicleId} AND (sentAt, rowid) < (${at}, ${rowId})
        ORDER BY sentAt DESC, rowid DESC LIMIT ${PAGE_SIZE}`);
      return createPage(rows, ({ at: _at, rowId: _rowId, ...entry }) => entry);
    },
  };
}

function buildUpsert(entry: CommandLogEntry): Statement {
  return sql`
    INSERT INTO commandLog (id, vehicleId, command, source, seq, status, errorCode, sentAt, ackAt)
    VALUES (
      ${entry.id}, ${entry.vehicleId}, ${entry.command}, ${entry.source}, ${entry.seq},
      ${entry.status}, ${entry.errorCode}, ${entry.sentAt}, ${entry.ackAt}
    ) ON CONFLICT (id) DO UPDATE SET
      status = excluded.status, errorCode = excluded.errorCode, ackAt = excluded.ackAt`;
}
