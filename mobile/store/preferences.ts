import type { Preferences } from '@/database/settings';
import { saveSettings } from '@/sync/cache/settings';
import type { RootState } from './root-reducer';
import { createSessionThunk } from './thunk';

export const selectTankSizeL = (state: RootState) => state.settings.tankSizeL;

export const selectPickerPlotId = (state: RootState) => state.settings.pickerPlotId;

export const selectPickerReplacedPhotoId = (state: RootState) =>
  state.settings.pickerReplacedPhotoId;

/** The products that this advisor has recommended, latest first. Available offline. */
export const selectProducts = (state: RootState) => state.settings.products;

export const savePreferences = createSessionThunk(
  'preferences/save',
  (changes: Partial<Preferences>, context) => saveSettings(context, changes),
);

export const refreshProducts = createSessionThunk(
  'preferences/refreshProducts',
  async (_: void, context) => {
    if (!context.getState().connection.hasNetwork) return;
    await saveSettings(context, await context.api.callRoute('listProducts'));
  },
);
