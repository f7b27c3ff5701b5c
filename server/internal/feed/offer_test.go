package feed

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"pricehop/internal/gtin"
)

type cells = map[string]string

// buildRow returns a feed with one valid row, in which overrides replace or add cells.
func buildRow(overrides cells) string {
	row := cells{"id": "1", "title": "Kettle", "link": "https://shop.example/1", "price": "19.99 EUR"}
	maps.Copy(row, overrides)
	var names, values []string
	for name, value := range row {
		names, values = append(names, name), append(values, value)
	}
	return strings.Join(names, "\t") + "\n" + strings.Join(values, "\t") + "\n"
}

func TestInvalidRowIsSkippedWithItsReason(t *testing.T) {
	for _, test := range []struct {
		overrides cells
		expected  Reason
	}{
		{cells{"id": ""}, ReasonMissingID},
		{cells{"title": " "}, ReasonMissingTitle},
		{cells{"title": strings.Repeat("x", 4097)}, ReasonFieldTooLong},
		{cells{"link": "javascript:alert(1)"}, ReasonInvalidLink},
		{cells{"condition": "used"}, ReasonNotNew},
		{cells{"condition": "Refurbished"}, ReasonNotNew},
		{cells{"availability": "ask us"}, ReasonUnknownAvailability},
		{cells{"in_stock": "-1"}, ReasonUnknownAvailability},
		{cells{"price": ""}, ReasonMissingPrice},
		{cells{"price": "0"}, ReasonNonPositivePrice},
		{cells{"price": "-5"}, ReasonNonPositivePrice},
		{cells{"price": "on request"}, ReasonInvalidPrice},
		{cells{"price": "1.015 EUR"}, ReasonAmbiguousPrice},
		{cells{"price": "12.00 USD"}, ReasonCurrencyMismatch},
		{cells{"price": "12.00", "currency": "USD"}, ReasonCurrencyMismatch},
		{cells{"sale_price": "9.00 USD"}, ReasonCurrencyMismatch},
		{cells{"sale_price": "soon"}, ReasonInvalidSalePrice},
		{cells{"sale_price": "9", "sale_price_effective_date": "01/02/2027"}, ReasonInvalidSalePeriod},
	} {
		actual := readValidFeed(t, buildRow(test.overrides))
		assert.Equal(t, Tallies{test.expected: {Count: 1, SampleLines: []int{2}}}, actual.Skipped, test.overrides)
	}
}

func TestInvalidOptionalValueIsReportedAndTheRowImported(t *testing.T) {
	for _, test := range []struct {
		overrides cells
		expected  Reason
	}{
		{cells{"gtin": "4311501062448"}, ReasonInvalidGTIN},
		{cells{"gtin": "4.00638E+12"}, ReasonSpreadsheetGTIN},
		{cells{"gtin": "4,00638E+12"}, ReasonSpreadsheetGTIN},
		{cells{"gtin": "2406024003177"}, ReasonShopInternalGTIN},
		{cells{"image_link": "data:image/png"}, ReasonInvalidImage},
		{cells{"shipping": "DE:::4.90 USD"}, ReasonInvalidShipping},
		{cells{"shipping(country:price)": "FR:75:Express:9.90 EUR"}, ReasonInvalidShipping},
		{cells{"shipping": "DE:Express:4.90 EUR"}, ReasonInvalidShipping},
	} {
		actual := readValidFeed(t, buildRow(test.overrides))
		assert.Equal(t, Tallies{test.expected: {Count: 1, SampleLines: []int{2}}}, actual.Warnings, test.overrides)
		assert.Len(t, actual.offers, 1)
	}
}

func TestFirstValidGTINIdentifiesTheProduct(t *testing.T) {
	for _, value := range []string{
		"4006381333931", "4006381333931.0", "'4006381333931", `="4006381333931"`,
		"4311501062448, 2406024003177, 4006381333931, 96385074",
	} {
		assert.Equal(t, gtin.GTIN(4006381333931), readSingleOffer(t, buildRow(cells{"gtin": value})).GTIN, value)
	}
}

func TestOnlyInStockIsAvailable(t *testing.T) {
	for value, expected := range map[string]bool{
		"in_stock": true, "In Stock": true, "out of stock": false, "preorder": false, "backorder": false,
	} {
		assert.Equal(t, expected, readSingleOffer(t, buildRow(cells{"availability": value})).InStock, value)
	}
}

func TestAwinFlagsDecideAvailability(t *testing.T) {
	for _, test := range []struct {
		overrides cells
		expected  bool
	}{
		{cells{"in_stock": "1.0", "is_for_sale": "1", "pre_order": "0"}, true},
		{cells{"in_stock": "1", "is_for_sale": "FALSE"}, false},
		{cells{"in_stock": "1", "pre_order": "1"}, false},
	} {
		assert.Equal(t, test.expected, readSingleOffer(t, buildRow(test.overrides)).InStock, test.overrides)
	}
}

func TestSalePriceThatIsNoReductionIsIgnored(t *testing.T) {
	for _, value := range []string{"0.00 EUR", "19.99 EUR", "25 EUR"} {
		assert.Zero(t, readSingleOffer(t, buildRow(cells{"sale_price": value})).Sale, value)
	}
}

func TestShippingKeepsTheCheapestCostForEachWholeCountry(t *testing.T) {
	for _, test := range []struct {
		overrides cells
		expected  map[string]int64
	}{
		{cells{"shipping(country:price)": "DE:4,90 EUR,AT:0 EUR"}, map[string]int64{"DE": 490, "AT": 0}},
		{cells{"shipping(price:country:min_handling_time)": "4.90 EUR:fr:1"}, map[string]int64{"FR": 490}},
		{cells{"shipping": "DE::Express:9.90 EUR", "Shipping": "DE::Standard:4.90 EUR"}, map[string]int64{"DE": 490}},
		{cells{"shipping": "DE:::4.90 EUR:1:2:3:4"}, map[string]int64{"DE": 490}},
		{cells{"shipping": "4.90"}, map[string]int64{"DE": 490}},
		{cells{"shipping": "DE:BY:Local:1.00 EUR"}, nil},
		{cells{"shipping(country:price)": "DE:"}, nil},
	} {
		assert.Equal(t, test.expected, readSingleOffer(t, buildRow(test.overrides)).Shipping, test.overrides)
	}
}

func TestShippingColumnWithAnotherUnitIsNotACost(t *testing.T) {
	assert.Nil(t, readSingleOffer(t, buildRow(cells{"shipping (days)": "3"})).Shipping)
}

func TestAwinCategoryNameSelectsTheCategory(t *testing.T) {
	assert.Equal(t, "fashion", readSingleOffer(t, buildRow(cells{"category_name": "Men's Footwear"})).CategoryID)
}
