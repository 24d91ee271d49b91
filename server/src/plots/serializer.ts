import type { PlotDetails } from '@plotside/contract';
import { toContactFields } from '../auth/contacts';
import type { PlotRecord } from './repository';

export function serializePlotDetails(plot: PlotRecord): PlotDetails {
  return {
    id: plot.id,
    version: plot.version,
    farmerId: plot.farmerId,
    farmer: plot.isReadOnly
      ? null
      : { name: plot.farmerName, ...toContactFields(plot.farmerContact) },
    name: plot.name,
    crop: plot.crop,
    cropId: plot.cropId,
    variety: plot.variety,
    areaHa: plot.areaHa,
    lat: plot.lat,
    lng: plot.lng,
    status: plot.closedAt ? 'closed' : 'open',
    archived: plot.archived,
    closedAt: plot.closedAt?.toISOString() ?? null,
    awaitingReplySince: plot.awaitingReplySince?.toISOString() ?? null,
    correctionSequence: plot.correctionSequence,
    createdAt: plot.createdAt.toISOString(),
  };
}
