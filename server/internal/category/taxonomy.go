package category

import (
	"cmp"
	_ "embed"
	"html"
	"strings"
)

var (
	//go:embed taxonomy_ids.txt
	taxonomyIDs string
	//go:embed taxonomy_names.txt
	taxonomyNames string

	categoryByNodeID   = parseTable(taxonomyIDs, strings.Fields)
	categoryByNodeName = parseTable(taxonomyNames, func(name string) []string { return []string{name} })
)

// parseTable reads lines that hold a category id, and then the text that splitKeys divides into keys.
func parseTable(table string, splitKeys func(string) []string) map[string]string {
	categoryByKey := map[string]string{}
	for line := range strings.Lines(table) {
		if strings.HasPrefix(line, "#") {
			continue
		}
		categoryID, keys, _ := strings.Cut(strings.TrimSpace(line), " ")
		for _, key := range splitKeys(keys) {
			categoryByKey[key] = categoryID
		}
	}
	return categoryByKey
}

// MapTaxonomy returns the category id for a google_product_category value: a
// numeric id, a path, or both as in "784 - Media > Books".
func MapTaxonomy(value string) string {
	nodeID, _, _ := strings.Cut(value, " ")
	if categoryID, found := categoryByNodeID[nodeID]; found {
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
