package feed

import (
	"slices"
	"strings"
)

// The keys are results of normalizeName. Awin uses booleans.
var inStockByAvailability = map[string]bool{
	"":                    true,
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
	availability := source.values[fieldAvailability]
	inStock, isKnown := inStockByAvailability[normalizeName(availability)]
	// normalizeName drops the sign of a stock level such as "-1".
	if !isKnown || strings.HasPrefix(availability, "-") {
		return false, ReasonUnknownAvailability
	}
	isWithdrawn := source.values[fieldIsForSale] == "0" || source.values[fieldIsPreorder] == "1"
	return inStock && !isWithdrawn, ""
}

func checkCondition(source *record) Reason {
	if !slices.Contains(newConditions, normalizeName(source.values[fieldCondition])) {
		return ReasonNotNew
	}
	return ""
}
