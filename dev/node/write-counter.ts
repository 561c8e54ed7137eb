import { getTableName, sql } from 'drizzle-orm';
import type { Database } from '@/db/database.types';
import { dailyMetrics, heartRateDays, scores, sleepSessions, workouts } from '@/db/schema/history';

const COUNTED_TABLES = [dailyMetrics, sleepSessions, workouts, heartRateDays, scores];

/** Counts written day, sleep, workout, heart-rate and score rows with temporary triggers. */
export async function installWriteCounter(database: Database): Promise<() => Promise<number>> {
  await database.write(async (transaction) => {
    await transaction.run(sql`create temp table write_counter as select 0 as rowCount`);
    for (const table of COUNTED_TABLES.map(getTableName)) {
      for (const event of ['insert', 'update', 'delete']) {
        await transaction.run(
          sql.raw(`create temp trigger count_${table}_${event} after ${event} on ${table}
                   begin update write_counter set rowCount = rowCount + 1; end`),
        );
      }
    }
  });

  return async function countWrittenRows() {
    const [rowCount] = await database.reader.get<[number]>(sql`select rowCount from write_counter`);
    return rowCount;
  };
}
