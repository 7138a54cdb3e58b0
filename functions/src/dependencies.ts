import type { InviteKind } from '@tidystamp/domain';
import type { Auth } from 'firebase-admin/auth';
import type { Database } from './database/createDatabase';

export interface PushContent {
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface PushSender {
  send(
    tokens: string[],
    title: string,
    body: string,
    data: PushContent['data'],
  ): Promise<{ rejectedTokens: string[] }>;
}

export interface MediaStore {
  put(key: string, bytes: Buffer, contentType: string): Promise<void>;
  /** Rejects when no object has `key`. */
  getUrl(key: string): Promise<string>;
  /** Resolves when no object has `key`. */
  deleteObject(key: string): Promise<void>;
}

export interface MailContent {
  subject: string;
  text: string;
  html: string;
}

export interface MailSender {
  send(recipientAddress: string, content: MailContent): Promise<void>;
}

/** An empty URL is not configured. */
export interface StoreUrls {
  appStoreUrl: string;
  playStoreUrl: string;
}

export interface InviteSettings {
  invitePageUrl: string;
  /** The store listings of the app that redeems each kind of invite. */
  storeUrls: Record<InviteKind, StoreUrls>;
}

export interface Dependencies {
  database: Database;
  auth: Auth;
  pushSender: PushSender;
  mediaStore: MediaStore;
  mailSender: MailSender;
  getCurrentTime: () => Date;
  /** A function, because deployment parameters have no value while the entry module loads. */
  getInviteSettings: () => InviteSettings;
}

/** The dependencies of one invocation, with the time at which it started. */
export interface InvocationContext extends Dependencies {
  now: Date;
}
