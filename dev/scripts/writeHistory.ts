import { generateHistory } from '../catalog/history';
import type { DemoOffer } from '../catalog/types';
import { runWithClient } from './database';

/** Replaces the offers' price history with one that ends now. The importer cannot backdate prices. */
export async function writeHistory(databaseUrl: string, offers: DemoOffer[]): Promise<void> {
  const barcodes = offers.map((offer) => offer.product.barcode);
  const storeIds = offers.map((offer) => offer.store.id);
  const rows = offers.flatMap((offer) =>
    generateHistory(offer).map((change) => ({
      product_id: offer.product.barcode,
      store_id: offer.store.id,
      days_ago: change.daysAgo,
      currency: offer.store.currency,
      price: change.price,
    })),
  );

  await runWithClient(databaseUrl, async (client) => {
    await client.query('BEGIN');
    // The importer records the time since the previous run as an outage, which would be a gap.
    await client.query('DELETE FROM store_outages WHERE store_id = ANY($1)', [storeIds]);
    await client.query('DELETE FROM price_changes WHERE product_id = ANY($1)', [barcodes]);
    await client.query(
      `INSERT INTO price_changes (product_id, store_id, changed_at, currency, price)
       SELECT product_id, store_id, now() - days_ago * interval '24 hours', currency, price
       FROM jsonb_to_recordset($1)
         AS change (product_id bigint, store_id text, days_ago float8, currency text, price bigint)`,
      [JSON.stringify(rows)],
    );
    await client.query('COMMIT');
  });
}
