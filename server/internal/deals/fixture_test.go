package deals_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"pricehop/internal/api"
	"pricehop/internal/catalog/catalogtest"
	"pricehop/internal/deals"
)

type (
	prices  = map[string]int64
	history = map[int]int64
)

func curateDeals(t *testing.T, c *catalogtest.Catalog) deals.Summary {
	t.Helper()
	summary, err := deals.Curate(t.Context(), c.Pool)
	require.NoError(t, err)
	return summary
}

func listDeals(t *testing.T, c *catalogtest.Catalog, group api.DealGroup) []api.DealListing {
	t.Helper()
	date, err := deals.GetNewestDate(t.Context(), c.Pool)
	require.NoError(t, err)
	items, err := deals.ListGroup(t.Context(), c.Pool, group, date)
	require.NoError(t, err)
	return items
}

func listProductIDs(t *testing.T, c *catalogtest.Catalog, group api.DealGroup) []string {
	t.Helper()
	var productIDs []string
	for _, item := range listDeals(t, c, group) {
		productIDs = append(productIDs, item.Product.ID)
	}
	return productIDs
}

// addProducts adds count products that cost price in cheapestStoreID and 10000 in store it.
func addProducts(c *catalogtest.Catalog, firstID, count int64, categoryID, cheapestStoreID string, price int64) {
	for id := firstID; id < firstID+count; id++ {
		c.AddOffers(
			catalogtest.Offer{ProductID: id, StoreID: cheapestStoreID, Price: price, CategoryID: categoryID},
			catalogtest.Offer{ProductID: id, StoreID: "it", Price: 10000, CategoryID: categoryID},
		)
	}
}
