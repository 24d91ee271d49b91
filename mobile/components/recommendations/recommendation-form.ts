import {
  areaHaSchema,
  decimalTextSchema,
  formatDecimalInput,
  postRecommendationRequestSchema,
  timingWindowCheck,
  treatmentItemInputSchema,
  type Language,
  type Recommendation,
} from '@plotside/contract';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

const itemShape = treatmentItemInputSchema.shape;
const requestShape = postRecommendationRequestSchema.shape;

/** The fields that determine the amounts. Each reads its text, then applies the request's rule. */
export const dosageFormSchema = z.object({
  dose: decimalTextSchema.pipe(itemShape.dose),
  unit: z.string().nullable().pipe(itemShape.unit),
  waterVolumeLPerHa: decimalTextSchema.pipe(itemShape.waterVolumeLPerHa.unwrap()),
});

export const areaFormSchema = decimalTextSchema.pipe(areaHaSchema.nullable());

/** A whole number has no decimal mark to lose, so "07" is 7. */
const integerTextSchema = z
  .string()
  .overwrite((text) => text.replace(/^\s*0+(?=\d)/, ''))
  .pipe(decimalTextSchema);

const itemFormSchema = z
  .object({
    ...itemShape,
    ...dosageFormSchema.shape,
    harvestIntervalDays: integerTextSchema.pipe(itemShape.harvestIntervalDays.unwrap()),
    reentryIntervalHours: integerTextSchema.pipe(itemShape.reentryIntervalHours.unwrap()),
  })
  .check(timingWindowCheck);

export const recommendationFormSchema = z.object({
  diagnosis: requestShape.diagnosis,
  withdrawalReason: requestShape.withdrawalReason,
  treatedAreaHa: areaFormSchema,
  items: z.array(itemFormSchema),
});

/** Numbers are kept as typed, so a draft reopens unchanged. */
export type RecommendationFormValues = z.input<typeof recommendationFormSchema>;
export type ItemFormValues = z.input<typeof itemFormSchema>;
export type RecommendationFormState = UseFormReturn<
  RecommendationFormValues,
  unknown,
  z.output<typeof recommendationFormSchema>
>;

export interface ItemFieldProps {
  form: RecommendationFormState;
  index: number;
}

export const EMPTY_ITEM: ItemFormValues = {
  product: '',
  dose: '',
  unit: null,
  timingStart: null,
  timingEnd: null,
  notes: '',
  waterVolumeLPerHa: '',
  harvestIntervalDays: '',
  reentryIntervalHours: '',
};

/** Fills the form so that submitting it unchanged gives the same values. */
export function createFormValues(
  {
    diagnosis,
    treatedAreaHa,
    items,
  }: Pick<Recommendation, 'diagnosis' | 'treatedAreaHa' | 'items'>,
  language: Language,
): RecommendationFormValues {
  const formatNumber = (value: number | null) =>
    value === null ? '' : formatDecimalInput(value, language);
  return {
    diagnosis,
    withdrawalReason: '',
    treatedAreaHa: formatNumber(treatedAreaHa),
    items: items.map((item) => ({
      product: item.product,
      dose: formatNumber(item.dose),
      unit: item.unit,
      timingStart: item.timingStart,
      timingEnd: item.timingEnd,
      notes: item.notes ?? '',
      waterVolumeLPerHa: formatNumber(item.waterVolumeLPerHa),
      harvestIntervalDays: formatNumber(item.harvestIntervalDays),
      reentryIntervalHours: formatNumber(item.reentryIntervalHours),
    })),
  };
}
