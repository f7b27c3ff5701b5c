package deals_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"pricehop/internal/api"
	"pricehop/internal/catalog/catalogtest"
)

func TestSavingsAreRankedByConvertedGap(t *testing.T) {
	t.Parallel()
	c := catalogtest.New(t)
	c.AddRates(7)
	c.AddPrices(1, prices{"de": 8000, "fr": 10000})
	c.AddPrices(2, prices{"de": 7000, "uk": 8000})
	c.AddPrices(3, prices{"de": 10000, "uk": 8000})

	curateDeals(t, c)

	assert.Equal(t, []string{"2", "1"}, listProductIDs(t, c, api.DealGroupSavings))
}

func TestSavingsStayWithinOneCurrencyWhenRatesAreStale(t *testing.T) {
	t.Parallel()
	c := catalogtest.New(t)
	c.AddRates(8)
	c.AddPrices(1, prices{"de": 8000, "fr": 10000, "uk": 7000})
	c.AddPrices(2, prices{"de": 7000, "uk": 8000})

	curateDeals(t, c)

	assert.Equal(t, []string{"1"}, listProductIDs(t, c, api.DealGroupSavings))
}

func TestSavingsIgnoreUnavailableOffers(t *testing.T) {
	t.Parallel()
	c := catalogtest.New(t)
	c.AddOffers(
		catalogtest.Offer{ProductID: 1, StoreID: "de", Price: 7000, OutOfStock: true},
		catalogtest.Offer{ProductID: 1, StoreID: "fr", Price: 10000},
	)

	assert.Equal(t, 0, curateDeals(t, c).DealCounts[api.DealGroupSavings])
}

func TestImplausiblePriceMakesNoDeal(t *testing.T) {
	for name, productPrices := range map[string]prices{
		"misplaced decimal point":  {"de": 999, "fr": 9990, "es": 10490},
		"pack of two":              {"de": 999, "fr": 1949},
		"one high outlier":         {"de": 800, "fr": 1000, "es": 5999},
		"three different packages": {"de": 1000, "fr": 1800, "es": 3000},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			c := catalogtest.New(t)
			c.AddPrices(1, productPrices)

			assert.Equal(t, map[api.DealGroup]int{"hot": 0, "savings": 0, "gems": 0}, curateDeals(t, c).DealCounts)
		})
	}
}

func TestDealDisappearsWhenItsPriceBecomesImplausible(t *testing.T) {
	t.Parallel()
	c := catalogtest.New(t)
	c.AddPrices(1, prices{"de": 8000, "fr": 10000})
	curateDeals(t, c)

	c.Execute(`UPDATE offers SET regular_price = 800 WHERE store_id = 'de'`)

	assert.Empty(t, listDeals(t, c, api.DealGroupSavings))
}

func TestDealDisappearsWhenItsCheapestOfferSellsOut(t *testing.T) {
	t.Parallel()
	c := catalogtest.New(t)
	c.AddPrices(1, prices{"de": 8000, "fr": 10000})
	curateDeals(t, c)

	c.Execute(`UPDATE offers SET in_stock = false WHERE store_id = 'de'`)

	assert.Empty(t, listDeals(t, c, api.DealGroupSavings))
}

func TestSavingJustBelowThePriceStepLimitIsADeal(t *testing.T) {
	t.Parallel()
	c := catalogtest.New(t)
	c.AddPrices(1, prices{"de": 1000, "fr": 1899})

	assert.Equal(t, 1, curateDeals(t, c).DealCounts[api.DealGroupSavings])
}
