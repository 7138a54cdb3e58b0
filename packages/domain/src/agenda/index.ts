export * from './compactAssignments';
export * from './siteAgenda';
