package deals_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pricehop/internal/api"
	"pricehop/internal/catalog/catalogtest"
)

func TestHotDealNamesStoreAndLowestPreviousPrice(t *testing.T) {
	for name, changes := range map[string]history{
		"price set long before the window":   {200: 10000, 1: 8000},
		"raise before the drop":              {60: 10000, 5: 13000, 1: 8000},
		"lower price ended before 30 days":   {90: 7000, 40: 10000, 1: 8000},
		"out of stock since the drop":        {60: 10000, 4: 8000, 3: 0, 1: 8000},
		"scheduled sale has not started yet": {60: 10000, 1: 8000, -2: 6000},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			c := catalogtest.New(t)
			c.AddPrices(1, prices{"de": 9000, "fr": 8000})
			c.AddHistory(1, "fr", changes)

			curateDeals(t, c)

			items := listDeals(t, c, api.DealGroupHot)
			require.Len(t, items, 1)
			assert.Equal(t, &api.PriceDrop{StoreID: "fr", PreviousPrice: 10000}, items[0].Deal.Drop)
		})
	}
}

func TestHotDealsExcludeChangesThatAreNotRealRecentDrops(t *testing.T) {
	for name, changes := range map[string]history{
		"raised and lowered again":              {60: 8000, 10: 12000, 1: 8000},
		"lower price in force at window start":  {60: 7500, 25: 10000, 1: 8000},
		"drop older than 7 days":                {60: 10000, 8: 8000},
		"back in stock after an old drop":       {60: 10000, 20: 8000, 10: 0, 1: 8000},
		"rise after a deeper drop":              {60: 10000, 5: 8000, 3: 6000, 1: 8000},
		"drop below 5 percent":                  {60: 8300, 1: 8000},
		"correction of a misplaced decimal":     {60: 80000, 1: 8000},
		"out of stock for the previous 30 days": {90: 10000, 50: 0, 1: 8000},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			c := catalogtest.New(t)
			c.AddPrices(1, prices{"de": 9000, "fr": 8000})
			c.AddHistory(1, "fr", changes)

			assert.Equal(t, 0, curateDeals(t, c).DealCounts[api.DealGroupHot])
		})
	}
}

func TestHotDealsExcludeADropFromAPriceBeforeALongOutage(t *testing.T) {
	t.Parallel()
	c := catalogtest.New(t)
	c.AddPrices(1, prices{"fr": 8000})
	c.AddHistory(1, "fr", history{90: 10000, 1: 8000})
	c.Execute(`INSERT INTO store_outages VALUES ('fr', now() - interval '60 days', now() - interval '1 day')`)

	assert.Equal(t, 0, curateDeals(t, c).DealCounts[api.DealGroupHot])
}

func TestHotDealsAreRankedByDrop(t *testing.T) {
	t.Parallel()
	c := catalogtest.New(t)
	c.AddPrices(1, prices{"de": 9000})
	c.AddHistory(1, "de", history{20: 10000, 1: 9000})
	c.AddPrices(2, prices{"de": 700})
	c.AddHistory(2, "de", history{20: 1000, 1: 700})

	curateDeals(t, c)

	assert.Equal(t, []string{"2", "1"}, listProductIDs(t, c, api.DealGroupHot))
}

func TestHotDealNamesStoreWithLargestDrop(t *testing.T) {
	t.Parallel()
	c := catalogtest.New(t)
	c.AddPrices(1, prices{"de": 9000, "fr": 9500})
	c.AddHistory(1, "de", history{20: 10000, 1: 9000})
	c.AddHistory(1, "fr", history{20: 13000, 1: 9500})

	curateDeals(t, c)

	assert.Equal(t, "fr", listDeals(t, c, api.DealGroupHot)[0].Deal.Drop.StoreID)
}

func TestHotDealsWithoutHistoryAreRankedBySavingAndStoreCount(t *testing.T) {
	t.Parallel()
	c := catalogtest.New(t)
	c.AddPrices(1, prices{"de": 7000, "fr": 10000})
	c.AddPrices(2, prices{"de": 8000, "fr": 10000, "es": 10000, "it": 10000})
	c.AddPrices(3, prices{"de": 9000, "fr": 10000, "es": 10000, "it": 10000})
	c.AddHistory(1, "de", history{0: 7000})

	curateDeals(t, c)

	assert.Equal(t, []string{"2", "1", "3"}, listProductIDs(t, c, api.DealGroupHot))
}

func TestHotDealDisappearsWhenItsPriceRisesAgain(t *testing.T) {
	t.Parallel()
	c := catalogtest.New(t)
	c.AddPrices(1, prices{"de": 8000})
	c.AddHistory(1, "de", history{20: 10000, 1: 8000})
	curateDeals(t, c)

	c.Execute(`UPDATE offers SET regular_price = 10000`)

	assert.Empty(t, listDeals(t, c, api.DealGroupHot))
}
