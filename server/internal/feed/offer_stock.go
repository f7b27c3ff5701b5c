package feed

import (
	"slices"
	"strings"
)

// flagsByText holds Google's availabilities and Awin's booleans, as normalizeName returns them.
var flagsByText = map[string]bool{
	"instock":             true,
	"available":           true,
	"limitedavailability": true,
	"1":                   true,
	"true":                true,
	"yes":                 true,
	"y":                   true,
	"outofstock":          false,
	"unavailable":         false,
	"notavailable":        false,
	"soldout":             false,
	"discontinued":        false,
	"preorder":            false,
	"backorder":           false,
	"0":                   false,
	"false":               false,
	"no":                  false,
	"n":                   false,
}

var newConditions = []string{"", "new", "brandnew", "neu", "neuf", "nuovo", "nuevo", "nieuw", "nowy", "ny"}

func convertAvailability(source *record) (bool, Reason) {
	inStock, isStockKnown := parseFlag(source.values[fieldAvailability], true)
	isForSale, isSaleKnown := parseFlag(source.values[fieldIsForSale], true)
	isPreorder, isPreorderKnown := parseFlag(source.values[fieldIsPreorder], false)
	if !isStockKnown || !isSaleKnown || !isPreorderKnown {
		return false, ReasonUnknownAvailability
	}
	return inStock && isForSale && !isPreorder, ""
}

func parseFlag(text string, defaultValue bool) (value, isKnown bool) {
	if text == "" {
		return defaultValue, true
	}
	// Spreadsheets export 1 as 1.0, and normalizeName drops the sign of a stock level such as -1.
	value, isKnown = flagsByText[normalizeName(strings.TrimSuffix(text, ".0"))]
	return value, isKnown && !strings.HasPrefix(text, "-")
}

func checkCondition(source *record) Reason {
	if !slices.Contains(newConditions, normalizeName(source.values[fieldCondition])) {
		return ReasonNotNew
	}
	return ""
}
