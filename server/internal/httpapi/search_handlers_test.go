package httpapi_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"pricehop/internal/api"
)

func (f *fixture) searchProductIDs(query string) []string {
	f.t.Helper()
	var productIDs []string
	for _, item := range getJSON[api.SearchPage](f, "/search?q="+url.QueryEscape(query)).Items {
		productIDs = append(productIDs, item.Product.ID)
	}
	return productIDs
}

func (f *fixture) addKettles(count int64) {
	for id := range count {
		f.AddOffers(offer{ProductID: id + 1, StoreID: "de", Price: 2999, Title: "Kettle"})
	}
	f.updateSearchIndex()
}

func TestSearchKeepsRelevanceOrder(t *testing.T) {
	f := newFixture(t)
	f.AddOffers(
		offer{ProductID: 1, StoreID: "uk", Price: 100, Title: "Steel kettle"},
		offer{ProductID: 2, StoreID: "uk", Price: 100, Title: "Glass kettle"},
	)
	f.updateSearchIndex()

	assert.Equal(t, "2", f.searchProductIDs("glass kettle")[0])
}

func TestSearchHasPagesOf20(t *testing.T) {
	f := newFixture(t)
	f.addKettles(21)

	first, second := getJSON[api.SearchPage](f, "/search?q=kettle"), getJSON[api.SearchPage](f, "/search?q=kettle&page=2")

	assert.Len(t, first.Items, 20)
	assert.Equal(t, new(2), first.NextPage)
	assert.Len(t, second.Items, 1)
	assert.Nil(t, second.NextPage)
}

func TestSearchEndsAtPage10(t *testing.T) {
	f := newFixture(t)
	f.addKettles(201)

	assert.Nil(t, getJSON[api.SearchPage](f, "/search?q=kettle&page=10").NextPage)
}

func TestSearchWithoutMatchIsEmpty(t *testing.T) {
	assert.JSONEq(t, `{"items": [], "nextPage": null}`, newFixture(t).getBody("/search?q=kettle", http.StatusOK))
}

func TestSearchFindsProductByBarcode(t *testing.T) {
	f := newFixture(t)
	f.AddOffers(offer{ProductID: kettleID, StoreID: "de", Price: 2999})

	assert.Equal(t, []string{"4006381333931"}, f.searchProductIDs("4 006381 333931"))
}

func TestSearchTreatsUnknownBarcodeAsText(t *testing.T) {
	f := newFixture(t)
	f.AddOffers(offer{ProductID: 1, StoreID: "de", Price: 2999, Title: "Filter 96385074"})
	f.updateSearchIndex()

	assert.Equal(t, []string{"1"}, f.searchProductIDs("96385074"))
}

func TestSearchFindsProductByLinkWithAnotherAffiliateTag(t *testing.T) {
	f := newFixture(t)
	f.AddOffers(
		offer{ProductID: 1, StoreID: "de", Price: 100, URL: "https://de.example/p/1?size=m"},
		offer{ProductID: 2, StoreID: "uk", Price: 100, URL: "https://uk.example/p/2"},
	)

	assert.Equal(t, []string{"1"}, f.searchProductIDs(" HTTPS://DE.example/p/1?tag=other&size=m&utm_source=x#reviews"))
	assert.Equal(t, []string{"2"}, f.searchProductIDs("https://uk.example/p/2?partner=other"))
}

func TestSearchKeepsALinkParameterThatIsAnotherStoresAffiliateParameter(t *testing.T) {
	f := newFixture(t)
	f.AddOffers(
		offer{ProductID: 1, StoreID: "de", Price: 100, URL: "https://de.example/p"},
		offer{ProductID: 2, StoreID: "de", Price: 100, URL: "https://de.example/p?partner=2"},
	)

	assert.Equal(t, []string{"2"}, f.searchProductIDs("https://de.example/p?partner=2"))
}

func TestSearchFindsNothingForUnknownOrMalformedLink(t *testing.T) {
	f := newFixture(t)
	f.addKettles(1)

	assert.Empty(t, f.searchProductIDs("https://short.example/kettle"))
	assert.Empty(t, f.searchProductIDs("https://"))
}

func TestSearchAcceptsLinkLongerThanTextLimit(t *testing.T) {
	assert.Empty(t, newFixture(t).searchProductIDs("https://de.example/"+strings.Repeat("a", 2000)))
}

func TestSuggestCompletesPrefix(t *testing.T) {
	f := newFixture(t)
	f.addKettles(2)

	assert.Equal(t, []string{"kettle"}, getJSON[api.Suggestions](f, "/suggest?q=ke").Suggestions)
}

func TestSuggestIsEmptyBelowTwoCharacters(t *testing.T) {
	f := newFixture(t)
	f.addKettles(2)

	assert.JSONEq(t, `{"suggestions": []}`, f.getBody("/suggest?q=k", http.StatusOK))
	assert.JSONEq(t, `{"suggestions": []}`, f.getBody("/suggest?q=", http.StatusOK))
}
