export * from './parseZoneList';
export * from './suggestZoneType';
export * from './validateZoneNames';
