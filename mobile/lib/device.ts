import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import type { ComponentType, Ref } from 'react';

/** The database, or a transaction on it. Transactions are synchronous: an `await` would end one. */
export type LocalDatabase = BaseSQLiteDatabase<'sync', unknown>;

export interface Databases {
  /** Creates or migrates the database as needed. */
  open(name: string): Promise<{ db: LocalDatabase; close(): void }>;
  remove(name: string): void;
}

export interface Transfer {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

export interface RawAnswer {
  status: number;
  body: string;
}

/** The app's own folder. Paths are relative to it, because an update can move it. */
export interface Files {
  /** Copies a file or a data address in, and gives its size in bytes. */
  keep(sourceUri: string, path: string): Promise<number>;
  exists(path: string): boolean;
  uriOf(path: string): string;
  readBase64(path: string): Promise<string>;
  /** Sends the file as the multipart field `file`. Any status resolves. */
  upload(path: string, transfer: Transfer, fields: Record<string, string>): Promise<RawAnswer>;
  /** Gives the size in bytes. Anything but a success rejects, and leaves no file. */
  download(path: string, transfer: Transfer): Promise<number>;
  remove(path: string): void;
  removeFolder(path: string): void;
}

export interface TokenStore {
  /** Rejects while the phone is locked. */
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

/** Only a hint: the server may be in reach when this says not, and the other way round. */
export interface Network {
  seemsOnline(): Promise<boolean>;
  onChange(listener: (online: boolean) => void): () => void;
}

/** Each gives the addresses of shrunk JPEGs in a temporary folder: none if the user cancelled. */
export interface Camera {
  take(): Promise<string[] | 'denied'>;
  pickFromGallery(limit: number): Promise<string[]>;
  /** What the camera or gallery gave after Android had ended the app behind it. */
  interrupted(): Promise<string[]>;
}

export type DictationEnd = 'finished' | 'denied' | 'unavailable';

export interface Dictation {
  /** Resolves when listening ends. Each call of `onWords` has all that was said so far. */
  listen(onWords: (words: string) => void): Promise<DictationEnd>;
  stop(): void;
}

export interface Haptics {
  success(): void;
  tap(): void;
}

/** Shown for as long as it is mounted. */
export interface DatePickerProps {
  title: string;
  mode: 'date' | 'time';
  value: Date;
  onPick(value: Date): void;
  onCancel(): void;
}

export interface SignaturePadHandle {
  /** Asks for what is drawn. The answer comes through `onRead`. */
  read(): void;
}

/** Fills its parent. */
export interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  /** A PNG's data address, or null if nothing is drawn. */
  onRead(ink: string | null): void;
}

/** The page must hold its pictures as data addresses: iOS can't print local files. */
export interface Printing {
  preview(html: string): Promise<void>;
  sharePdf(html: string, title: string): Promise<void>;
}

/** All that the app needs from the phone. The entry point hands it in. */
export interface Device {
  apiUrl: string;
  appVersion: string;
  now(): Date;
  newId(): string;
  fetch(url: string, init: RequestInit): Promise<Response>;
  reportError(error: unknown): void;
  openSettings(): Promise<void>;
  /** A JPEG of a view as it is drawn, as a data address. */
  captureView(view: { nodeType: number }): Promise<string>;
  databases: Databases;
  files: Files;
  tokenStore: TokenStore;
  network: Network;
  camera: Camera;
  dictation: Dictation;
  haptics: Haptics;
  printing: Printing;
  DatePicker: ComponentType<DatePickerProps>;
  SignaturePad: ComponentType<SignaturePadProps>;
}
