package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pricehop/internal/api"
	"pricehop/internal/config"
)

const kettlePath = "/products/by-barcode/4006381333931"

func TestBarcodeLookupReturnsProductAndOffers(t *testing.T) {
	f := newFixture(t)
	f.Execute(`UPDATE stores SET confirmed_at = '2100-01-01T08:00:00Z'`)
	f.AddOffers(
		offer{ProductID: kettleID, StoreID: "uk", Price: 2499, Title: "Kettle", ImageURL: "https://img.example/k.png", URL: "https://uk.example/k"},
		offer{ProductID: kettleID, StoreID: "de", Price: 2999, Title: "Wasserkocher", URL: "https://de.example/k?tag=other&size=m#reviews", OutOfStock: true},
	)

	assert.JSONEq(t, `{
		"product": {
			"id": "4006381333931", "barcode": "4006381333931", "title": "Kettle",
			"titles": {"de": "Wasserkocher", "en": "Kettle"},
			"imageUrl": "https://img.example/k.png", "categoryId": "kitchen"
		},
		"offers": [{
			"productId": "4006381333931", "storeId": "de", "price": 2999, "currency": "EUR", "available": false,
			"url": "https://de.example/k?tag=test-de&size=m#reviews",
			"fetchedAt": "2100-01-01T08:00:00Z", "validUntil": "2100-01-04T08:00:00Z"
		}, {
			"productId": "4006381333931", "storeId": "uk", "price": 2499, "currency": "GBP", "available": true,
			"url": "https://uk.example/k?partner=test-uk",
			"fetchedAt": "2100-01-01T08:00:00Z", "validUntil": "2100-01-04T08:00:00Z"
		}]
	}`, f.getBody(kettlePath, http.StatusOK))
}

func TestBarcodeLookupAcceptsEveryFormOfOneCode(t *testing.T) {
	f := newFixture(t)
	f.AddOffers(offer{ProductID: 793002340662, StoreID: "de", Price: 8890})

	for _, code := range []string{"793002340662", "0793002340662", "00793002340662", "7%2093002-340662"} {
		assert.Equal(t, "793002340662", getJSON[api.Listing](f, "/products/by-barcode/"+code).Product.ID)
	}
}

func TestUnknownBarcodeIsNotFound(t *testing.T) {
	newFixture(t).assertError(kettlePath, http.StatusNotFound, "PRODUCT_NOT_FOUND")
}

func TestShopInternalBarcodeIsNotFound(t *testing.T) {
	newFixture(t).assertError("/products/by-barcode/2406024003177", http.StatusNotFound, "PRODUCT_NOT_FOUND")
}

func TestWrongCheckDigitIsInvalidBarcode(t *testing.T) {
	newFixture(t).assertError("/products/by-barcode/4311501062448", http.StatusBadRequest, "INVALID_BARCODE")
}

func TestEachOfferHasItsOwnShipping(t *testing.T) {
	f := newFixture(t)
	f.AddOffers(
		offer{ProductID: kettleID, StoreID: "de", Price: 100, Shipping: map[string]int64{"DE": 0, "AT": 490}},
		offer{ProductID: kettleID, StoreID: "es", Price: 100},
		offer{ProductID: kettleID, StoreID: "fr", Price: 100, Shipping: map[string]int64{"FR": 299}},
	)

	offers := getJSON[api.Listing](f, kettlePath).Offers

	assert.Equal(t, map[string]int64{"DE": 0, "AT": 490}, offers[0].Shipping)
	assert.Nil(t, offers[1].Shipping)
	assert.Equal(t, map[string]int64{"FR": 299}, offers[2].Shipping)
}

func TestSalePriceIsValidUntilTheSaleEnds(t *testing.T) {
	f := newFixture(t)
	f.AddOffers(offer{ProductID: kettleID, StoreID: "de", Price: 2999})
	saleEnd := time.Now().UTC().Add(time.Hour).Truncate(time.Second)
	f.Execute(`UPDATE offers SET sale_price = 1999, sale_ends_at = $1`, saleEnd)

	actual := getJSON[api.Listing](f, kettlePath).Offers[0]

	assert.Equal(t, int64(1999), actual.Price)
	assert.Equal(t, saleEnd, actual.ValidUntil)
}

