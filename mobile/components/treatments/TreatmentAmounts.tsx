import {
  createPositiveDecimalSchema,
  decimalTextSchema,
  formatDecimalInput,
} from '@plotside/contract';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormDecimalField } from '@/components/ui/FormDecimalField';
import { useLanguage } from '@/hooks/useLanguage';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectPlot } from '@/store/plots';
import { savePreferences, selectTankSizeL } from '@/store/preferences';
import type { Treatment } from '@/store/recommendations';
import { AmountRows } from './AmountRows';

/** Above the largest trailed sprayers. */
const MAXIMUM_TANK_SIZE_L = 20_000;

const tankSizeSchema = decimalTextSchema.pipe(
  createPositiveDecimalSchema(MAXIMUM_TANK_SIZE_L).nullable(),
);
const tankFormSchema = z.object({ tankSizeL: tankSizeSchema });

/** Invalid text clears the size, so that no amount for an earlier size stays on screen. */
function parseTankSize(text: string): number | null {
  return tankSizeSchema.safeParse(text).data ?? null;
}

/** The amounts of a treatment, with the tank size that this phone remembers. */
export function TreatmentAmounts({
  treatment: { item, recommendation },
}: {
  treatment: Treatment;
}) {
  const { t } = useTranslation('treatments');
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const plotAreaHa = useAppSelector((state) => selectPlot(state, item.plotId)?.areaHa ?? null);
  const savedSizeL = useAppSelector(selectTankSizeL);
  const { control, trigger, subscribe } = useSchemaForm(tankFormSchema, {
    tankSizeL: savedSizeL ? formatDecimalInput(savedSizeL, language) : '',
  });
  const tankSizeL = parseTankSize(useWatch({ control, name: 'tankSizeL' }));

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          void dispatch(savePreferences({ tankSizeL: parseTankSize(values.tankSizeL) }));
          void trigger();
        },
      }),
    [subscribe, trigger, dispatch],
  );

  return (
    <AmountRows
      item={item}
      treatedAreaHa={recommendation.treatedAreaHa}
      plotAreaHa={plotAreaHa}
      tankSizeL={tankSizeL}
      tankField={
        <FormDecimalField
          control={control}
          name="tankSizeL"
          label={t('tank.label')}
          hint={tankSizeL ? undefined : t('tank.hint')}
          className="mt-3 border-t border-divider pt-3"
        />
      }
    />
  );
}
