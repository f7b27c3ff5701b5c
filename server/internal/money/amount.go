// Package money parses amounts into minor units (hundredths), without floating point.
package money

import (
	"errors"
	"fmt"
	"regexp"
	"strings"
)

// maxIntegerDigits keeps every amount exact in a JavaScript number.
const maxIntegerDigits = 9

// Errors returned by the parsers.
var (
	ErrInvalid          = errors.New("not an amount")
	ErrNegative         = errors.New("negative amount")
	ErrAmbiguous        = errors.New("ambiguous decimal separator")
	ErrCurrencyMismatch = errors.New("currency mismatch")
)

var decimalPattern = regexp.MustCompile(`^\d+(\.\d{1,2})?$`)

// ParseDecimal converts a configured amount such as "4.90" or "0" to minor units.
func ParseDecimal(text string) (int64, error) {
	if !decimalPattern.MatchString(text) {
		return 0, fmt.Errorf("%q is %w such as 4.90", text, ErrInvalid)
	}
	integer, fraction, _ := strings.Cut(text, ".")
	return convertToMinorUnits(integer, fraction)
}

// convertToMinorUnits rounds half up when fraction has more than two digits.
func convertToMinorUnits(integer, fraction string) (int64, error) {
	if len(strings.TrimLeft(integer, "0")) > maxIntegerDigits || !isDigits(integer) || !isDigits(fraction) {
		return 0, ErrInvalid
	}
	var thousandths int64
	for _, digit := range integer + (fraction + "000")[:3] {
		thousandths = thousandths*10 + int64(digit-'0')
	}
	return (thousandths + 5) / 10, nil
}

func isDigit(character rune) bool {
	return character >= '0' && character <= '9'
}

func isDigits(text string) bool {
	return strings.TrimLeftFunc(text, isDigit) == ""
}
