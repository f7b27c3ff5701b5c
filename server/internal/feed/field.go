package feed

import (
	"fmt"
	"maps"
	"slices"
	"strings"
	"unicode"
)

// field is a value that the importer reads, named as in Google Merchant feeds.
type field int

const (
	fieldID field = iota
	fieldTitle
	fieldLink
	fieldPrice
	fieldGTIN
	fieldBrand
	fieldImageLink
	fieldCategory
	fieldAvailability
	fieldCondition
	fieldSalePrice
	fieldSalePeriod
	fieldShipping
	fieldCurrency
	fieldPageLink
	fieldIsForSale
	fieldIsPreorder
	fieldCount
)

// namesByField lists each field's own name, then Awin's names in order of preference.
var namesByField = [fieldCount][]string{
	fieldID:           {"id", "aw_product_id", "merchant_product_id"},
	fieldTitle:        {"title", "product_name"},
	fieldLink:         {"link", "aw_deep_link", "merchant_deep_link"},
	fieldPrice:        {"price", "search_price", "store_price"},
	fieldGTIN:         {"gtin", "ean", "product_gtin", "upc", "isbn"},
	fieldBrand:        {"brand", "brand_name"},
	fieldImageLink:    {"image_link", "merchant_image_url", "aw_image_url"},
	fieldCategory:     {"google_product_category", "category_name"},
	fieldAvailability: {"availability", "in_stock", "stock_status"},
	fieldCondition:    {"condition"},
	fieldSalePrice:    {"sale_price"},
	fieldSalePeriod:   {"sale_price_effective_date"},
	fieldShipping:     {"shipping", "delivery_cost"},
	fieldCurrency:     {"currency"},
	fieldPageLink:     {"merchant_deep_link"},
	fieldIsForSale:    {"is_for_sale"},
	fieldIsPreorder:   {"pre_order"},
}

func (f field) String() string {
	return namesByField[f][0]
}

// binding connects a column or an XML element to a field.
type binding struct {
	field field
	// rank orders the bindings of one field: the lowest one with a value wins.
	rank int
	// shippingParts holds the names in a header such as "shipping(country:price)".
	shippingParts []string
}

// bindingsByName is keyed by the result of normalizeName.
type bindingsByName map[string][]binding

func buildBindings(columnMapping map[string]string) (bindingsByName, error) {
	names := namesByField
	for _, key := range slices.Sorted(maps.Keys(columnMapping)) {
		index := slices.IndexFunc(namesByField[:], func(names []string) bool { return names[0] == key })
		if index < 0 {
			return nil, fmt.Errorf("feed.column_mapping: %q is not one of %s", key, joinFieldNames())
		}
		names[index] = []string{columnMapping[key]}
	}
	bindings := bindingsByName{}
	for target := range fieldCount {
		for rank, name := range names[target] {
			key := normalizeName(name)
			bindings[key] = append(bindings[key], binding{field: target, rank: rank})
		}
	}
	return bindings, nil
}

func joinFieldNames() string {
	var names []string
	for target := range fieldCount {
		names = append(names, target.String())
	}
	return strings.Join(names, ", ")
}

// normalizeName makes "Image Link", "image_link" and "g:image_link" equal.
func normalizeName(name string) string {
	name = strings.TrimPrefix(strings.ToLower(strings.TrimSpace(name)), "g:")
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return character
		}
		return -1
	}, name)
}