func TestRegularPriceIsValidUntilTheSaleStarts(t *testing.T) {
	f := newFixture(t)
	f.AddOffers(offer{ProductID: kettleID, StoreID: "de", Price: 2999})
	saleStart := time.Now().UTC().Add(time.Hour).Truncate(time.Second)
	f.Execute(`UPDATE offers SET sale_price = 1999, sale_starts_at = $1`, saleStart)

	actual := getJSON[api.Listing](f, kettlePath).Offers[0]

	assert.Equal(t, int64(2999), actual.Price)
	assert.Equal(t, saleStart, actual.ValidUntil)
}

func TestOfferOfUnconfirmedStoreIsNotAvailable(t *testing.T) {
	f := newFixture(t)
	f.AddOffers(offer{ProductID: kettleID, StoreID: "de", Price: 2999})
	f.Execute(`UPDATE stores SET confirmed_at = now() - interval '73 hours'`)

	assert.False(t, getJSON[api.Listing](f, kettlePath).Offers[0].Available)
}

func TestProductPrefersTitleOfOfferThatIsStillListed(t *testing.T) {
	f := newFixture(t)
	f.AddOffers(
		offer{ProductID: kettleID, StoreID: "de", Price: 100, Title: "Wasserkocher", Unlisted: true},
		offer{ProductID: kettleID, StoreID: "fr", Price: 100, Title: "Bouilloire"},
	)

	assert.Equal(t, "Bouilloire", getJSON[api.Listing](f, kettlePath).Product.Title)
}

func TestProductHasMostFrequentSpecificCategory(t *testing.T) {
	f := newFixture(t)
	for storeID, categoryID := range map[string]string{"de": "other", "es": "other", "fr": "home", "it": "toys", "uk": "toys"} {
		f.AddOffers(offer{ProductID: kettleID, StoreID: storeID, Price: 100, CategoryID: categoryID})
	}

	assert.Equal(t, "toys", getJSON[api.Listing](f, kettlePath).Product.CategoryID)
}

func TestProductWithoutGTINHasNullBarcode(t *testing.T) {
	f := newFixture(t)
	f.AddOffers(offer{ProductID: 900000000000000001, StoreID: "de", Price: 100})

	assert.Nil(t, getJSON[api.Listing](f, "/products/900000000000000001/offers").Product.Barcode)
}

func TestFormerIDReturnsProductUnderCurrentID(t *testing.T) {
	f := newFixture(t)
	f.AddOffers(offer{ProductID: kettleID, StoreID: "de", Price: 100})
	f.Execute(`INSERT INTO product_aliases VALUES (900000000000000001, 4006381333931)`)

	assert.Equal(t, "4006381333931", getJSON[api.Listing](f, "/products/900000000000000001/offers").Product.ID)
	assert.Equal(t, "4006381333931", getJSON[api.PriceHistory](f, "/products/900000000000000001/price-history").ProductID)
}

func TestIDBeyondInt64IsNotFound(t *testing.T) {
	newFixture(t).assertError("/products/9999999999999999999/offers", http.StatusNotFound, "PRODUCT_NOT_FOUND")
}

func TestPriceHistoryListsChangesAndGaps(t *testing.T) {
	f := newFixture(t)
	f.AddOffers(offer{ProductID: 1, StoreID: "de", Price: 1999})
	f.AddHistory(1, "de", map[int]int64{3: 2999, 2: 0, 1: 1999})

	series := getJSON[api.PriceHistory](f, "/products/1/price-history").Series

	require.Len(t, series, 1)
	var prices []*int64
	for _, point := range series[0].Points {
		prices = append(prices, point.Price)
	}
	assert.Equal(t, []*int64{new(int64(2999)), nil, new(int64(1999))}, prices)
}

func TestPriceHistoryWithoutChangesIsEmpty(t *testing.T) {
	f := newFixture(t)
	f.AddOffers(offer{ProductID: 1, StoreID: "de", Price: 1999})

	assert.JSONEq(t, `{"productId": "1", "series": []}`, f.getBody("/products/1/price-history", http.StatusOK))
}

func TestPriceHistoryOfUnknownProductIsNotFound(t *testing.T) {
	newFixture(t).assertError("/products/1/price-history", http.StatusNotFound, "PRODUCT_NOT_FOUND")
}

func TestPriceHistoryCanBeTurnedOff(t *testing.T) {
	f := newFixture(t)
	f.Config.PriceHistory.Enabled = false
	f.restartAPI(config.HTTP{})

	f.assertError("/products/1/price-history", http.StatusNotFound, "PRICE_HISTORY_DISABLED")
}
