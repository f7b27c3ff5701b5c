package search_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pricehop/internal/search"
)

func TestFindProductsMatchesTitlesInEveryLanguage(t *testing.T) {
	pool := createCatalog(t, offer{1, "gb", "Electric Kettle", ""}, offer{1, "pl", "Czajnik elektryczny", ""})

	assert.Equal(t, []int64{1}, findProducts(t, pool, "kettle"))
	assert.Equal(t, []int64{1}, findProducts(t, pool, "czajnik"))
}

func TestFindProductsMatchesBrand(t *testing.T) {
	pool := createCatalog(t, offer{1, "gb", "Kettle", "Bosch"}, offer{2, "gb", "Kettle", "Philips"})

	assert.Equal(t, []int64{2, 1}, findProducts(t, pool, "philips kettle"))
}

func TestFindProductsIgnoresCaseAndAccents(t *testing.T) {
	pool := createTitles(t, "Słuchawki bezprzewodowe", "Czajnik")

	assert.Equal(t, []int64{1}, findProducts(t, pool, "SLUCHAWKI"))
}

func TestFindProductsIgnoresSeparatorsInModelNumbers(t *testing.T) {
	pool := createTitles(t, "Sony WH-1000XM5", "Sony WH1000XM5", "Sony WH 1000 XM5", "Sony SRS-XB100")

	for _, query := range []string{"wh-1000xm5", "wh1000xm5", "WH 1000 XM5"} {
		assert.ElementsMatch(t, []int64{1, 2, 3}, findProducts(t, pool, query), query)
	}
}

func TestFindProductsSeparatesNameFromNumber(t *testing.T) {
	pool := createTitles(t, "iPhone 15 Pro", "iPhone 14 Pro")

	assert.Equal(t, []int64{1}, findProducts(t, pool, "iphone15pro"))
}

func TestFindProductsForgivesOneTypo(t *testing.T) {
	pool := createTitles(t, "Wireless Headphones", "Electric Kettle")

	for _, query := range []string{"hedphones", "headphonnes", "headfhones", "haedphones", "geadphones"} {
		assert.Equal(t, []int64{1}, findProducts(t, pool, query), query)
	}
}

func TestFindProductsForgivesOneTypoInModelNumber(t *testing.T) {
	pool := createTitles(t, "Sony WH-1000XM5", "Electric Kettle")

	assert.Equal(t, []int64{1}, findProducts(t, pool, "wh1000mx5"))
}

func TestFindProductsDoesNotForgiveTwoTypos(t *testing.T) {
	pool := createTitles(t, "Kettle")

	assert.Equal(t, []int64{}, findProducts(t, pool, "ettlex"))
}

func TestFindProductsDoesNotCorrectIndexedWord(t *testing.T) {
	pool := createTitles(t, "Table", "Cable")

	assert.Equal(t, []int64{2}, findProducts(t, pool, "cable"))
}

func TestFindProductsMatchesSingularAndPlural(t *testing.T) {
	pool := createTitles(t, "Rechargeable Battery", "Kettle")

	assert.Equal(t, []int64{1}, findProducts(t, pool, "batteries"))
}

func TestFindProductsCompletesUnknownWord(t *testing.T) {
	pool := createTitles(t, "Wireless Headphones", "Kettle")

	assert.Equal(t, []int64{1}, findProducts(t, pool, "headph"))
}

func TestFindProductsSplitsUnknownWord(t *testing.T) {
	pool := createTitles(t, "Coffee Grinder", "Coffee Table")

	assert.Equal(t, []int64{1}, findProducts(t, pool, "coffeegrinder"))
}

func TestFindProductsIgnoresWordThatMatchesNothing(t *testing.T) {
	pool := createTitles(t, "Wireless Mouse", "Wireless Headphones", "Kettle")

	assert.Equal(t, []int64{2, 1}, findProducts(t, pool, "wireless zzzqqq headphones"))
}

func TestFindProductsOmitsProductThatMatchesOnlyStopWord(t *testing.T) {
	pool := createTitles(t, "Case for Phone", "Bed for Dogs")

	assert.Equal(t, []int64{1}, findProducts(t, pool, "case for phone"))
}

func TestFindProductsMatchesQueryOfOnlyStopWords(t *testing.T) {
	pool := createTitles(t, "On Running Shoes", "Kettle")

	assert.Equal(t, []int64{1}, findProducts(t, pool, "on"))
}

func TestFindProductsTreatsOperatorsAsText(t *testing.T) {
	pool := createTitles(t, "Kettle")

	assert.Equal(t, []int64{1}, findProducts(t, pool, "!kettle:* & (') | %_\\ \x00\xff; --"))
}

func TestFindProductsReturnsNothingWithoutWords(t *testing.T) {
	pool := createTitles(t, "Kettle")

	assert.Equal(t, []int64{}, findProducts(t, pool, " ?! "))
}

func TestFindProductsReturnsNothingFromEmptyCatalog(t *testing.T) {
	assert.Equal(t, []int64{}, findProducts(t, createCatalog(t), "kettle"))
}

func TestFindProductsPagesThrough200DistinctProducts(t *testing.T) {
	var titles []string
	for index := range 230 {
		titles = append(titles, "Kettle"+strings.Repeat(" steel", index%7))
	}
	pool := createTitles(t, titles...)

	distinctIDs := map[int64]bool{}
	for offset := 0; offset < 230; offset += 21 {
		page, err := search.FindProducts(t.Context(), pool, "kettle", offset, 21)
		require.NoError(t, err)
		for _, productID := range page {
			distinctIDs[productID] = true
		}
	}

	assert.Len(t, distinctIDs, 200)
}
