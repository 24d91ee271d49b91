import type { ParsedRouteRequest, Recommendation, TreatmentItem } from '@plotside/contract';
import { sql, type Insertable } from 'kysely';
import type { Database } from '../database/connection';
import type { PlotTables, RecommendationRow } from '../database/tables/plots';
import { createNotFoundError } from '../plots/visibility';

export type RecommendationRequest = ParsedRouteRequest<'postRecommendation'>['body'];

/** Product suggestions come from this many of an advisor's latest recommendations. */
const PRODUCT_HISTORY_LENGTH = 300;

function formatInstant(column: string) {
  return sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const treatmentItemJson = sql<TreatmentItem>`json_build_object(
  'id', id, 'recommendationId', recommendation_id, 'plotId', plot_id,
  'product', product, 'dose', dose, 'unit', unit,
  'timingStart', timing_start, 'timingEnd', timing_end, 'notes', notes,
  'waterVolumeLPerHa', water_volume,
  'harvestIntervalDays', harvest_interval_days, 'reentryIntervalHours', reentry_interval_hours,
  'status', case when completed_at is null then 'planned' else 'completed' end,
  'completedAt', completed_at, 'completedNote', completed_note)`;

/** The wire form of the query's `recommendations` row. */
export const recommendationJson = sql<Recommendation>`json_build_object(
  'id', id, 'plotId', plot_id, 'messageId', message_id, 'authorId', author_id,
  'diagnosis', diagnosis, 'treatedAreaHa', treated_area_ha,
  'items', array(select ${treatmentItemJson} from treatment_items
    where recommendation_id = recommendations.id order by position),
  'withdrawnAt', ${formatInstant('withdrawnAt')}, 'withdrawalReason', withdrawal_reason,
  'replacedRecommendationId', replaced_recommendation_id, 'isOriginalApplied', is_original_applied,
  'createdAt', ${formatInstant('createdAt')})`;

export function getRecommendation(database: Database, id: string): Promise<RecommendationRow> {
  return database
    .selectFrom('recommendations')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function getTreatmentItem(database: Database, id: string): Promise<TreatmentItem> {
  const { item } = await database
    .selectFrom('treatmentItems')
    .select(treatmentItemJson.as('item'))
    .where('id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
  return item;
}

export function listTreatmentItems(database: Database, recommendationId: string) {
  return database
    .selectFrom('treatmentItems')
    .select(['product', 'completedAt'])
    .where('recommendationId', '=', recommendationId)
    .orderBy('position')
    .execute();
}

export async function insertRecommendation(
  transaction: Database,
  recommendation: Insertable<PlotTables['recommendations']>,
  items: RecommendationRequest['items'],
): Promise<void> {
  const { id, plotId } = await transaction
    .insertInto('recommendations')
    .values(recommendation)
    .returning(['id', 'plotId'])
    .executeTakeFirstOrThrow();
  if (items.length === 0) return;
  const rows = items.map(({ waterVolumeLPerHa, ...item }, position) => ({
    ...item,
    waterVolume: waterVolumeLPerHa,
    recommendationId: id,
    plotId,
    position,
  }));
  await transaction.insertInto('treatmentItems').values(rows).execute();
}

/**
 * Sets `isOriginalApplied` along the whole chain of corrections of `recommendationId`. Returns the
 * message ids of the corrections that changed.
 */
export async function markOriginalApplied(
  transaction: Database,
  recommendationId: string,
): Promise<string[]> {
  const { rows } = await sql<{ messageId: string }>`
    with recursive corrections as (
      select id from recommendations where replaced_recommendation_id = ${recommendationId}
      union all
      select recommendations.id
      from corrections join recommendations on replaced_recommendation_id = corrections.id
    )
    update recommendations set is_original_applied = true
    where id = any(array(select id from corrections)) and not is_original_applied
    returning message_id`.execute(transaction);
  return rows.map(({ messageId }) => messageId);
}

/** Lists an advisor's products, latest first, with repetitions. */
export async function listRecentProducts(database: Database, authorId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('recommendations')
    .select(
      sql<string[]>`array(select product from treatment_items
        where recommendation_id = recommendations.id order by position)`.as('products'),
    )
    .where('authorId', '=', authorId)
    .orderBy('createdAt', 'desc')
    .limit(PRODUCT_HISTORY_LENGTH)
    .execute();
  return rows.flatMap(({ products }) => products);
}
