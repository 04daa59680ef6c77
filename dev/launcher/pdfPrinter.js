import { chromium } from '@playwright/test';
import { launchOptions } from './browser.js';

/** Does for the app in a browser what expo-print does on a phone. */
export const printPdf = async (html) => {
  const browser = await chromium.launch({ ...launchOptions(), handleSIGINT: false });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({ format: 'Letter', preferCSSPageSize: true });
  } finally {
    await browser.close();
  }
};
