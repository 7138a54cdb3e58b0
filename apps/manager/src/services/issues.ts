import type { Issue, IssueStatus } from '@tidystamp/domain';
import { limit, orderBy, where, type QueryConstraint } from 'firebase/firestore';
import {
  countRecords,
  subscribeToRecords,
  type DataScope,
  type RecordQuery,
} from './scopedQueries';
import type { Subscription } from './subscription';

/** Null means every site in the scope, or every zone. */
export interface IssueLocation {
  siteId: string | null;
  zoneId: string | null;
}

function buildIssueQuery(
  { siteId, zoneId }: IssueLocation,
  status: IssueStatus,
  ...extraConstraints: QueryConstraint[]
): RecordQuery<'issues'> {
  const constraints = [
    ...(zoneId ? [where('zoneId', '==', zoneId)] : []),
    where('status', '==', status),
    orderBy('createdAt', 'desc'),
    ...extraConstraints,
  ];
  return { collectionName: 'issues', siteId, constraints };
}

export function subscribeToIssues(
  scope: DataScope,
  location: IssueLocation,
  status: IssueStatus,
  issueLimit: number,
): Subscription<Issue[]> {
  return subscribeToRecords(scope, buildIssueQuery(location, status, limit(issueLimit)));
}

export function countOpenIssues(scope: DataScope, location: IssueLocation): Promise<number> {
  return countRecords(scope, buildIssueQuery(location, 'open'));
}
