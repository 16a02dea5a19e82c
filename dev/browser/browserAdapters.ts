/** Stand-ins for the native modules that the browser preview lacks. */
import type { Adapters, PickedFile, ReminderPermission } from '@/services/adapters/types';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';

const TOKEN_KEY = 'sessionToken';

function pickFile(accept: string): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, content: file } : null);
    };
    input.click();
  });
}

let reminderPermission: ReminderPermission = 'undetermined';

export const browserAdapters: Partial<Adapters> = {
  tokenStorage: {
    readToken: async () => localStorage.getItem(TOKEN_KEY),
    writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  files: {
    pickDocument: () => pickFile(''),
    pickPhoto: () => pickFile('image/*'),
    async shareFile({ name, mimeType, bytes }) {
      const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
    },
    deleteSharedFiles: () => undefined,
  },
  reminders: {
    getPermission: async () => reminderPermission,
    requestPermission: async () => (reminderPermission = 'granted'),
    replaceReminders: async (reminders) => console.info('Reminders', reminders),
    subscribeToTaps: () => () => undefined,
  },
  DateTimePicker: BrowserDateTimePicker,
};
