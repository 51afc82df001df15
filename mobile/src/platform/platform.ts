import type { PackKind } from '@duru/core/api/packs';
import type { Coordinates } from '@duru/core/geo/distance';
import type { ComponentType } from 'react';

import type { MapRendererProps } from '../components/map/map-types';

export interface PlatformSettings {
  apiUrl: string;
  /** A BCP 47 tag such as `ko-KR`. */
  deviceLocale: string;
}

export interface Credentials {
  accountId: string;
  token: string;
}

export interface SecureStorage {
  readCredentials(): Promise<Credentials | null>;
  writeCredentials(credentials: Credentials): Promise<void>;
  deleteCredentials(): Promise<void>;
}

export interface LocationService {
  /** Resolves to false when permission is refused. */
  requestPermission(): Promise<boolean>;
  /** Returns a function that stops watching. */
  watchPosition(onPosition: (position: Coordinates) => void): () => void;
}

export interface Sharing {
  shareText(text: string): Promise<void>;
}

export interface KeptFile {
  path: string;
  /** The `version` that it was downloaded with. */
  version: number;
}

export interface DownloadSource {
  url: string;
  headers: Record<string, string>;
  /** A response of any other type is a failure. */
  mediaType: string;
}

export interface DownloadTarget {
  /** A slash-separated ASCII name. A download replaces the file kept under the same key. */
  key: string;
  extension: string;
  /** The version of the data that the file is made from. */
  version?: number;
}

/** How a file appears to the user and to other apps. */
export interface FileDescription {
  /** From `createFileName`. */
  name: string;
  mediaType: string;
}

export interface Files {
  /** Called through `ApiClient.download`. A failure leaves the earlier file in place. */
  downloadFile(
    source: DownloadSource,
    target: DownloadTarget,
  ): Promise<{ file: KeptFile } | { errorBody: string }>;
  findFile(key: string): Promise<KeptFile | null>;
  shareFile(file: KeptFile, description: FileDescription): Promise<void>;
  /** Copies `file` to the user's own files. Resolves to false when the user declines. */
  saveFile(file: KeptFile, description: FileDescription): Promise<boolean>;
  /** `keyPrefix` is a key, its leading segments, or empty for every file. */
  removeFiles(keyPrefix: string): Promise<void>;
}

export interface StorePurchase {
  kind: PackKind;
  /** Names the store for the server: `ios` or `android`. */
  platform: string;
  receipt: string;
  isFinished: boolean;
}

export interface Billing {
  /** Resolves to null when the user cancels, or when the payment awaits approval. */
  purchase(kind: PackKind): Promise<StorePurchase | null>;
  /** Lists the store account's paid purchases, without prompting the user. */
  restore(): Promise<StorePurchase[]>;
  /** Tells the store that the server has granted the pack. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
}

export interface Reminder {
  id: string;
  tripId: string;
  title: string;
  body: string;
  /** In milliseconds since the epoch. */
  timestamp: number;
}

export interface Reminders {
  hasPermission(): Promise<boolean>;
  /** Resolves to false when permission is refused. */
  requestPermission(): Promise<boolean>;
  /** Makes `reminders` the only pending ones. */
  replaceReminders(reminders: readonly Reminder[]): Promise<void>;
  /** Also reports the press that launched the app. Returns a function that stops watching. */
  watchPresses(onPress: (tripId: string) => void): () => void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:MM`, according to `mode`. */
  value: string;
  minimumDate?: string;
  onConfirm: (value: string) => void;
  onDismiss: () => void;
}

export interface PdfViewerProps {
  file: KeptFile;
  label: string;
  onError: () => void;
}

export interface SkeletonProps {
  rowCount: number;
  rowHeight: number;
}

/** Everything that the app needs from its host. An entry point builds it and hands it to `App`. */
export interface Platform {
  settings: PlatformSettings;
  secureStorage: SecureStorage;
  location: LocationService;
  sharing: Sharing;
  files: Files;
  /** Null in a build that has no store adapter. */
  billing: Billing | null;
  reminders: Reminders;
  /** Opens when mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Fills its parent. Remount it to show another file. */
  PdfViewer: ComponentType<PdfViewerProps>;
  Skeleton: ComponentType<SkeletonProps>;
  /** The map shown while online. Null where there is none: the vector map then always shows. */
  NativeMap: ComponentType<MapRendererProps> | null;
}
