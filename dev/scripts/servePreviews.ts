// Serves the output of buildPreviews.ts for browser tests, screenshots and benchmarks.
import { createServer } from 'node:http';
import sirv from 'sirv';
import { LOOPBACK_HOST } from '../environment';
import { APP_NAMES, getPreviewDirectory, getPreviewPort } from '../previews/previewApps';
import { startPrintService } from '../previews/startPrintService';

for (const appName of APP_NAMES) {
  const serveFiles = sirv(getPreviewDirectory(appName), { dev: true, single: true });
  createServer(serveFiles).listen(getPreviewPort(appName), LOOPBACK_HOST);
}
startPrintService();
