package feed

import (
	"strings"
	"unicode"
)

// record holds the unvalidated values of one row or XML item.
type record struct {
	line     int
	values   [fieldCount]string
	ranks    [fieldCount]int
	gtins    []string
	shipping []shippingEntry
	// defect is set when the row is unusable whatever its values are.
	defect Reason
}

func (r *record) addValue(source binding, text string) {
	// The copy keeps an offer from retaining the buffer that text is a part of.
	value := strings.Clone(cleanText(text))
	switch {
	case value == "":
	case len(value) > maxFieldBytes:
		r.defect = ReasonFieldTooLong
	case source.field == fieldGTIN:
		r.gtins = append(r.gtins, value)
	case source.field == fieldShipping:
		r.shipping = append(r.shipping, splitShipping(value, source.shippingParts)...)
	case r.values[source.field] == "" || source.rank < r.ranks[source.field]:
		r.values[source.field], r.ranks[source.field] = value, source.rank
	}
}

// cleanText removes control and zero-width characters, and collapses white space.
func cleanText(text string) string {
	if !isPrintableASCII(text) {
		text = strings.Map(cleanCharacter, text)
	}
	text = strings.TrimSpace(text)
	if strings.Contains(text, "  ") {
		return strings.Join(strings.Fields(text), " ")
	}
	return text
}

// isPrintableASCII spares most values the slower decoding of runes.
func isPrintableASCII(text string) bool {
	for index := range len(text) {
		if text[index] < ' ' || text[index] > '~' {
			return false
		}
	}
	return true
}

func cleanCharacter(character rune) rune {
	switch {
	case character >= ' ' && character <= '~':
		return character
	case unicode.IsSpace(character):
		return ' '
	case unicode.IsControl(character), strings.ContainsRune("\u00ad\u200b\u200e\u200f\u2060\ufeff", character):
		return -1
	default:
		return character
	}
}
