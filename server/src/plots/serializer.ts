import type { PlotDetails } from '@plotside/contract';
import type { PlotRecord } from './repository';

export function serializePlotDetails(plot: PlotRecord): PlotDetails {
  const { farmerName: name, farmerContact: contact } = plot;
  const isEmail = contact?.includes('@');
  return {
    id: plot.id,
    version: plot.version,
    farmerId: plot.farmerId,
    farmer: plot.isReadOnly
      ? null
      : { name, phone: isEmail ? null : contact, email: isEmail ? contact : null },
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
