import type { ComponentType } from 'react';
import type { BillingGateway } from '@/services/billing/BillingGateway';
import type { RequestSender } from '@/services/billing/httpBillingGateway';
import type { CardFields } from '@/utils/cards';

export type TokenStorage = {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
};

export type PickedFile = { name: string; content: Blob };
export type SharedFile = { name: string; mimeType: string; bytes: Uint8Array<ArrayBuffer> };

/** The pickers resolve to null when the user cancels. */
export type FileAccess = {
  pickDocument(): Promise<PickedFile | null>;
  pickPhoto(): Promise<PickedFile | null>;
  shareFile(file: SharedFile): Promise<void>;
  /** Shared files stay on the device for the app that receives them, and may hold IBANs. */
  deleteSharedFiles(): void;
};

export type Reminder = { id: string; title: string; body: string; fireAt: Date; eventId: string };
export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

export type ReminderScheduler = {
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  replaceReminders(reminders: Reminder[], channelName: string): Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(onTap: (eventId: string) => void): () => void;
};

/** Values are wall-clock strings: `2027-01-11` for a date and `18:30` for a time. */
export type DateTimePickerProps = {
  label: string;
  mode: 'date' | 'time';
  value: string;
  minimumDay?: string;
  maximumDay?: string;
  isOpen: boolean;
  onChange: (value: string) => void;
  onClose: () => void;
};

export type CardFormExtrasProps = { onFill: (card: CardFields) => void };

/** Everything that an entry point hands to the app. */
export type Adapters = {
  apiUrl: string;
  getNow(): Date;
  tokenStorage: TokenStorage;
  createBillingGateway(sendRequest: RequestSender): BillingGateway;
  files: FileAccess;
  reminders: ReminderScheduler;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Rendered below the sign-in form. */
  SignInExtras?: ComponentType;
  /** Rendered below the card form. */
  CardFormExtras?: ComponentType<CardFormExtrasProps>;
  /** Rendered above every screen. */
  Overlay?: ComponentType;
};
