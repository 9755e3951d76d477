import type { Alert } from "@/domain/alerts/Alert";
import type { AlertRepository, PageCursor } from "@/domain/ports/Repositories";
import type { Database } from "@/infrastructure/storage/Database";
import {
  createPage,
  FIRST_PAGE_CURSOR,
  PAGE_SIZE,
} from "@/infrastructure/storage/pagination";
import { type Row, sql } from "@/infrastructure/storage/sql";

interface AlertRow extends Row<Alert>, PageCursor {
  isScheduled: number;
}

export function createAlertRepository(database: Database): AlertRepository {
  async function upsertAlert(
    alert: Alert,
    isScheduled: boolean,
  ): Promise<void> {
    await database.executeStatement(sql`
      INSERT INTO alerts (id, vehicleId, kind, value, threshold, cause, at, read, isScheduled)
      VALUES (
        ${alert.id}, ${alert.vehicleId}, ${alert.kind}, ${alert.value}, ${alert.threshold},
        ${alert.cause}, ${alert.at}, ${alert.read}, ${isScheduled}
      ) ON CONFLICT (id) DO UPDATE SET isScheduled = excluded.isScheduled`);
  }

  return {
    saveAlert: (alert) => upsertAlert(alert, false),

    saveScheduledAlert: (alert) => upsertAlert(alert, true),

    async listScheduledAlerts() {
      const rows = await database.queryRows<AlertRow>(
        sql`SELECT rowid AS rowId, * FROM alerts WHERE isScheduled = 1`,
      );
      return rows.map(parseAlertRow);
    },

    async deleteAlert(alertId) {
      await database.executeStatement(
        sql`DELETE FROM alerts WHERE id = ${alertId}`,
      );
    },

    async listAlerts(cursor) {
      const { at, rowId } = cursor ?? FIRST_PAGE_CURSOR;
      const rows = await database.queryRows<AlertRow>(sql`
        SELECT rowid AS rowId, * FROM alerts
        WHERE isScheduled = 0 AND (at, rowid) < (${at}, ${rowId})
        ORDER BY at DESC, rowid DESC LIMIT ${PAGE_SIZE}`);
      return createPage(rows, parseAlertRow);
    },

    async countUnreadAlerts(maxCount) {
      const [row] = await database.queryRows<{ unreadCount: number }>(sql`
        SELECT COUNT(*) AS unreadCount
        FROM (SELECT 1 FROM alerts WHERE isScheduled = 0 AND read = 0 LIMIT ${maxCount})`);
      return row?.unreadCount ?? 0;
    },

    async markAlertRead(alertId) {
      await database.executeStatement(
        sql`UPDATE alerts SET read = 1 WHERE id = ${alertId}`,
      );
    },

    async markAllAlertsRead() {
      await database.executeStatement(
        sql`UPDATE alerts SET read = 1 WHERE isScheduled = 0 AND read = 0`,
      );
    },
  };
}

function parseAlertRow(row: AlertRow): Alert {
  const { isScheduled: _isScheduled, rowId: _rowId, ...alert } = row;
  return { ...alert, read: Boolean(alert.read) };
}
