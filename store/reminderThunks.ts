import { preferencesChanged } from './preferencesSlice';
import type { AppThunk } from './createStore';

export const readReminderPermission =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { reminders }) => {
    dispatch(preferencesChanged({ reminderPermission: await reminders.getPermission() }));
  };

export const requestReminderPermission =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { reminders }) => {
    dispatch(preferencesChanged({ hasRequestedReminderPermission: true }));
    dispatch(preferencesChanged({ reminderPermission: await reminders.requestPermission() }));
  };

/** Android also unmounts the app while its user stays signed in, which must keep the reminders. */
export const clearRemindersIfSignedOut =
  (channelName: string): AppThunk<Promise<void>> =>
  async (_dispatch, getState, { reminders }) => {
    if (!getState().session.user) await reminders.replaceReminders([], channelName);
  };
