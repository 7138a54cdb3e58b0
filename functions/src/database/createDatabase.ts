import { convertToRecord } from '@tidystamp/domain';
import type { CollectionReference, DocumentData, Firestore } from 'firebase-admin/firestore';
import type { ServerRecordsByCollection } from './serverRecords';

type ServerCollectionName = keyof ServerRecordsByCollection;

export type Database = { firestore: Firestore } & {
  [Name in ServerCollectionName]: CollectionReference<ServerRecordsByCollection[Name]>;
};

export function createDatabase(firestore: Firestore): Database {
  function getCollection<RecordType>(name: ServerCollectionName): CollectionReference<RecordType> {
    return firestore.collection(name).withConverter<RecordType>({
      toFirestore: (record: unknown) => record as DocumentData,
      fromFirestore: (snapshot) => convertToRecord<RecordType>(snapshot.data()),
    });
  }

  return {
    firestore,
    organizations: getCollection('organizations'),
    users: getCollection('users'),
    sites: getCollection('sites'),
    zones: getCollection('zones'),
    members: getCollection('members'),
    scans: getCollection('scans'),
    schedules: getCollection('schedules'),
    slots: getCollection('slots'),
    issues: getCollection('issues'),
    siteRevisions: getCollection('siteRevisions'),
    tagTokens: getCollection('tagTokens'),
    invites: getCollection('invites'),
    emailQuotas: getCollection('emailQuotas'),
    photoUploads: getCollection('photoUploads'),
    leases: getCollection('leases'),
  };
}
