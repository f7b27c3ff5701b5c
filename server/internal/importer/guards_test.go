package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pricehop/internal/feed"
	"pricehop/internal/importer"
)

func TestUnusableFeedChangesNothingEvenWhenConfirmed(t *testing.T) {
	f := newFixture(t)
	f.importRows(germany, kettle)

	for content, expected := range map[string]error{
		feedHeader:                            feed.ErrEmpty,
		buildFeed("a,,Kettle,0,in_stock"):     importer.ErrNoOffers,
		buildFeed(toaster) + "https://shop.e": feed.ErrTruncated,
	} {
		_, err := f.tryImport(germany, importer.Options{ConfirmLargeChange: true}, content)
		require.ErrorIs(t, err, expected)
		assert.Equal(t, []string{"de Kettle 2000"}, f.listOffers())
	}
}

func TestFeedThatRemovesMoreThanHalfIsRefused(t *testing.T) {
	f := newFixture(t)
	f.importRows(germany, kettle, toaster, blender)

	_, err := f.tryImport(germany, importer.Options{}, buildFeed(toaster))

	require.ErrorIs(t, err, importer.ErrLargeChange)
	assert.ErrorContains(t, err, "the feed would remove 2 of 3 offers")
	assert.Equal(t, []string{"de Blender 4000", "de Kettle 2000", "de Toaster 3000"}, f.listOffers())
}

func TestFeedThatRemovesExactlyHalfIsApplied(t *testing.T) {
	f := newFixture(t)
	f.importRows(germany, kettle, toaster)

	_, err := f.tryImport(germany, importer.Options{}, buildFeed(toaster))

	assert.NoError(t, err)
}

func TestFeedThatHalvesOrDoublesTheMedianPriceIsRefused(t *testing.T) {
	f := newFixture(t)
	f.importRows(germany, kettle)

	for _, price := range []string{"10.00", "40.00"} {
		_, err := f.tryImport(germany, importer.Options{}, buildFeed("a,4006381333931,Kettle,"+price+",in_stock"))
		assert.ErrorContains(t, err, "the median price would change from 20.00 to "+price+" EUR")
	}
}

func TestChangeOfCurrencyIsRefused(t *testing.T) {
	f := newFixture(t)
	f.importRows(germany, kettle)
	store := germany
	store.Currency = "CHF"

	_, err := f.tryImport(store, importer.Options{}, buildFeed(kettle))

	assert.ErrorContains(t, err, "the store's currency would change from EUR to CHF")
}

func TestConfirmedChangeOfCurrencyRewritesOffersAndStartsANewHistory(t *testing.T) {
	f := newFixture(t)
	f.importRows(germany, kettle)
	store := germany
	store.Currency = "CHF"

	f.importRows(store, kettle)

	assert.Equal(t, []string{"CHF"}, f.queryText(`SELECT currency FROM offers`))
	assert.Equal(t, []string{"EUR", "CHF"}, f.queryText(`SELECT currency FROM price_changes ORDER BY changed_at`))
}
