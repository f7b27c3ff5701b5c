package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pricehop/internal/feed"
	"pricehop/internal/importer"
)

func TestImportAddsUpdatesAndUnlistsOffers(t *testing.T) {
	f := newFixture(t)
	f.importRows(germany, kettle, toaster)

	report := f.importRows(germany, "a,4006381333931,Kettle,18.00,in_stock", blender)

	assert.Equal(t, []string{"de Blender 4000", "de Kettle 1800", "de Toaster unavailable"}, f.listOffers())
	assert.Equal(t, []int{1, 1, 1}, []int{report.AddedCount, report.UpdatedCount, report.RemovedCount})
}

func TestImportLeavesOtherStoresAlone(t *testing.T) {
	f := newFixture(t)
	f.importRows(france, kettle)

	f.importRows(germany, toaster)

	assert.Equal(t, []string{"de Toaster 3000", "fr Kettle 2000"}, f.listOffers())
}

func TestOfferThatReturnsUnchangedIsListedAgain(t *testing.T) {
	f := newFixture(t)
	f.importRows(germany, kettle)
	f.importRows(germany, toaster)

	f.importRows(germany, kettle, toaster)

	assert.Equal(t, []string{"de Kettle 2000", "de Toaster 3000"}, f.listOffers())
}

func TestUnchangedFeedConfirmsExpiredOffers(t *testing.T) {
	f := newFixture(t)
	f.importRows(germany, kettle)
	f.Execute(`UPDATE stores SET confirmed_at = now() - interval '4 days'`)

	report := f.importRows(germany, kettle)

	assert.Equal(t, []string{"de Kettle 2000"}, f.listOffers())
	assert.Zero(t, report.UpdatedCount)
}

func TestChangeOfShippingAloneIsWritten(t *testing.T) {
	f := newFixture(t)
	for _, shipping := range []string{"AT:9.90", "AT:4.90"} {
		_, err := f.tryImport(germany, importer.Options{}, "id,title,link,price,shipping\na,Kettle,https://shop.example,5,"+shipping)
		require.NoError(t, err)
	}

	assert.Equal(t, []string{`{"AT": 490}`}, f.queryText(`SELECT shipping::text FROM offers`))
}

func TestCheapestAvailableDuplicateWins(t *testing.T) {
	f := newFixture(t)

	report := f.importRows(germany,
		"a,4006381333931,Sold out,5.00,out_of_stock",
		"b,4006381333931,Ended sale,25.00,in_stock,6.00,2020-01-01/2020-01-31",
		"c,04006381333931,Current sale,30.00,in_stock,15.00",
		"d,4006381333931,Regular,20.00,in_stock")

	assert.Equal(t, []string{"de Current sale 1500"}, f.listOffers())
	assert.Equal(t, feed.Tallies{feed.ReasonDuplicate: {Count: 3, SampleLines: []int{2, 3, 5}}}, report.Skipped)
}

func TestDryRunReportsWithoutWriting(t *testing.T) {
	f := newFixture(t)

	report, err := f.tryImport(germany, importer.Options{DryRun: true}, buildFeed(kettle, toaster))

	require.NoError(t, err)
	assert.Equal(t, 2, report.AddedCount)
	assert.Empty(t, f.listOffers())
	assert.Nil(t, f.getGermanStatus().AttemptedAt)
}

func TestProgressEndsAtTheRowCount(t *testing.T) {
	f := newFixture(t)
	lastRowCount := 0

	_, err := f.tryImport(germany, importer.Options{OnProgress: func(rowCount int) { lastRowCount = rowCount }},
		buildFeed(kettle, toaster))

	require.NoError(t, err)
	assert.Equal(t, 2, lastRowCount)
}

func TestSearchQueueGetsOnlyChangesOfTextOrListing(t *testing.T) {
	f := newFixture(t)
	f.importRows(germany, kettle, toaster, blender)
	f.Execute(`TRUNCATE search_index_queue`)

	f.importRows(germany,
		"a,4006381333931,Kettle,18.00,in_stock",
		"b,4311501062449,Steel toaster,30.00,in_stock",
		"d,9780306406157,Book,9.00,in_stock")

	assert.ElementsMatch(t, []string{"4311501062449", "96385074", "9780306406157"},
		f.queryText(`SELECT product_id::text FROM search_index_queue`))
}

func TestStatusKeepsTheLastSuccessBesideAFailure(t *testing.T) {
	f := newFixture(t)
	f.importRows(germany, kettle, toaster, "c,,Free,0,in_stock")

	_, err := f.tryImport(germany, importer.Options{}, "")

	require.Error(t, err)
	status := f.getGermanStatus()
	assert.Equal(t, "read feed: the feed is empty", status.Error)
	assert.Equal(t, 2, status.OfferCount)
	assert.Equal(t, 1, status.SkippedCount)
}

func TestSuccessClearsTheStatusError(t *testing.T) {
	f := newFixture(t)
	_, err := f.tryImport(germany, importer.Options{}, "")
	require.Error(t, err)

	f.importRows(germany, kettle)

	assert.Empty(t, f.getGermanStatus().Error)
}
