export * from './formatDaysOfWeek';
export * from './parseMinutes';
export * from './previewWindows';
export * from './scheduleRequest';
