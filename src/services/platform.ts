export type Unsubscribe = () => void;

/** A number in React Native, and an object in Node. */
export type TimeoutHandle = ReturnType<typeof setTimeout>;

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface Clock {
  getNowMs(): number;
  /** Returns the device's current IANA time zone. */
  getTimeZone(): string;
  is24HourFormat(): boolean;
}

export interface Lifecycle {
  /** Emits the current network state, and then every change. */
  subscribeToNetwork(handler: (isConnected: boolean) => void): Unsubscribe;
  /** Calls `handler` each time the app returns to the foreground. */
  subscribeToForeground(handler: () => void): Unsubscribe;
}

export interface CrashReporter {
  /** The message of `error` must not contain task text, names or addresses. */
  reportError(error: unknown): void;
}

export interface Haptics {
  playSuccess(): void;
  playLightImpact(): void;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface Sharing {
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  openWebPage(url: string): Promise<void>;
}

export interface AppConfig {
  version: string;
  /** The https origin of `serveLinkPage`, without a trailing slash. */
  linkOrigin: string;
}
