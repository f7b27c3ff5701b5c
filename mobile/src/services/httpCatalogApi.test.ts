import { createKettleListing, KETTLE_BARCODE } from '../../../dev/fakes/catalogFixtures';
import { createFakeCatalogApi } from '../../../dev/fakes/fakeCatalogApi';
import { createStubHttpServer, HTML_PAGE, type HttpFault } from '../../test/stubHttpServer';
import { NotFoundError } from './catalogApi';

function createServer() {
  return createStubHttpServer(createFakeCatalogApi());
}

function getKettleWithFault(fault: HttpFault) {
  const server = createServer();
  server.setFault(/./, fault);
  return server.client.getProductByBarcode(KETTLE_BARCODE);
}

test('a listing arrives as the server sent it', async () => {
  const listing = await createServer().client.getProductByBarcode(KETTLE_BARCODE);

  expect(listing).toEqual(createKettleListing());
});

test('an unknown field from a newer server is ignored', async () => {
  const body = JSON.stringify({ ...createKettleListing(), rating: 5 });

  expect(await getKettleWithFault({ status: 200, body })).toEqual(createKettleListing());
});

test('a product id and a query are encoded in the URL', async () => {
  const server = createServer();

  await server.client.getPriceHistory('a/b?c');
  await server.client.searchProducts('tea & café +1', 2);

  expect(server.listUrls()).toEqual([
    'https://api.example/products/a%2Fb%3Fc/price-history',
    'https://api.example/search?q=tea+%26+caf%C3%A9+%2B1&page=2',
  ]);
});

test('an aborted search sends no request', async () => {
  const server = createServer();
  const controller = new AbortController();
  controller.abort();

  await expect(server.client.searchProducts('tea', 1, controller.signal)).rejects.toThrow();

  expect(server.requests).toEqual([]);
});

test.each(['PRODUCT_NOT_FOUND', 'RATES_NOT_FOUND', 'PRICE_HISTORY_DISABLED'])(
  'a 404 with the code %s is a NotFoundError',
  async (code) => {
    const request = getKettleWithFault({ status: 404, body: JSON.stringify({ code }) });

    await expect(request).rejects.toBeInstanceOf(NotFoundError);
  },
);

test.each([
  ['a proxy’s 404', 404, HTML_PAGE],
  ['a 404 for an unknown route', 404, '{"code":"NOT_FOUND"}'],
  ['status 503', 503, '{"code":"UNAVAILABLE"}'],
  ['HTML with status 200', 200, HTML_PAGE],
  ['an empty body', 200, ''],
  ['truncated JSON', 200, '{"product":{"id":"ket'],
  ['JSON of another shape', 200, '{"items":[]}'],
])('%s is a failure, not a NotFoundError', async (_description, status, body) => {
  await expect(getKettleWithFault({ status, body })).rejects.not.toBeInstanceOf(NotFoundError);
});
