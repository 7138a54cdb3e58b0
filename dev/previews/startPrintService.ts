import { chromium } from '@playwright/test';
import { addPageMarginRule, type PageLayout } from '@tidystamp/manager/device/documents';
import { createServer, type Server } from 'node:http';
import { json } from 'node:stream/consumers';
import { LOOPBACK_HOST, PORTS } from '../environment';
import { getChromiumLaunchOptions } from './chromium';

const POINTS_PER_INCH = 72;

interface PrintRequest {
  html: string;
  pageLayout: PageLayout;
}

/** Prints as Android does: with Chromium, taking the margins from an `@page` rule. */
export async function renderPdfWithChromium(html: string, pageLayout: PageLayout): Promise<Buffer> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(addPageMarginRule(html, pageLayout));
    return await page.pdf({
      width: `${pageLayout.width / POINTS_PER_INCH}in`,
      height: `${pageLayout.height / POINTS_PER_INCH}in`,
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
}

/** The browser preview's replacement for expo-print: POST a `PrintRequest`, get a PDF. */
export function startPrintService(): Server {
  const server = createServer(async (request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    try {
      const { html, pageLayout } = (await json(request)) as PrintRequest;
      response.end(await renderPdfWithChromium(html, pageLayout));
    } catch (error) {
      response.writeHead(500).end(String(error));
    }
  });
  return server.listen(PORTS.printService, LOOPBACK_HOST);
}
