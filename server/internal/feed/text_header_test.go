package feed

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pricehop/internal/config"
)

const awinFeed = "aw_deep_link,product_name,aw_product_id,merchant_image_url,search_price,currency," +
	"delivery_cost,merchant_deep_link,brand_name,in_stock,ean\n" +
	"https://network.example/click?p=7,Kettle,7,https://shop.example/1.jpg,19.99,EUR," +
	"4,https://shop.example/1,Acme,0,4006381333931\n"

func TestAwinColumnsNeedNoMapping(t *testing.T) {
	offer := readSingleOffer(t, awinFeed)

	offer.LinkKey = 0
	assert.Equal(t, Offer{
		Line: 2, FeedID: "7", GTIN: 4006381333931, Title: "Kettle", Brand: "Acme", CategoryID: "other",
		ImageURL: "https://shop.example/1.jpg", URL: "https://network.example/click?p=7",
		RegularPrice: 1999, InStock: false, Shipping: map[string]int64{"DE": 400},
	}, offer)
}

func TestAwinOfferMatchesTheMerchantsOwnLink(t *testing.T) {
	assert.Equal(t, readSingleOffer(t, csvHeader+kettleRow).LinkKey, readSingleOffer(t, awinFeed).LinkKey)
}

func TestColumnMappingReplacesTheDefaultColumn(t *testing.T) {
	settings := config.Feed{ColumnMapping: map[string]string{"id": "sku", "link": "URL", "price": "price (gross)"}}

	actual, err := readFeed("sku,title,url,price,Price (gross)\n1,Kettle,https://shop.example/1,10,11.90\n", settings)

	require.NoError(t, err)
	assert.Equal(t, map[string]int64{"Kettle": 1190}, actual.mapPricesByTitle())
}

func TestColumnMappingRejectsAnUnknownField(t *testing.T) {
	_, err := readFeed(csvHeader, config.Feed{ColumnMapping: map[string]string{"barcode": "ean"}})

	assert.ErrorContains(t, err, `feed.column_mapping: "barcode" is not one of id, title, link,`)
}

func TestColumnMappingRejectsAnAbsentColumn(t *testing.T) {
	_, err := readFeed(csvHeader, config.Feed{ColumnMapping: map[string]string{"gtin": "eans"}})

	assert.EqualError(t, err, `feed.column_mapping.gtin: the header has no column "eans"`)
}

func TestMissingColumnsAreNamed(t *testing.T) {
	_, err := readFeed("Export\nsku,title,url,price\n"+kettleRow, config.Feed{})

	assert.EqualError(t, err, "the header has no column for id or gtin, link: name the feed's columns in feed.column_mapping")
}

func TestTwoPriceColumnsAreAmbiguous(t *testing.T) {
	_, err := readFeed("id,title,link,price,Price\n", config.Feed{})

	assert.EqualError(t, err, "the header has more than one price column")
}
