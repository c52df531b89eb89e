import type { AlertNotice } from '@treile/domain';
import type { Question } from '@/stores/messages';

/* What a phone and a browser each do their own way. Both files of a pair are checked against the type here. */

/** Durable files under relative names, which outlive a move of the app's directory. */
export interface DeviceFiles {
  write: (name: string, content: string | Uint8Array<ArrayBuffer>) => Promise<void>;
  /** Takes over a temporary file that a picker or the image manipulator made. */
  adopt: (name: string, temporaryUri: string) => Promise<void>;
  readText: (name: string) => Promise<string | null>;
  readBytes: (name: string) => Promise<Uint8Array<ArrayBuffer> | null>;
  /** An address for showing the file now. Never store it. */
  uri: (name: string) => Promise<string | null>;
  /** The file as a part of a multipart upload. */
  formPart: (name: string) => Promise<Blob | null>;
  /** The names of the files directly inside a folder. */
  list: (folder: string) => Promise<string[]>;
  remove: (name: string) => Promise<void>;
}

export interface SecretStore {
  read: (name: string) => Promise<string | null>;
  write: (name: string, value: string) => Promise<void>;
  remove: (name: string) => Promise<void>;
}

export type TabNews = 'session' | 'queue' | 'records';

/** Keeps several copies of the app that share one storage, such as browser tabs, out of each other's way. */
export interface Tabs {
  exclusively: <Result>(lock: string, act: () => Promise<Result>) => Promise<Result>;
  announce: (news: TabNews) => void;
  listen: (hear: (news: TabNews) => void) => () => void;
}

export interface OutgoingFile {
  name: string;
  mime: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface Sharing {
  share: (file: OutgoingFile) => Promise<void>;
  /** Copies it where there is no share sheet. */
  shareLink: (url: string) => Promise<'shared' | 'copied'>;
  /** Opens one of the server's public pages. A browser uses the same tab, which no popup blocker stops. */
  openLink: (url: string) => Promise<void>;
  /** Leaves a large file to the browser, which streams it to disk. */
  downloadLink: (url: string) => Promise<void>;
  /** Only where saving is not part of the share sheet. */
  download?: (file: OutgoingFile) => Promise<void>;
}

export type Confirm = (question: Question) => Promise<boolean>;

/** Keeps the app able to open with no network, and tells of a new release. Returns what stops it. */
export type KeepInstalled = (onNewRelease: (open: () => void) => void) => () => void;

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifications {
  permission: () => Promise<NotificationPermission>;
  ask: () => Promise<void>;
  show: (notice: AlertNotice) => Promise<void>;
  /** Also hears of the press that started the app. Returns what stops it. */
  onOpen: (open: (alertId: string) => void) => () => void;
}
