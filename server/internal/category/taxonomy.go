package category

import (
	"cmp"
	_ "embed"
	"html"
	"strings"
	"sync"
)

// categoryByNodeName maps nodes of the taxonomy's first two levels. A
// second-level node overrides its parent. taxonomy_ids.txt follows the same rules.
var categoryByNodeName = map[string]string{
	"electronics":                    "electronics",
	"cameras & optics":               "electronics",
	"software":                       "electronics",
	"home & garden":                  "home",
	"furniture":                      "home",
	"kitchen & dining":               "kitchen",
	"toys & games":                   "toys",
	"baby toys & activity equipment": "toys",
	"sporting goods":                 "sports",
	"apparel & accessories":          "fashion",
	"luggage & bags":                 "fashion",
	"health & beauty":                "beauty",
	"hardware":                       "diy",
	"lawn & garden":                  "diy",
	"books":                          "books",
	"magazines & newspapers":         "books",
	"sheet music":                    "books",
	"food, beverages & tobacco":      "food",
	"tobacco products":               OtherID,
}

//go:embed taxonomy_ids.txt
var taxonomyIDs string

var loadCategoryByNodeID = sync.OnceValue(func() map[string]string {
	categoryByNodeID := map[string]string{}
	for line := range strings.Lines(taxonomyIDs) {
		if strings.HasPrefix(line, "#") {
			continue
		}
		categoryID, nodeIDs, _ := strings.Cut(line, " ")
		for nodeID := range strings.FieldsSeq(nodeIDs) {
			categoryByNodeID[nodeID] = categoryID
		}
	}
	return categoryByNodeID
})

// MapTaxonomy returns the category id for a google_product_category value: a
// numeric id, an English path, or both as in "784 - Media > Books".
func MapTaxonomy(value string) string {
	nodeID, _, _ := strings.Cut(value, " ")
	if categoryID, found := loadCategoryByNodeID()[nodeID]; found {
		return categoryID
	}
	path := strings.ToLower(html.UnescapeString(value))
	first, rest, _ := strings.Cut(path, ">")
	second, _, _ := strings.Cut(rest, ">")
	return cmp.Or(
		categoryByNodeName[strings.TrimSpace(second)],
		categoryByNodeName[strings.TrimSpace(first)],
		OtherID,
	)
}
