import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from './authSlice';

interface WorkspaceState {
  mode: 'customer' | 'staff';
  /** The venue that was last selected. It stays while the mode is `customer`. */
  venueId: string | null;
}

const initialState = { mode: 'customer', venueId: null } as WorkspaceState;

export const workspaceSlice = createSlice({
  name: 'workspace',
  initialState,
  reducers: {
    venueSelected: (_state, action: PayloadAction<string>) => ({
      mode: 'staff' as const,
      venueId: action.payload,
    }),
    customerModeSelected(state) {
      state.mode = 'customer';
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { venueSelected, customerModeSelected } = workspaceSlice.actions;
