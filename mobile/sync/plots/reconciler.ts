import type { Message, PlotDetails, ServerEventPayload } from '@plotside/contract';
import { Mutex } from 'async-mutex';
import { toClientError } from '@/services/api-errors';
import type { ChatSocket } from '@/services/socket-client';
import { plotListFailed, plotListFetched } from '@/store/slices/connection';
import { saveMessage } from '../cache/messages';
import { mergeCounterpartReadSequence, mergeReadSequence } from '../cache/plot-merge';
import { removePlots } from '../cache/plot-removal';
import { storePlots, updateCachedPlot } from '../cache/plots';
import type { SessionContext } from '../context';
import { RetryingJob } from '../scheduling/retrying-job';
import { fetchPlotList } from './plot-list';

const INITIAL_PLOT_VERSION = 1;

/**
 * Applies the plot list and the socket's events, one at a time. A connection is reconciled once a
 * list that was requested during it is stored: the list covers what came before the connection,
 * and the events cover the rest. Until then the cursors may belong to a server that has since been
 * restored, so nothing else reads or writes with them.
 */
export class Reconciler {
  private readonly mutex = new Mutex();
  private readonly job: RetryingJob;

  constructor(
    private readonly context: SessionContext,
    private readonly socket: ChatSocket,
  ) {
    this.job = new RetryingJob(context, async () => socket.connected && this.refreshPlotList());
    socket
      .on('message:new', (message) => this.enqueueEvent(() => this.applyMessage(message)))
      .on('message:updated', (message) => this.enqueueEvent(() => this.applyMessage(message)))
      .on('plot:updated', (details) => this.enqueueEvent(() => this.applyPlotDetails(details)))
      .on('plot:read', (cursor) => this.enqueueEvent(() => this.applyReadCursor(cursor)))
      .on('plot:removed', ({ plotId }) =>
        this.enqueueEvent(() =>
          context.database.write((sql) => removePlots(context, sql, [plotId])),
        ),
      );
  }

  /** Refreshes the plot list in the background, and retries while the socket is connected. */
  requestRun(): void {
    this.job.requestRun();
  }

  refreshPlotList(): Promise<void> {
    const { dispatch, cancellation } = this.context;
    return this.mutex.runExclusive(async () => {
      const connectionId = this.socket.id;
      try {
        await fetchPlotList(this.context);
      } catch (error) {
        if (!cancellation.isRequested) dispatch(plotListFailed(toClientError(error)));
        throw error;
      }
      dispatch(
        plotListFetched({ isReconciled: this.socket.connected && this.socket.id === connectionId }),
      );
    });
  }

  private enqueueEvent(applyEvent: () => Promise<void>): void {
    this.mutex
      .runExclusive(async () => {
        if (this.context.getState().connection.isReconciled) await applyEvent();
      })
      .catch((error: unknown) => {
        this.context.reportError(error);
        this.requestRun();
      });
  }

  private isCached(plotId: string): boolean {
    return plotId in this.context.getState().plots;
  }

  private async applyMessage(message: Message): Promise<void> {
    if (this.isCached(message.plotId)) await saveMessage(this.context, message);
    else this.requestRun();
  }

  private async applyPlotDetails(details: PlotDetails): Promise<void> {
    // A reassigned plot has read cursors, which only the list carries.
    if (!this.isCached(details.id) && details.version > INITIAL_PLOT_VERSION) this.requestRun();
    else await this.context.database.write((sql) => storePlots(this.context, sql, [details]));
  }

  private applyReadCursor({ plotId, userId, sequence }: ServerEventPayload<'plot:read'>) {
    const { context } = this;
    return context.database.write((sql) =>
      updateCachedPlot(context, sql, plotId, (plot) => {
        if (userId === context.userId) return mergeReadSequence(plot, sequence);
        const isCounterpart = [userId, context.userId].includes(plot.farmerId);
        return isCounterpart ? mergeCounterpartReadSequence(plot, sequence) : plot;
      }),
    );
  }
}
