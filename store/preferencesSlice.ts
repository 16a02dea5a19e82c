import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

/** Choices that belong to the signed-in account on this device. */
type Preferences = {
  /** Null turns reminders off. */
  reminderLeadMinutes: number | null;
};

const initialState: Preferences = { reminderLeadMinutes: 120 };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, () => initialState);
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
