import Constants from 'expo-constants';
import { NativeDateTimePicker } from './components/form/NativeDateTimePicker';
import { nativeFileAccess } from './services/adapters/files';
import { nativeReminderScheduler } from './services/adapters/reminders';
import { secureTokenStorage } from './services/adapters/tokenStorage';
import type { Adapters } from './services/adapters/types';
import { createHttpBillingGateway } from './services/billing/httpBillingGateway';

export const nativeAdapters: Adapters = {
  apiUrl: Constants.expoConfig?.extra?.apiUrl,
  getNow: () => new Date(),
  tokenStorage: secureTokenStorage,
  createBillingGateway: createHttpBillingGateway,
  files: nativeFileAccess,
  reminders: nativeReminderScheduler,
  DateTimePicker: NativeDateTimePicker,
};
