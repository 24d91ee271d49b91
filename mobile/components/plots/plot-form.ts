import {
  decimalTextSchema,
  formatDecimalInput,
  plotInputSchema,
  type Language,
  type Plot,
  type ValidationRule,
} from '@plotside/contract';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { Coordinates } from '@/services/platform-services';
import { formatCoordinate, parseCoordinate } from './coordinates';

function createCoordinateSchema(axis: keyof Coordinates) {
  return z
    .string()
    .transform((text): number | null | undefined =>
      text.trim() ? parseCoordinate(text, axis) : null,
    )
    .refine((degrees) => !Number.isNaN(degrees), {
      params: { rule: 'invalidNumber' satisfies ValidationRule },
    })
    .pipe(plotInputSchema.shape[axis]);
}

const pinSchema = z.object({
  lat: createCoordinateSchema('lat'),
  lng: createCoordinateSchema('lng'),
});

export const plotFormSchema = plotInputSchema
  .extend({
    areaHa: decimalTextSchema.pipe(plotInputSchema.shape.areaHa.unwrap()),
    ...pinSchema.shape,
  })
  .superRefine(({ lat, lng }, context) => {
    if ((lat === null) !== (lng === null))
      context.addIssue({ code: 'custom', path: [lat === null ? 'lat' : 'lng'], input: '' });
  });

export type PlotFormValues = z.input<typeof plotFormSchema>;
export type PlotForm = UseFormReturn<PlotFormValues, unknown, z.output<typeof plotFormSchema>>;

export function getPin({ lat, lng }: Partial<Pick<Plot, 'lat' | 'lng'>>): Coordinates | null {
  return lat == null || lng == null ? null : { lat, lng };
}

/** Returns the pin that the typed coordinates give, or `null` while they are incomplete or invalid. */
export function parsePin(texts: Pick<PlotFormValues, 'lat' | 'lng'>): Coordinates | null {
  return getPin(pinSchema.safeParse(texts).data ?? {});
}

export function formatPinInput(pin: Coordinates | null): Pick<PlotFormValues, 'lat' | 'lng'> {
  return pin
    ? { lat: formatCoordinate(pin.lat), lng: formatCoordinate(pin.lng) }
    : { lat: '', lng: '' };
}

export function getPlotFormValues(plot: Plot | undefined, language: Language): PlotFormValues {
  return {
    name: plot?.name ?? '',
    crop: plot?.crop ?? '',
    variety: plot?.variety ?? '',
    areaHa: plot?.areaHa ? formatDecimalInput(plot.areaHa, language) : '',
    ...formatPinInput(getPin(plot ?? {})),
  };
}
