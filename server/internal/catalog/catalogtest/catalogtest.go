// Package catalogtest writes catalogue rows for the tests of the code that reads them.
package catalogtest

import (
	"cmp"
	"fmt"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"pricehop/internal/catalog"
	"pricehop/internal/config"
	"pricehop/internal/database/databasetest"
	"pricehop/internal/storelink"
)

const storesYAML = `
stores:
  - {id: de, country_code: DE, currency: EUR, language: de, affiliate_tag: test-de}
  - {id: es, country_code: ES, currency: EUR, language: es, affiliate_tag: test-es}
  - {id: fr, country_code: FR, currency: EUR, language: fr, affiliate_tag: test-fr}
  - {id: it, country_code: IT, currency: EUR, language: it, affiliate_tag: test-it}
  - {id: uk, country_code: GB, currency: GBP, language: en, affiliate_tag: test-uk, affiliate_parameter: partner}
`

// Catalog is a database with the freshly confirmed stores de, es, fr, it (EUR) and uk (GBP).
type Catalog struct {
	Pool   *pgxpool.Pool
	Config config.Config
	t      testing.TB
}

// New returns a catalogue without offers or rates.
func New(t testing.TB) *Catalog {
	t.Helper()
	c := &Catalog{Pool: databasetest.NewPool(t), t: t}
	c.SyncConfig(storesYAML)
	c.Execute(`UPDATE stores SET confirmed_at = now()`)
	return c
}

// SyncConfig replaces the configuration.
func (c *Catalog) SyncConfig(content string) {
	c.t.Helper()
	var err error
	c.Config, err = config.Parse([]byte(content))
	require.NoError(c.t, err)
	require.NoError(c.t, catalog.SyncStores(c.t.Context(), c.Pool, c.Config))
}

// Offer is an offer in its store's currency. ProductID, StoreID and Price are required.
type Offer struct {
	ProductID  int64
	StoreID    string
	Price      int64
	Title      string
	ImageURL   string
	CategoryID string
	URL        string
	Shipping   map[string]int64
	OutOfStock bool
	Unlisted   bool
}

// AddOffers inserts offers and queues their products for the search index.
func (c *Catalog) AddOffers(offers ...Offer) {
	c.t.Helper()
	for _, o := range offers {
		link := cmp.Or(o.URL, fmt.Sprintf("https://%s.shop.example/p/%d", o.StoreID, o.ProductID))
		linkKey, err := storelink.ComputeKey(link, "tag")
		require.NoError(c.t, err)
		c.Execute(`
			INSERT INTO offers (
			    product_id, store_id, title, brand, image_url, category_id, url, link_key,
			    currency, regular_price, in_stock, listed, shipping
			)
			SELECT $1, id, $3, '', $4, $5, $6, $7, currency, $8, $9, $10, $11 FROM stores WHERE id = $2`,
			o.ProductID, o.StoreID, cmp.Or(o.Title, "Kettle"), o.ImageURL, cmp.Or(o.CategoryID, "kitchen"),
			link, linkKey, o.Price, !o.OutOfStock, !o.Unlisted, o.Shipping)
		c.Execute(`INSERT INTO search_index_queue VALUES ($1) ON CONFLICT DO NOTHING`, o.ProductID)
	}
}

// AddPrices inserts one available offer of the product for each store id in prices.
func (c *Catalog) AddPrices(productID int64, prices map[string]int64) {
	c.t.Helper()
	for storeID, price := range prices {
		c.AddOffers(Offer{ProductID: productID, StoreID: storeID, Price: price})
	}
}

// AddHistory records price changes, keyed by their age in days. A price of 0 means not available.
func (c *Catalog) AddHistory(productID int64, storeID string, pricesByAgeInDays map[int]int64) {
	c.t.Helper()
	for ageInDays, price := range pricesByAgeInDays {
		c.Execute(`
			INSERT INTO price_changes (product_id, store_id, changed_at, currency, price)
			SELECT $1, id, now() - make_interval(days => $3), currency, nullif($4::bigint, 0) FROM stores WHERE id = $2`,
			productID, storeID, ageInDays, price)
	}
}

// AddRates stores a rate of 0.8 GBP per euro, dated ageInDays ago.
func (c *Catalog) AddRates(ageInDays int) {
	c.t.Helper()
	c.Execute(`INSERT INTO exchange_rates VALUES ($1, '{"EUR": 1, "GBP": 0.8}', now())`,
		time.Now().UTC().AddDate(0, 0, -ageInDays))
}

// Execute runs an SQL statement.
func (c *Catalog) Execute(statement string, arguments ...any) {
	c.t.Helper()
	_, err := c.Pool.Exec(c.t.Context(), statement, arguments...)
	require.NoError(c.t, err)
}
