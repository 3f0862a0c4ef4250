import { chromium, type Browser } from 'playwright-core';
import which from 'which';

export interface PdfRenderer {
  /** Renders a self-contained HTML document. Page size and margins come from its `@page` rule. */
  render(html: string): Promise<Buffer>;
  close(): Promise<void>;
}

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const RENDER_TIMEOUT_MS = 20_000;

async function launchBrowser(chromiumPath: string | undefined): Promise<Browser> {
  const executablePath =
    chromiumPath ??
    CHROMIUM_COMMANDS.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH and CHROMIUM_PATH is not set');
  // The server's own shutdown closes the browser after running jobs finish.
  return chromium.launch({ executablePath, handleSIGINT: false, handleSIGTERM: false });
}

/** Starts one browser at the first render, and again after it exits. */
export function createPdfRenderer(chromiumPath: string | undefined): PdfRenderer {
  let browserPromise: Promise<Browser> | undefined;

  async function startBrowser(): Promise<Browser> {
    try {
      const browser = await launchBrowser(chromiumPath);
      return browser.on('disconnected', () => (browserPromise = undefined));
    } catch (error) {
      browserPromise = undefined;
      throw error;
    }
  }

  return {
    async render(html) {
      const browser = await (browserPromise ??= startBrowser());
      const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
      try {
        await page.setContent(html, { timeout: RENDER_TIMEOUT_MS });
        return await page.pdf({ format: 'Letter', preferCSSPageSize: true, printBackground: true });
      } finally {
        await page.close();
      }
    },
    async close() {
      await (await browserPromise)?.close();
    },
  };
}
