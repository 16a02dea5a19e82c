/** A phone: the real route tree, on in-memory stand-ins for its hardware and network. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, configure, render, screen, waitFor } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { AppRoot } from '@/components/shell/AppRoot';
import { nativeAdapters } from '@/nativeAdapters';
import type {
  Adapters,
  PickedFile,
  Reminder,
  ReminderPermission,
  SharedFile,
} from '@/services/adapters/types';
import type { Account } from './factories';
import { getApiUrl, getServerTime } from './testServer';

configure({ asyncUtilTimeout: 30_000 });

// Responses from a real server arrive outside act(), as they do on a phone.
const logError = console.error;
console.error = (...args) => {
  if (!String(args[0]).includes('not wrapped in act')) logError(...args);
};

function createDeviceState() {
  return {
    token: null as string | null,
    isOnline: true,
    /** What the next document or photo picker returns. */
    fileToPick: null as PickedFile | null,
    sharedFiles: [] as SharedFile[],
    reminderPermission: 'undetermined' as ReminderPermission,
    reminders: [] as Reminder[],
    /** The reminder whose tap launches the app. */
    launchReminderEventId: null as string | null,
    tapReminder: (_eventId: string) => {},
  };
}

export const device = createDeviceState();

const onlineFetch = globalThis.fetch;
globalThis.fetch = (request, init) =>
  // The app sends Request objects. Test factories send URLs, and stay connected.
  device.isOnline || typeof request === 'string'
    ? onlineFetch(request, init)
    : Promise.reject(new TypeError('Network request failed'));

const networkListeners = new Set<(state: any) => void>();
jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
  networkListeners.add(listener);
  listener({ isConnected: device.isOnline } as any);
  return () => networkListeners.delete(listener);
});

export function setDeviceOnline(isOnline: boolean) {
  device.isOnline = isOnline;
  act(() => networkListeners.forEach((listener) => listener({ isConnected: isOnline })));
}

function createAdapters(): Adapters {
  return {
    ...nativeAdapters,
    apiUrl: getApiUrl(),
    getNow: getServerTime,
    tokenStorage: {
      readToken: async () => device.token,
      writeToken: async (token) => void (device.token = token),
      deleteToken: async () => void (device.token = null),
    },
    files: {
      pickDocument: async () => device.fileToPick,
      pickPhoto: async () => device.fileToPick,
      shareFile: async (file) => void device.sharedFiles.push(file),
      deleteSharedFiles: () => void (device.sharedFiles = []),
    },
    reminders: {
      getPermission: async () => device.reminderPermission,
      requestPermission: async () => (device.reminderPermission = 'granted'),
      replaceReminders: async (reminders) => void (device.reminders = reminders),
      subscribeToTaps(onTap) {
        device.tapReminder = onTap;
        if (device.launchReminderEventId) onTap(device.launchReminderEventId);
        return () => undefined;
      },
    },
  };
}

/** A cold start, with whatever the device has stored. */
export async function launchApp(path = '/') {
  render(
    <AppRoot adapters={createAdapters()} routes={getMockContext('./app')} initialPath={path} />,
  );
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
}

export async function restartApp(path = '/') {
  screen.unmount();
  await launchApp(path);
}

/** Launches on a clean device on which `account` has signed in before. */
export async function launchAppAs(account: Account, path = '/') {
  const { items: studios } = await account.api.get('/studios');
  await AsyncStorage.clear();
  const session = { user: JSON.stringify(account.user), studios: JSON.stringify(studios) };
  await AsyncStorage.setItem('persist:session', JSON.stringify(session));
  device.token = account.token;
  await launchApp(path);
}

export async function readStoredCache(): Promise<string> {
  return (await AsyncStorage.getItem('persist:cache')) ?? '';
}

beforeEach(async () => {
  Object.assign(device, createDeviceState());
  await AsyncStorage.clear();
});
