package deals_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pricehop/internal/api"
	"pricehop/internal/catalog/catalogtest"
	"pricehop/internal/deals"
)

func TestGroupsHoldAtMost120Products(t *testing.T) {
	t.Parallel()
	c := catalogtest.New(t)
	addProducts(c, 1, 400, "toys", "de", 7000)

	assert.Equal(t, map[api.DealGroup]int{"hot": 120, "savings": 120, "gems": 120}, curateDeals(t, c).DealCounts)
}

func TestSmallCatalogueLeavesProductsForGems(t *testing.T) {
	t.Parallel()
	c := catalogtest.New(t)
	addProducts(c, 1, 90, "toys", "de", 7000)

	assert.Equal(t, map[api.DealGroup]int{"hot": 30, "savings": 30, "gems": 60}, curateDeals(t, c).DealCounts)
}

func TestGroupIsSpreadOverCategories(t *testing.T) {
	t.Parallel()
	c := catalogtest.New(t)
	addProducts(c, 1, 30, "toys", "de", 6000)
	addProducts(c, 101, 2, "books", "de", 9000)

	curateDeals(t, c)

	assert.Equal(t, []string{"18", "101", "102"}, listProductIDs(t, c, api.DealGroupSavings)[17:])
}

func TestGroupIsSpreadOverCheapestStores(t *testing.T) {
	t.Parallel()
	c := catalogtest.New(t)
	addProducts(c, 1, 30, "toys", "de", 6000)
	addProducts(c, 101, 2, "toys", "fr", 9000)

	curateDeals(t, c)

	assert.Equal(t, []string{"18", "101", "102"}, listProductIDs(t, c, api.DealGroupSavings)[17:])
}

func TestGemsAreGoodSavingsInFewStoresAndInNoOtherGroup(t *testing.T) {
	t.Parallel()
	c := catalogtest.New(t)
	addProducts(c, 1, 20, "kitchen", "de", 6000)
	c.AddPrices(101, prices{"de": 8500, "fr": 10000})
	c.AddPrices(102, prices{"de": 9200, "fr": 10000})
	c.AddPrices(103, prices{"de": 8500, "fr": 10000, "es": 10000, "it": 10000})

	curateDeals(t, c)

	assert.Equal(t, []string{"101"}, listProductIDs(t, c, api.DealGroupGems))
}

func TestSecondCurationReplacesTheDay(t *testing.T) {
	t.Parallel()
	c := catalogtest.New(t)
	c.AddPrices(1, prices{"de": 8000, "fr": 10000})
	curateDeals(t, c)
	c.AddPrices(2, prices{"de": 7000, "fr": 10000})

	curateDeals(t, c)

	assert.Equal(t, []string{"2", "1"}, listProductIDs(t, c, api.DealGroupSavings))
}

func TestCurationDeletesDaysOlderThan30Days(t *testing.T) {
	t.Parallel()
	c := catalogtest.New(t)
	c.AddPrices(1, prices{"de": 8000, "fr": 10000})
	keptDate, expiredDate := time.Now().UTC().AddDate(0, 0, -30), time.Now().UTC().AddDate(0, 0, -31)
	c.Execute(`INSERT INTO deal_days VALUES ($1, now()), ($2, now())`, keptDate, expiredDate)
	c.Execute(`INSERT INTO deals SELECT date, 'savings', 1, 1 FROM deal_days`)

	curateDeals(t, c)

	kept, err := deals.ListGroup(t.Context(), c.Pool, api.DealGroupSavings, keptDate)
	require.NoError(t, err)
	assert.Len(t, kept, 1)
	expired, err := deals.ListGroup(t.Context(), c.Pool, api.DealGroupSavings, expiredDate)
	require.NoError(t, err)
	assert.Empty(t, expired)
}
