import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '../i18n/i18n';
import type { ColorScheme } from '../theme/colors';

export interface Preferences {
  language: Language | 'system';
  appearance: ColorScheme | 'system';
}

const initialState = { language: 'system', appearance: 'system' } as Preferences;

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageSelected(state, action: PayloadAction<Preferences['language']>) {
      state.language = action.payload;
    },
    appearanceSelected(state, action: PayloadAction<Preferences['appearance']>) {
      state.appearance = action.payload;
    },
  },
});

export const { languageSelected, appearanceSelected } = preferencesSlice.actions;
