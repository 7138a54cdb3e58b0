import { attempt } from 'es-toolkit/util';
import type { KeyValueStorage } from '../../device/deviceAdapters';
import { issueItemSchema, scanItemSchema, type UploadItem } from './uploadItems';

/** Unsent items outlive app updates: a new version must keep reading every earlier one. */
const FORMAT_VERSION = 1;
const KEY_PREFIX = 'upload:';

interface StoredItems {
  items: UploadItem[];
  /** Values that are not valid items. They stay in storage. */
  unreadableCount: number;
}

function buildItemKey(memberId: string, itemId: string): string {
  return `${KEY_PREFIX}${memberId}:${itemId}`;
}

function parseItem(storedText: string | null): UploadItem | null {
  const [, envelope] = attempt(() => JSON.parse(storedText ?? ''));
  if (envelope?.formatVersion !== FORMAT_VERSION) return null;
  const schema = envelope.item?.kind === 'scan' ? scanItemSchema : issueItemSchema;
  return schema.isValidSync(envelope.item, { strict: true }) ? envelope.item : null;
}

async function readMatchingItems(
  storage: KeyValueStorage,
  matchesKey: (key: string) => boolean,
): Promise<StoredItems> {
  const keys = (await storage.getAllKeys()).filter(matchesKey);
  const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
  const items = entries.flatMap(([, storedText]) => parseItem(storedText) ?? []);
  return { items, unreadableCount: entries.length - items.length };
}

export function isItemKey(key: string): boolean {
  return key.startsWith(KEY_PREFIX);
}

function isMemberKey(key: string, memberId: string): boolean {
  return key.startsWith(buildItemKey(memberId, ''));
}

export function readItems(storage: KeyValueStorage, memberId: string): Promise<StoredItems> {
  return readMatchingItems(storage, (key) => isMemberKey(key, memberId));
}

export function readOtherMembersItems(
  storage: KeyValueStorage,
  memberId: string,
): Promise<StoredItems> {
  return readMatchingItems(storage, (key) => isItemKey(key) && !isMemberKey(key, memberId));
}

export function writeItem(storage: KeyValueStorage, item: UploadItem): Promise<void> {
  const storedText = JSON.stringify({ formatVersion: FORMAT_VERSION, item });
  return storage.setItem(buildItemKey(item.memberId, item.id), storedText);
}

export function removeItem(storage: KeyValueStorage, item: UploadItem): Promise<void> {
  return storage.removeItem(buildItemKey(item.memberId, item.id));
}
