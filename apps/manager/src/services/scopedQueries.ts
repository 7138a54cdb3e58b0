import {
  convertToRecord,
  MAX_FILTER_VALUES,
  type CollectionName,
  type RecordsByCollection,
} from '@tidystamp/domain';
import { chunk, uniqBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { FirebaseApp } from 'firebase/app';
import {
  collection,
  doc,
  getCountFromServer,
  getDocsFromServer,
  getFirestore,
  onSnapshot,
  query,
  where,
  type Query,
  type QueryConstraint,
  type QuerySnapshot,
} from 'firebase/firestore';
import { combineSubscriptions, mapSubscription, type Subscription } from './subscription';

export interface DataScope {
  app: FirebaseApp;
  orgId: string;
  /** A supervisor's sites; null for a manager, who reads the whole organization. */
  siteIds: string[] | null;
}

export interface RecordQuery<Name extends CollectionName> {
  collectionName: Name;
  /** One site; when absent or null, every site in the scope. */
  siteId?: string | null;
  constraints?: QueryConstraint[];
}

function buildSiteFilters(
  scope: DataScope,
  { collectionName, siteId }: RecordQuery<CollectionName>,
): QueryConstraint[][] {
  const isMemberQuery = collectionName === 'members';
  if (siteId) {
    return [
      [
        isMemberQuery
          ? where('siteIds', 'array-contains-any', [siteId])
          : where('siteId', '==', siteId),
      ],
    ];
  }
  if (scope.siteIds === null) return [[]];
  return chunk(scope.siteIds, MAX_FILTER_VALUES).map((siteIds) => [
    isMemberQuery
      ? where('siteIds', 'array-contains-any', siteIds)
      : where('siteId', 'in', siteIds),
  ]);
}

/** One query for a manager or a single site; otherwise one for each 30 of a supervisor's sites. */
function buildQueries(scope: DataScope, recordQuery: RecordQuery<CollectionName>): Query[] {
  const { collectionName, constraints = [] } = recordQuery;
  const reference = collection(getFirestore(scope.app), collectionName);
  return buildSiteFilters(scope, recordQuery).map((siteFilters) =>
    query(reference, where('orgId', '==', scope.orgId), ...siteFilters, ...constraints),
  );
}

/** `orderBy` and `limit` apply per query, so a caller that spans sites sorts and trims again. */
function mergeSnapshots<RecordType>(snapshots: QuerySnapshot[]): RecordType[] {
  const documents = snapshots.flatMap((snapshot) => snapshot.docs);
  return uniqBy(documents, (document) => document.id).map((document) =>
    convertToRecord<RecordType>(document.data()),
  );
}

/** Emits server data only: without a connection, the SDK's snapshots are empty or partial. */
export function subscribeToRecords<Name extends CollectionName>(
  scope: DataScope,
  recordQuery: RecordQuery<Name>,
): Subscription<RecordsByCollection[Name][]> {
  const subscriptions = buildQueries(scope, recordQuery).map(
    (siteQuery): Subscription<QuerySnapshot> =>
      (onData, onError) =>
        onSnapshot(
          siteQuery,
          { includeMetadataChanges: true },
          (snapshot) => {
            if (!snapshot.metadata.fromCache) onData(snapshot);
          },
          onError,
        ),
  );
  return mapSubscription(
    combineSubscriptions(subscriptions),
    mergeSnapshots<RecordsByCollection[Name]>,
  );
}

/** Emits the server's document, or null when the server has none. */
export function subscribeToRecord<Name extends CollectionName>(
  app: FirebaseApp,
  collectionName: Name,
  recordId: string,
  onReachabilityChange?: (isServerReachable: boolean) => void,
): Subscription<RecordsByCollection[Name] | null> {
  return (onData, onError) =>
    onSnapshot(
      doc(getFirestore(app), collectionName, recordId),
      { includeMetadataChanges: true },
      (snapshot) => {
        onReachabilityChange?.(!snapshot.metadata.fromCache);
        if (snapshot.metadata.fromCache) return;
        onData(snapshot.exists() ? convertToRecord(snapshot.data()) : null);
      },
      onError,
    );
}

/** Reads once from the server, and rejects without a connection. */
export async function fetchRecords<Name extends CollectionName>(
  scope: DataScope,
  recordQuery: RecordQuery<Name>,
): Promise<RecordsByCollection[Name][]> {
  return mergeSnapshots(await Promise.all(buildQueries(scope, recordQuery).map(getDocsFromServer)));
}

export async function countRecords(
  scope: DataScope,
  recordQuery: RecordQuery<CollectionName>,
): Promise<number> {
  const snapshots = await Promise.all(buildQueries(scope, recordQuery).map(getCountFromServer));
  return sumBy(snapshots, (snapshot) => snapshot.data().count);
}
