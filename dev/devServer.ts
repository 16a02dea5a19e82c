import Constants from 'expo-constants';
import { Platform } from 'react-native';

function findApiUrl(): string {
  const port = Constants.expoConfig?.extra?.apiPort;
  // Browser tests name their own server.
  if (Platform.OS === 'web') return localStorage.getItem('apiUrl') ?? `http://127.0.0.1:${port}`;
  // A phone reaches the API on the host that serves its bundle.
  return `http://${Constants.expoConfig?.hostUri?.split(':')[0]}:${port}`;
}

export const devApiUrl = findApiUrl();

let clockOffsetMs = 0;

/** The time of the dev server's adjustable clock. */
export function getDevNow(): Date {
  return new Date(Date.now() + clockOffsetMs);
}

export async function syncDevClock() {
  const response = await fetch(`${devApiUrl}/dev/state`);
  if (!response.ok) throw new Error(`GET /dev/state returned ${response.status}`);
  const { now } = await response.json();
  clockOffsetMs = Date.parse(now) - Date.now();
}

// Without a server, the device's own time is as good as any.
syncDevClock().catch(() => undefined);
