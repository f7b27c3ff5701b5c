package rates_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pricehop/internal/api"
	"pricehop/internal/database/databasetest"
	"pricehop/internal/rates"
)

const (
	thursday = `<Cube time="2026-01-08"><Cube currency="GBP" rate="0.80"/><Cube currency="BGN" rate="1.9558"/></Cube>`
	friday   = `<Cube time="2026-01-09"><Cube currency="GBP" rate="0.85785"/></Cube>`
)

func buildDocument(days string) string {
	return `<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01"><Cube>` + days + `</Cube></gesmes:Envelope>`
}

func importDocument(t *testing.T, pool *pgxpool.Pool, document string) (api.ExchangeRates, error) {
	t.Helper()
	path := filepath.Join(t.TempDir(), "rates.xml")
	require.NoError(t, os.WriteFile(path, []byte(document), 0o600))
	return rates.Import(t.Context(), pool, path)
}

func importDays(t *testing.T, pool *pgxpool.Pool, days string) api.ExchangeRates {
	t.Helper()
	latest, err := importDocument(t, pool, buildDocument(days))
	require.NoError(t, err)
	return latest
}

func TestGetLatestFailsBeforeTheFirstImport(t *testing.T) {
	_, err := rates.GetLatest(t.Context(), databasetest.NewPool(t))

	assert.ErrorIs(t, err, rates.ErrNotFound)
}

func TestImportStoresTheNewestDayWithItsOwnDate(t *testing.T) {
	latest := importDays(t, databasetest.NewPool(t), thursday+friday)

	assert.Equal(t, "2026-01-09", latest.Date.String())
	assert.Equal(t, map[string]float64{"EUR": 1, "GBP": 0.85785}, latest.Rates)
}

func TestImportOfAnOlderFileKeepsTheNewerRatesCurrent(t *testing.T) {
	pool := databasetest.NewPool(t)
	importDays(t, pool, friday)

	assert.Equal(t, "2026-01-09", importDays(t, pool, thursday).Date.String())
}

func TestImportDropsACurrencyThatLeftTheFile(t *testing.T) {
	pool := databasetest.NewPool(t)
	importDays(t, pool, thursday)

	assert.NotContains(t, importDays(t, pool, friday).Rates, "BGN")
}

func TestImportRejectsAFaultyFile(t *testing.T) {
	pool := databasetest.NewPool(t)
	for document, expected := range map[string]string{
		"":                         "source has no rates",
		buildDocument(friday)[:90]: "unexpected EOF",
		"<html></html>":            "source has no rates",
		buildDocument(`<Cube time="2026-01-09"><Cube currency="GBP" rate="0"/></Cube>`):   `currency "GBP" with rate "0"`,
		buildDocument(`<Cube time="2026-01-09"><Cube currency="GBP" rate="NaN"/></Cube>`): `currency "GBP" with rate "NaN"`,
		buildDocument(`<Cube time="2999-01-01"><Cube currency="GBP" rate="1"/></Cube>`):   "time 2999-01-01 is in the future",
	} {
		_, err := importDocument(t, pool, document)
		assert.ErrorContains(t, err, expected)
	}
}
