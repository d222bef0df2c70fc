import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface AuthState {
  isSignedIn: boolean;
  /** The owner of the persisted query cache. Null until the profile has loaded once. */
  userId: string | null;
}

const initialState: AuthState = { isSignedIn: false, userId: null };

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    signedIn(state) {
      state.isSignedIn = true;
    },
    userIdentified(state, action: PayloadAction<string>) {
      state.userId = action.payload;
    },
    signedOut: () => initialState,
  },
});

export const { signedIn, userIdentified, signedOut } = authSlice.actions;
