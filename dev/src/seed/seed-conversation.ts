import { randomUUID } from 'node:crypto';
import {
  getCalendarDate,
  getSeason,
  type PlotInput,
  type TreatmentItemInput,
} from '@plotside/contract';
import type { Database } from '@plotside/server/database/connection';
import type { ApiClient } from '../testing/api-client';
import { drawLeaf } from './drawings';

const DAY_MS = 86_400_000;
const MESSAGE_INTERVAL_MS = 7 * 60_000;

/** Writes one plot's conversation through the API, and moves each step to an earlier time. */
export class SeedConversation {
  private plotId = '';
  private areaHa: number | null = null;
  private time = new Date();
  private sequence = 0;
  private treatmentId = '';

  constructor(
    private readonly database: Database,
    private readonly farmer: ApiClient,
    private readonly advisor: ApiClient,
  ) {}

  async createPlot(fields: PlotInput): Promise<this> {
    ({ id: this.plotId, areaHa: this.areaHa } = await this.farmer.createPlot(fields));
    return this;
  }

  /** Sets the time of the next steps. */
  setAge(ageInDays: number): void {
    this.time = new Date(Date.now() - ageInDays * DAY_MS);
  }

  async sendText(sender: 'farmer' | 'advisor', text: string): Promise<void> {
    await this.recordStep(this[sender], (client) => client.sendText(this.plotId, text));
  }

  async sendPhotos(
    symptom: Parameters<typeof drawLeaf>[0],
    photoCount: number,
    text: string,
  ): Promise<void> {
    const uploads = Array.from({ length: photoCount }, async (_, index) =>
      this.farmer.uploadFile(await drawLeaf(symptom, this.sequence + index + 1), `${symptom}.jpg`),
    );
    const mediaKeys = await Promise.all(uploads);
    await this.recordStep(this.farmer, (client) =>
      client.sendMessage({ plotId: this.plotId, kind: 'photo', mediaKeys, text }),
    );
  }

  /** Recommends one treatment with a five-day window that starts on the next day. */
  async postRecommendation(diagnosis: string, item: TreatmentItemInput): Promise<void> {
    const items = [{ ...item, timingStart: this.getDate(1), timingEnd: this.getDate(5) }];
    const body = { clientId: randomUUID(), diagnosis, items, treatedAreaHa: this.areaHa };
    await this.recordStep(this.advisor, async (client) => {
      const message = await client.callRoute('postRecommendation', {
        params: { id: this.plotId },
        body,
      });
      this.treatmentId = message.recommendation?.items[0]?.id ?? '';
    });
  }

  /** Completes the treatment of the latest recommendation. */
  async completeTreatment(): Promise<void> {
    const body = { clientId: randomUUID(), completedAt: this.getDate(0) };
    await this.recordStep(this.farmer, (client) =>
      client.callRoute('completeTreatment', { params: { id: this.treatmentId }, body }),
    );
  }

  async closePlot(): Promise<void> {
    await this.recordStep(this.advisor, (client) =>
      client.callRoute('closePlot', { params: { id: this.plotId }, body: {} }),
    );
  }

  private getDate(offsetInDays: number): string {
    return getCalendarDate(new Date(this.time.getTime() + offsetInDays * DAY_MS), 'UTC');
  }

  /** Reads the feed as `client`, calls `appendMessage`, and sets that message's time to `this.time`. */
  private async recordStep(
    client: ApiClient,
    appendMessage: (client: ApiClient) => Promise<unknown>,
  ): Promise<void> {
    await client.callRoute('markPlotRead', {
      params: { id: this.plotId },
      body: { sequence: this.sequence },
    });
    await appendMessage(client);
    this.sequence += 1;
    this.time = new Date(this.time.getTime() + MESSAGE_INTERVAL_MS);
    await this.database
      .updateTable('messages')
      .set({ createdAt: this.time, season: getSeason(this.time, 'UTC') })
      .where('plotId', '=', this.plotId)
      .where('sequence', '=', this.sequence)
      .execute();
    for (const column of ['createdAt', 'awaitingReplySince', 'closedAt'] as const) {
      await this.database
        .updateTable('plots')
        .set(column, this.time)
        .where('id', '=', this.plotId)
        .where(column, '>', this.time)
        .execute();
    }
  }
}
