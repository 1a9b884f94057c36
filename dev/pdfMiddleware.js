const {text: readText} = require('node:stream/consumers');
const {findChromiumPath} = require('./chromium');

async function printPdf(html, isLandscape) {
  const {chromium} = require('@playwright/test');
  const browser = await chromium.launch({executablePath: findChromiumPath()});
  try {
    const page = await browser.newPage({javaScriptEnabled: false, offline: true});
    await page.setContent(html);
    return await page.pdf({format: 'A4', landscape: isLandscape, printBackground: true});
  } finally {
    await browser.close();
  }
}

/** Responds to a POST of HTML with the PDF that the local Chromium prints. */
async function handlePdfRequest(request, response, next) {
  try {
    const pdf = await printPdf(await readText(request), request.query.orientation === 'landscape');
    response.type('application/pdf').send(pdf);
  } catch (error) {
    next(error);
  }
}

module.exports = {handlePdfRequest};
