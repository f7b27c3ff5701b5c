import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { DealGroup } from '../src/domain/catalog';
import { NotFoundError, type CatalogApi } from '../src/services/catalogApi';
import { createHttpCatalogApi } from '../src/services/httpCatalogApi';

interface StubResponse {
  status: number;
  body: string;
}

/** 'noResponse' ends in the timeout that the client has configured. */
export type HttpFault = StubResponse | 'noResponse';

interface StubHttpServer {
  /** The app's axios client, connected to this server. */
  client: CatalogApi;
  requests: InternalAxiosRequestConfig[];
  /** Replaces the response to each later request whose path matches `pathPattern`. */
  setFault(pathPattern: RegExp, fault: HttpFault): void;
  clearFault(): void;
  listUrls(): string[];
}

export const HTML_PAGE = '<!doctype html><title>Sign in to the Wi-Fi</title>';

/** Serves `backend` through an axios adapter, which unlike a socket works with fake timers. */
export function createStubHttpServer(backend: CatalogApi): StubHttpServer {
  const requests: InternalAxiosRequestConfig[] = [];
  let activeFault: { pathPattern: RegExp; fault: HttpFault } | null = null;

  async function handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    requests.push(config);
    const url = new URL(axios.getUri(config));
    const fault = activeFault?.pathPattern.test(url.pathname) ? activeFault.fault : null;
    if (fault === 'noResponse') {
      await new Promise((resolve) => config.timeout && setTimeout(resolve, config.timeout));
      throw new AxiosError('The request timed out', AxiosError.ECONNABORTED, config);
    }
    const { status, body } = fault ?? (await createResponse(backend, url));
    const response = { status, statusText: '', headers: {}, data: body, config };
    if (config.validateStatus?.(status)) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }

  // An instance copies the default adapter when it is created.
  axios.defaults.adapter = handleRequest;
  return {
    client: createHttpCatalogApi('https://api.example'),
    requests,
    setFault(pathPattern, fault) {
      activeFault = { pathPattern, fault };
    },
    clearFault() {
      activeFault = null;
    },
    listUrls: () => requests.map((config) => axios.getUri(config)),
  };
}

async function createResponse(backend: CatalogApi, url: URL): Promise<StubResponse> {
  try {
    return { status: 200, body: JSON.stringify(await routeRequest(backend, url)) };
  } catch (error) {
    if (!(error instanceof NotFoundError)) throw error;
    return { status: 404, body: JSON.stringify({ code: 'PRODUCT_NOT_FOUND', message: '' }) };
  }
}

function routeRequest(backend: CatalogApi, { pathname, searchParams }: URL): Promise<unknown> {
  const [, , second = '', third = ''] = pathname.split('/').map(decodeURIComponent);
  const query = searchParams.get('q') ?? '';

  if (pathname === '/stores') return backend.listStores();
  if (pathname === '/categories') return backend.listCategories();
  if (pathname === '/rates') return backend.getRates();
  if (pathname === '/deals') return backend.listDeals(searchParams.get('group') as DealGroup);
  if (pathname === '/suggest') return backend.suggestQueries(query);
  if (pathname === '/search')
    return backend.searchProducts(query, Number(searchParams.get('page')));
  if (second === 'by-barcode') return backend.getProductByBarcode(third);
  if (third === 'offers') return backend.getProductOffers(second);
  if (third === 'price-history') return backend.getPriceHistory(second);
  throw new Error(`No route matches ${pathname}`);
}
