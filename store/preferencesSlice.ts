import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ReminderPermission } from '@/services/adapters/types';
import { sessionEnded } from './sessionSlice';

/** Choices that belong to the signed-in account on this device. */
type Preferences = {
  areRemindersEnabled: boolean;
  reminderLeadMinutes: number;
  /** The last answer of the operating system, or null before the first. */
  reminderPermission: ReminderPermission | null;
  hasRequestedReminderPermission: boolean;
};

const initialState: Preferences = {
  areRemindersEnabled: true,
  reminderLeadMinutes: 60,
  reminderPermission: null,
  hasRequestedReminderPermission: false,
};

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
