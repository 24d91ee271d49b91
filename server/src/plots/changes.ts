import type { Actor } from '../auth/sessions';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { PlotRow } from '../database/tables/plots';
import { selectMessages, type MessageRecord } from '../messages/repository';
import { getPlotRecord, type PlotRecord } from './repository';
import { lockVisiblePlot, requireSide, type Side } from './visibility';

/** What one transaction did to a plot. */
export interface PlotChange {
  before: PlotRow;
  after: PlotRecord;
  /** In ascending revision. */
  messages: MessageRecord[];
  /**
   * Nothing changed, as when a request is repeated. The latest state is then published again,
   * because the process that committed the original may have stopped before it published.
   */
  isRepetition: boolean;
}

/** Of a larger change only the end is published; clients see the gap and fetch the rest. */
const MAXIMUM_PUBLISHED_MESSAGES = 50;

/** Reads what `transaction` has changed since it locked the plot in the state `before`. */
export async function collectPlotChange(
  transaction: Database,
  before: PlotRow,
): Promise<PlotChange> {
  const after = await getPlotRecord(transaction, before.id);
  const isRepetition = after.revision === before.revision && after.version === before.version;
  const revisionCount = isRepetition ? 1 : after.revision - before.revision;
  const messages = await selectMessages(transaction)
    .where('plotId', '=', before.id)
    .where('revision', '>', after.revision - Math.min(revisionCount, MAXIMUM_PUBLISHED_MESSAGES))
    .orderBy('revision')
    .execute();
  return { before, after, messages, isRepetition };
}

/** Emits the events of a committed change. */
export function publishPlotChange(
  { realtime }: ServerContext,
  { before, after, messages, isRepetition }: PlotChange,
): void {
  for (const message of messages) {
    const event = message.sequence > before.lastSequence ? 'message:new' : 'message:updated';
    realtime.publishMessage(after, event, message);
  }
  if (isRepetition || after.version !== before.version) {
    realtime.publishPlot(after, { isStatusChanged: !after.closedAt !== !before.closedAt });
  }
}

/** Runs `change` in a transaction on the plot that `lockPlot` returns, then publishes its effects. */
export async function changeLockedPlot<Result>(
  context: ServerContext,
  lockPlot: (transaction: Database) => Promise<PlotRow>,
  change: (transaction: Database, plot: PlotRow) => Promise<Result>,
): Promise<Result> {
  const { result, plotChange } = await context.database
    .transaction()
    .execute(async (transaction) => {
      const plot = await lockPlot(transaction);
      const result = await change(transaction, plot);
      return { result, plotChange: await collectPlotChange(transaction, plot) };
    });
  publishPlotChange(context, plotChange);
  return result;
}

/** `changeLockedPlot` for a user, who must see the plot and be on `side`. */
export function changePlot<Result>(
  context: ServerContext,
  { actor, side, plotId }: { actor: Actor; side: Side; plotId: string },
  change: (transaction: Database, plot: PlotRow) => Promise<Result>,
): Promise<Result> {
  async function lockPlot(transaction: Database) {
    const plot = await lockVisiblePlot(transaction, actor, plotId);
    requireSide(actor, side);
    return plot;
  }
  return changeLockedPlot(context, lockPlot, change);
}
