package category

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func assertCategories(t *testing.T, expectedByValue map[string]string) {
	t.Helper()
	for value, expected := range expectedByValue {
		assert.Equal(t, expected, MapTaxonomy(value), value)
	}
}

func TestMapTaxonomyAcceptsAnIDAtAnyDepth(t *testing.T) {
	assertCategories(t, map[string]string{
		"222": "electronics", "267": "electronics", "638": "kitchen", "784 - Media > Books": "books",
	})
}

func TestMapTaxonomyAcceptsAPathAtAnyDepth(t *testing.T) {
	assertCategories(t, map[string]string{
		"Sporting Goods":                         "sports",
		"apparel & accessories>clothing>dresses": "fashion",
		"Toys &amp; Games &gt; Puzzles":          "toys",
	})
}

func TestMapTaxonomyAcceptsALocalisedPath(t *testing.T) {
	assertCategories(t, map[string]string{
		"Möbel > Stühle":                   "home",
		"Vêtements et accessoires":         "fashion",
		"Dom i ogród > Kuchnia i jadalnia": "kitchen",
	})
}

func TestMapTaxonomyPrefersTheSecondLevel(t *testing.T) {
	assertCategories(t, map[string]string{
		"Home & Garden > Kitchen & Dining > Cookware":  "kitchen",
		"Food, Beverages & Tobacco > Tobacco Products": "other",
	})
}

func TestMapTaxonomyFallsBackToOther(t *testing.T) {
	assertCategories(t, map[string]string{"": "other", "999999999": "other", "Media > DVDs & Videos": "other"})
}

func TestEveryMappedCategoryIsListed(t *testing.T) {
	listed := map[string]bool{}
	for _, category := range All {
		listed[category.ID] = true
	}
	for _, table := range []map[string]string{categoryByNodeName, categoryByNodeID} {
		for node, categoryID := range table {
			assert.True(t, listed[categoryID], node)
		}
	}
}
