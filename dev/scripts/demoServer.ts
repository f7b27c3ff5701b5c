import express from 'express';
import { once } from 'node:events';
import path from 'node:path';

import { formatFeed } from '../catalog/feed';
import { formatRates } from '../catalog/rates';
import type { DemoOffer } from '../catalog/types';

const imageDirectory = path.join(
  path.dirname(require.resolve('@lobehub/fluent-emoji-3d/package.json')),
  'assets',
);

export interface DemoSources {
  ratesUrl: string;
  getFeedUrl: (storeId: string) => string;
}

/** Serves the pictures, feeds and rates on all interfaces, until `signal` aborts. */
export async function startDemoServer(
  port: number,
  offers: DemoOffer[],
  signal: AbortSignal,
): Promise<DemoSources> {
  const baseUrl = `http://localhost:${port}`;
  const app = express();
  app.use('/images', express.static(imageDirectory, { maxAge: '1d' }));
  app.get('/rates.xml', (_request, response) => {
    response.type('xml').send(formatRates(new Date()));
  });
  app.get('/feeds/:storeId.tsv', (request, response) => {
    const storeOffers = offers.filter((offer) => offer.store.id === request.params.storeId);
    response.type('tsv').send(formatFeed(storeOffers, `${baseUrl}/images`));
  });

  await once(app.listen({ port, signal }), 'listening');
  return {
    ratesUrl: `${baseUrl}/rates.xml`,
    getFeedUrl: (storeId) => `${baseUrl}/feeds/${storeId}.tsv`,
  };
}
