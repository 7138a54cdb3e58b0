export * from './reportRanges';
export * from './reportSummary';
