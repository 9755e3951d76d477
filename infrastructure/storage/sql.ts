import type { SqlValue } from "@/infrastructure/storage/SqlDriver";

export interface Statement {
  text: string;
  parameters: SqlValue[];
}

/** An entity as SQLite returns it, with 0 or 1 for each boolean. */
export type Row<Entity> = {
  [Field in keyof Entity]: Entity[Field] extends boolean
    ? number
    : Entity[Field];
};

/** A template tag that binds each interpolated value as a parameter, so that text is never parsed as SQL. */
export function sql(
  fragments: TemplateStringsArray,
  ...values: (SqlValue | boolean)[]
): Statement {
  return {
    text: fragments.join("?"),
    parameters: values.map((value) =>
      typeof value === "boolean" ? Number(value) : value,
    ),
  };
}
