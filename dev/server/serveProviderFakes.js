const { getResponse } = require('msw');
const { createProviderHandlers } = require('../../test/fakes/providerHandlers');

/** The preview's clock starts at its `now` query parameter, which the Referer header carries. */
function getPreviewNow(request) {
  const previewUrl = new URL(request.headers.get('referer') ?? request.url);
  return previewUrl.searchParams.get('now') || Date.now();
}

const handlers = createProviderHandlers(getPreviewNow);

async function sendFakeResponse({ url, headers }, response) {
  const fakeResponse =
    (await getResponse(
      handlers,
      new Request(`http://localhost${url}`, { headers }),
    )) ?? new Response('No provider fake has this path.', { status: 404 });
  response.writeHead(
    fakeResponse.status,
    Object.fromEntries(fakeResponse.headers),
  );
  response.end(await fakeResponse.text());
}

/** Dev server middleware that answers /providers/ with the msw handlers that the tests use. */
function serveProviderFakes(request, response, next) {
  return request.url.startsWith('/providers/')
    ? sendFakeResponse(request, response).catch(next)
    : next();
}

module.exports = { serveProviderFakes };
