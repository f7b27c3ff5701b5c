package search_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestRankingPrefersMoreQueryWords(t *testing.T) {
	pool := createTitles(t, "Lamp", "Large Adjustable Desk Lamp")

	assert.Equal(t, []int64{2, 1}, findProducts(t, pool, "desk lamp"))
}

func TestRankingPrefersProductToAccessory(t *testing.T) {
	pool := createTitles(t, "Case for iPhone 15", "Apple iPhone 15 128 GB Black")

	assert.Equal(t, []int64{2, 1}, findProducts(t, pool, "iphone 15"))
}

func TestRankingPrefersAdjacentWords(t *testing.T) {
	pool := createTitles(t, "Coffee Brown Table", "Brown Coffee Table")

	assert.Equal(t, []int64{2, 1}, findProducts(t, pool, "coffee table"))
}

func TestRankingPrefersProductTypeToAttribute(t *testing.T) {
	pool := createTitles(t, "Nautical Clock", "Oval Platter", "Round Platter", "Glass Platter")

	assert.Equal(t, []int64{2, 3, 4, 1}, findProducts(t, pool, "nautical platter"))
}

func TestRankingFindsProductTypeBeforeAttributeInPolish(t *testing.T) {
	pool := createCatalog(t,
		offer{1, "pl", "Czajnik czerwony", ""},
		offer{2, "pl", "Toster biały", ""},
		offer{3, "pl", "Toster czarny", ""},
		offer{4, "pl", "Toster srebrny", ""},
	)

	assert.Equal(t, []int64{2, 3, 4, 1}, findProducts(t, pool, "toster czerwony"))
}

func TestRankingPrefersModelNumberToProductType(t *testing.T) {
	pool := createTitles(t, "Studio Headphones", "Sport Headphones", "Kopfhörer ZX110")

	assert.Equal(t, []int64{3, 1, 2}, findProducts(t, pool, "zx110 headphones"))
}

func TestRankingBreaksTiesByStoreCount(t *testing.T) {
	pool := createCatalog(t, offer{1, "gb", "Kettle", ""}, offer{2, "gb", "Kettle", ""}, offer{2, "de", "Kettle", ""})

	assert.Equal(t, []int64{2, 1}, findProducts(t, pool, "kettle"))
}

func TestRankingFindsShortTitleAmongManyLongOnes(t *testing.T) {
	pool := createTitles(t, append(slices.Repeat([]string{"Spare Steel Kettle Filter"}, 250), "Kettle")...)

	assert.Equal(t, int64(251), findProducts(t, pool, "kettle")[0])
}

func TestRankingCorrectsTypoThatOneTitleShares(t *testing.T) {
	pool := createTitles(t, append(slices.Repeat([]string{"Kettle"}, 100), "Steel Ketle")...)

	assert.Equal(t, []int64{101, 1, 2}, findProducts(t, pool, "ketle")[:3])
}
