import type { AlertRule } from "@/domain/alerts/AlertRule";
import type { AlertRuleRepository } from "@/domain/ports/Repositories";
import type { Database } from "@/infrastructure/storage/Database";
import { type Row, sql } from "@/infrastructure/storage/sql";

export function createAlertRuleRepository(
  database: Database,
): AlertRuleRepository {
  return {
    async listRules() {
      const rows = await database.queryRows<Row<AlertRule>>(
        sql`SELECT * FROM alertRules`,
      );
      return rows.map((row) => ({
        ...row,
        enabled: Boolean(row.enabled),
        hasFired: Boolean(row.hasFired),
      }));
    },

    async saveRule({ vehicleId, kind, threshold, enabled, hasFired }) {
      await database.executeStatement(sql`
        INSERT OR REPLACE INTO alertRules (vehicleId, kind, threshold, enabled, hasFired)
        VALUES (${vehicleId}, ${kind}, ${threshold}, ${enabled}, ${hasFired})`);
    },
  };
}
