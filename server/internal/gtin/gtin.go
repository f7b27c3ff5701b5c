// Package gtin parses Global Trade Item Numbers, which identify products.
package gtin

import (
	"errors"
	"fmt"
)

// GTIN is the numeric value of a code, so its forms with and without leading
// zeros are equal. It is also the id of the product.
type GTIN int64

// Limit is the exclusive upper bound of GTINs. Ids of products without a GTIN start here.
const Limit = 100_000_000_000_000

const (
	maxDigitCount = 14
	gtin8Limit    = 100_000_000
)

// Errors returned by Parse.
var (
	ErrFormat     = errors.New("a GTIN has 8, 12, 13 or 14 digits, not all zero")
	ErrCheckDigit = errors.New("the check digit does not match")
)

// Parse reads a GTIN-8, -12, -13, -14 or an ISBN-10. It ignores spaces and dashes.
func Parse(text string) (GTIN, error) {
	digits, err := readDigits(text)
	if err != nil {
		return 0, err
	}
	switch len(digits) {
	case isbn10Length:
		return convertISBN10(digits)
	case 8, 12, 13, 14:
		return convertDigits(digits)
	default:
		return 0, ErrFormat
	}
}

// FromProductID returns the GTIN of a product, or false if the product has none.
func FromProductID(id int64) (GTIN, bool) {
	if id <= 0 || id >= Limit {
		return 0, false
	}
	return GTIN(id), true
}

// IsShopInternal reports whether the 13-digit form starts with 02, 04 or 2.
// Such a code means a different product in every shop.
func (g GTIN) IsShopInternal() bool {
	prefix := g / 100_000_000_000
	return prefix == 2 || prefix == 4 || (prefix >= 20 && prefix <= 29)
}

// String returns the shortest of the 8-, 13- and 14-digit forms.
func (g GTIN) String() string {
	if g < gtin8Limit {
		return fmt.Sprintf("%08d", int64(g))
	}
	return fmt.Sprintf("%013d", int64(g))
}
