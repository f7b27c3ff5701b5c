package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pricehop/internal/api"
	"pricehop/internal/deals"
)

func addDealDays(f *fixture) {
	f.AddPrices(1, map[string]int64{"de": 8000, "fr": 10000})
	f.AddPrices(2, map[string]int64{"de": 8000, "fr": 10000})
	f.Execute(`INSERT INTO deal_days VALUES ('2027-01-01', now()), ('2027-01-02', now())`)
	f.Execute(`INSERT INTO deals VALUES ('2027-01-01', 'savings', 1, 1), ('2027-01-02', 'savings', 1, 2)`)
}

func TestDealsDefaultToNewestCuratedDay(t *testing.T) {
	f := newFixture(t)
	addDealDays(f)

	list := getJSON[api.DealList](f, "/deals?group=savings")

	assert.Equal(t, "2027-01-02", list.Date.String())
	assert.Equal(t, "2", list.Items[0].Product.ID)
}

func TestDealsOfRequestedDay(t *testing.T) {
	f := newFixture(t)
	addDealDays(f)

	assert.Equal(t, "1", getJSON[api.DealList](f, "/deals?group=savings&date=2027-01-01").Items[0].Product.ID)
}

func TestDayThatWasNotCuratedHasNoDeals(t *testing.T) {
	body := newFixture(t).getBody("/deals?group=gems&date=2020-05-01", http.StatusOK)

	assert.JSONEq(t, `{"date": "2020-05-01", "items": []}`, body)
}

func TestDealsAreEmptyBeforeFirstCuration(t *testing.T) {
	assert.Empty(t, getJSON[api.DealList](newFixture(t), "/deals?group=hot").Items)
}

func TestHotDealCarriesItsDropAndOffers(t *testing.T) {
	f := newFixture(t)
	f.AddPrices(1, map[string]int64{"de": 8000, "fr": 10000})
	f.AddHistory(1, "de", map[int]int64{20: 9999, 1: 8000})
	_, err := deals.Curate(t.Context(), f.Pool)
	require.NoError(t, err)

	list := getJSON[api.DealList](f, "/deals?group=hot")

	require.Len(t, list.Items, 1)
	assert.Equal(t, api.Deal{
		ProductID: "1", Group: "hot", CategoryID: "kitchen", Date: list.Date, Rank: 1,
		Drop: &api.PriceDrop{StoreID: "de", PreviousPrice: 9999},
	}, list.Items[0].Deal)
	assert.Len(t, list.Items[0].Offers, 2)
}
