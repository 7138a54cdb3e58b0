import path from 'node:path';
import { LOOPBACK_HOST, PORTS } from '../environment';

export const APP_NAMES = ['manager', 'companion'] as const;
export type AppName = (typeof APP_NAMES)[number];

export function getPreviewPort(appName: AppName): number {
  return PORTS[`${appName}Preview`];
}

export function getPreviewUrl(appName: AppName): string {
  return `http://${LOOPBACK_HOST}:${getPreviewPort(appName)}/`;
}

export function getPreviewDirectory(appName: AppName): string {
  return path.resolve('build/previews', appName);
}
