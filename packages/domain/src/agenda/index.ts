export * from './siteAgenda';
