package money

import (
	"regexp"
	"strings"
)

// groupedIntegerPattern matches thousands separated by points, commas, spaces or apostrophes.
var groupedIntegerPattern = regexp.MustCompile(`^[1-9]\d{0,2}(?:(?:\.\d{3})+|(?:,\d{3})+|(?:[\pZ'’]\d{3})+)$`)

// parseNumber converts digits with separators to minor units.
func parseNumber(number, decimalSeparator string) (int64, error) {
	if decimalSeparator == "" {
		inferred, err := inferDecimalSeparator(number)
		if err != nil {
			return 0, err
		}
		decimalSeparator = inferred
	}
	integer, fraction, _ := strings.Cut(number, decimalSeparator)
	if isDigits(integer) {
		return convertToMinorUnits(integer, fraction)
	}
	if !groupedIntegerPattern.MatchString(integer) {
		return 0, ErrInvalid
	}
	groups := strings.FieldsFunc(integer, func(character rune) bool { return !isDigit(character) })
	return convertToMinorUnits(strings.Join(groups, ""), fraction)
}

func inferDecimalSeparator(number string) (string, error) {
	index := strings.LastIndexAny(number, ".,")
	if index < 0 {
		return ".", nil
	}
	last, other := ".", ","
	if number[index] == ',' {
		last, other = other, last
	}
	if strings.Count(number, last) > 1 {
		return other, nil
	}
	if len(number)-index-1 == 3 && groupedIntegerPattern.MatchString(number) {
		return "", ErrAmbiguous
	}
	return last, nil
}
