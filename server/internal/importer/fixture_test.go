package importer_test

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"pricehop/internal/catalog/catalogtest"
	"pricehop/internal/config"
	"pricehop/internal/importer"
)

const (
	feedHeader = "link,id,gtin,title,price,availability,sale_price,sale_price_effective_date\n"

	kettle  = "a,4006381333931,Kettle,20.00,in_stock"
	toaster = "b,4311501062449,Toaster,30.00,in_stock"
	blender = "c,96385074,Blender,40.00,in_stock"
)

var (
	germany = config.Store{ID: "de", CountryCode: "DE", Currency: "EUR", AffiliateParameter: "tag", IDNamespace: "de"}
	france  = config.Store{ID: "fr", CountryCode: "FR", Currency: "EUR", AffiliateParameter: "tag", IDNamespace: "fr"}
)

type fixture struct {
	*catalogtest.Catalog
	t *testing.T
}

// newFixture also marks the test as parallel, since each has its own database.
func newFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	f := fixture{Catalog: catalogtest.New(t), t: t}
	f.Execute(`DELETE FROM stores WHERE id NOT IN ('de', 'fr'); UPDATE stores SET confirmed_at = NULL`)
	return f
}

// buildFeed takes rows that start at the id column of feedHeader.
func buildFeed(rows ...string) string {
	var content strings.Builder
	content.WriteString(feedHeader)
	for _, row := range rows {
		content.WriteString("https://shop.example/p," + row + "\n")
	}
	return content.String()
}

func (f fixture) tryImport(store config.Store, options importer.Options, content string) (importer.Report, error) {
	f.t.Helper()
	options.Source = filepath.Join(f.t.TempDir(), "feed.csv")
	require.NoError(f.t, os.WriteFile(options.Source, []byte(content), 0o600))
	return importer.ImportFeed(f.t.Context(), f.Pool, store, options)
}

// importRows imports with the guards off.
func (f fixture) importRows(store config.Store, rows ...string) importer.Report {
	f.t.Helper()
	report, err := f.tryImport(store, importer.Options{ConfirmLargeChange: true}, buildFeed(rows...))
	require.NoError(f.t, err)
	return report
}

func (f fixture) queryText(query string) []string {
	f.t.Helper()
	rows, _ := f.Pool.Query(f.t.Context(), query)
	values, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(f.t, err)
	return values
}

// listOffers formats each offer as "store title price", with "unavailable" in place of a price that does not apply.
func (f fixture) listOffers() []string {
	f.t.Helper()
	return f.queryText(`
		SELECT concat_ws(' ', store_id, title, CASE WHEN available THEN price::text ELSE 'unavailable' END)
		FROM current_offers ORDER BY 1`)
}

// listKettlePrices returns the kettle's price changes, with the date of those that lie ahead.
func (f fixture) listKettlePrices() []string {
	f.t.Helper()
	return f.queryText(`
		SELECT concat_ws(' from ', coalesce(price::text, 'null'),
			CASE WHEN changed_at > now() THEN (changed_at AT TIME ZONE 'UTC')::date END)
		FROM price_changes WHERE product_id = 4006381333931 ORDER BY changed_at`)
}

func (f fixture) getGermanStatus() importer.Status {
	f.t.Helper()
	statuses, err := importer.ListStatus(f.t.Context(), f.Pool)
	require.NoError(f.t, err)
	return statuses[0]
}
