import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/app/routes';
import { MissingPlot } from '@/components/feed/MissingPlot';
import { Button } from '@/components/ui/Button';
import { FormDecimalField } from '@/components/ui/FormDecimalField';
import { FormHeader } from '@/components/ui/FormHeader';
import { FormTextField } from '@/components/ui/FormTextField';
import { ErrorNotice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLanguage } from '@/hooks/useLanguage';
import { useLeaveScreens } from '@/hooks/useLeaveScreens';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { createPlot, selectPlot, updatePlot, type PlotSummary } from '@/store/plots';
import { CropSuggestions } from './CropSuggestions';
import { LocationFields } from './LocationFields';
import { getPlotFormValues, plotFormSchema } from './plot-form';

function PlotEditor({ plot }: { plot?: PlotSummary }) {
  const { t } = useTranslation(['plots', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const leaveScreens = useLeaveScreens();
  const form = useSchemaForm(plotFormSchema, getPlotFormValues(plot, useLanguage()));
  const { control } = form;

  const savePlot = useAsyncAction(
    form.handleSubmit(async (fields) => {
      if (plot) await dispatch(updatePlot({ plotId: plot.id, changes: fields })).unwrap();
      const plotId = plot?.id ?? (await dispatch(createPlot(fields)).unwrap());
      if (!navigation.isFocused()) return;
      leaveScreens('PlotForm', 'PlotDetails');
      navigation.navigate('Feed', { plotId });
    }),
  );

  return (
    <>
      <FormHeader
        title={t(plot ? 'form.editTitle' : 'form.addTitle')}
        isDirty={form.formState.isDirty}
      />
      <OfflineBanner isQueueing={plot?.syncStatus !== 'synced'} />
      <ScrollContent
        footer={
          <>
            <ErrorNotice message={savePlot.errorMessage} />
            <Button
              label={t('common:save')}
              isPending={savePlot.isPending}
              onPress={savePlot.run}
            />
          </>
        }
      >
        <FormTextField
          control={control}
          name="name"
          label={t('form.name')}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('crop')}
        />
        <View className="gap-2">
          <FormTextField control={control} name="crop" label={t('details.crop')} />
          <CropSuggestions form={form} />
        </View>
        <FormTextField
          control={control}
          name="variety"
          label={t('form.variety')}
          autoCorrect={false}
        />
        <FormDecimalField control={control} name="areaHa" label={t('form.area')} />
        <LocationFields form={form} />
      </ScrollContent>
    </>
  );
}

export function PlotFormScreen({ route }: ScreenProps<'PlotForm'>) {
  const plotId = route.params?.plotId;
  const plot = useAppSelector((state) => (plotId ? selectPlot(state, plotId) : undefined));
  return <Screen>{plotId && !plot ? <MissingPlot /> : <PlotEditor plot={plot} />}</Screen>;
}
