import { z } from 'zod';

/** Returns the schema of a stored list. It skips an invalid row and keeps the valid ones. */
export function createRowsSchema<Row>(rowSchema: z.ZodType<Row>): z.ZodType<Row[]> {
  return z.array(z.unknown()).transform((rows) =>
    rows.flatMap((row) => {
      const result = rowSchema.safeParse(row);
      return result.success ? [result.data] : [];
    }),
  );
}
