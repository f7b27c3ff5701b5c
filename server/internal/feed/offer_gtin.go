package feed

import (
	"cmp"
	"regexp"
	"strings"

	"pricehop/internal/gtin"
)

var scientificNotationPattern = regexp.MustCompile(`^\d+(?:[.,]\d+)?[eE]\+?\d+$`)

// selectGTIN returns the first valid GTIN of values, each of which can be a
// list. Without one, it returns zero and the defect of the first value.
func selectGTIN(values []string) (gtin.GTIN, Reason) {
	var firstWarning Reason
	for _, value := range values {
		if strings.ContainsAny(value, "eE") && scientificNotationPattern.MatchString(value) {
			firstWarning = cmp.Or(firstWarning, ReasonSpreadsheetGTIN)
			continue
		}
		for text := range strings.FieldsFuncSeq(value, isListSeparator) {
			code, warning := parseGTIN(text)
			if warning == "" {
				return code, ""
			}
			firstWarning = cmp.Or(firstWarning, warning)
		}
	}
	return 0, firstWarning
}

func parseGTIN(text string) (gtin.GTIN, Reason) {
	// Spreadsheets mark text as '0123 or ="0123", and export a number as 123.0.
	code, err := gtin.Parse(strings.TrimSuffix(strings.Trim(text, `'="`), ".0"))
	if err != nil {
		return 0, ReasonInvalidGTIN
	}
	if code.IsShopInternal() {
		return 0, ReasonShopInternalGTIN
	}
	return code, ""
}

func isListSeparator(character rune) bool {
	return character == ',' || character == ';' || character == '|'
}
