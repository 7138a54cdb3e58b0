export * from './scanMarkers';
