package analysis

import (
	"regexp"
	"unicode/utf8"
)

const (
	// maxCodeLetters is the longest word without a digit that counts as part of a model number.
	maxCodeLetters = 3
	// maxCodeWords is the longest span of model number parts that is joined into a term.
	maxCodeWords = 3
)

// ListTerms returns the index terms of t, with duplicates: each word, each
// compound ("T-Shirt") and each model number ("WH 1000XM5") without its separators.
func (t Text) ListTerms() []string {
	terms := make([]string, 0, 2*t.Len())
	for start := range t.Len() {
		terms = append(terms, t.Word(start))
		terms = append(terms, t.listCodes(start)...)
	}
	for start, end := 0, 0; start < t.Len(); start = end {
		end = t.findCompoundEnd(start)
		if end-start > 1 && len(t.Join(start, end)) <= maxWordBytes {
			terms = append(terms, t.Join(start, end))
		}
	}
	return terms
}

// listCodes returns the joined spans from start that can be a model number.
func (t Text) listCodes(start int) []string {
	var codes []string
	for end := start + 1; end <= min(start+maxCodeWords, t.Len()) && t.isCodePart(end-1); end++ {
		if code := t.Join(start, end); end-start > 1 && HasDigit(code) {
			codes = append(codes, code)
		}
	}
	return codes
}

func (t Text) isCodePart(index int) bool {
	word := t.Word(index)
	return HasDigit(word) || utf8.RuneCountInString(word) <= maxCodeLetters
}

var modelNumberPattern = regexp.MustCompile(`^\pL+\d|\d\pL{2,}\d|\d[^x\d]\d`)

// IsModelNumber reports whether word looks like "zx110" or "1000xm5", and not like "a4", "128gb" or "40x60".
func IsModelNumber(word string) bool {
	return len(word) > maxCodeLetters && modelNumberPattern.MatchString(word)
}
