const fs = require('node:fs');
const path = require('node:path');

const API_URL = `http://localhost:${process.env.DEV_API_PORT ?? 8000}`;
const PAGE_FILE_NAMES = new Map([
  ['/', 'index.html'],
  ['/authorization-result', 'authorization-result.html'],
]);

/** Serves the preview's HTML pages and passes every other request to `metroMiddleware`. */
function createPageMiddleware(metroMiddleware) {
  return (request, response, next) => {
    const fileName = PAGE_FILE_NAMES.get(request.url.split('?')[0]);
    if (!fileName) {
      return metroMiddleware(request, response, next);
    }
    const html = fs.readFileSync(path.join(__dirname, fileName), 'utf8');
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.end(html.replace('%API_URL%', API_URL));
  };
}

module.exports = { createPageMiddleware };
