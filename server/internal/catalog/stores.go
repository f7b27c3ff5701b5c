// Package catalog reads stores, products and offers.
package catalog

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"pricehop/internal/api"
	"pricehop/internal/config"
)

const upsertStoreQuery = `
INSERT INTO stores (
    id, country_code, currency, language, affiliate_tag, affiliate_parameter,
    active, offer_max_age, has_price_history, vat_percent, adjusts_vat, destinations
) VALUES ($1, $2, $3, $4, $5, $6, true, $7, $8, $9, $10, $11)
ON CONFLICT (id) DO UPDATE SET
    country_code = excluded.country_code,
    currency = excluded.currency,
    language = excluded.language,
    affiliate_tag = excluded.affiliate_tag,
    affiliate_parameter = excluded.affiliate_parameter,
    active = true,
    offer_max_age = excluded.offer_max_age,
    has_price_history = excluded.has_price_history,
    vat_percent = excluded.vat_percent,
    adjusts_vat = excluded.adjusts_vat,
    destinations = excluded.destinations`

// SyncStores writes the configured stores to the database in one transaction.
// A store that the configuration lacks becomes inactive and keeps its data.
func SyncStores(ctx context.Context, pool *pgxpool.Pool, cfg config.Config) error {
	var batch pgx.Batch
	storeIDs := []string{}
	for _, store := range cfg.Stores {
		destinations, err := buildDestinations(cfg, store)
		if err != nil {
			return fmt.Errorf("build the destinations of store %s: %w", store.ID, err)
		}
		var vatPercent *float64
		if country, found := cfg.FindCountry(store.CountryCode); found {
			vatPercent = &country.VATPercent
		}
		batch.Queue(upsertStoreQuery,
			store.ID, store.CountryCode, store.Currency, store.Language, store.AffiliateTag, store.AffiliateParameter,
			cfg.Offers.MaxAge, cfg.PriceHistory.Enabled, vatPercent, store.AdjustsVAT, destinations)
		storeIDs = append(storeIDs, store.ID)
	}
	batch.Queue(`UPDATE stores SET active = false WHERE active AND id <> ALL ($1)`, storeIDs)
	if err := pool.SendBatch(ctx, &batch).Close(); err != nil {
		return fmt.Errorf("sync stores: %w", err)
	}
	return nil
}

// ListStores returns the active and inactive stores, ordered by id.
func ListStores(ctx context.Context, pool *pgxpool.Pool) ([]api.Store, error) {
	rows, _ := pool.Query(ctx, `
		SELECT id, country_code, currency, 'countries.' || country_code AS name_key, affiliate_tag,
		       active, has_price_history, vat_percent, adjusts_vat, destinations
		FROM stores
		ORDER BY id COLLATE "C"`)
	stores, err := pgx.CollectRows(rows, pgx.RowToStructByName[api.Store])
	if err != nil {
		return nil, fmt.Errorf("list stores: %w", err)
	}
	return stores, nil
}
