package analysis

import (
	"regexp"
	"strings"
)

// numberEndings pairs singular and plural endings. The language of a query is
// unknown, so the less certain pairs need a longer stem.
var numberEndings = []struct {
	singular, plural string
	minStemBytes     int
}{
	{"", "s", 2}, {"y", "ies", 3}, {"f", "ves", 3}, {"fe", "ves", 3}, {"", "es", 3}, // English, French, Spanish
	{"", "x", 4},                              // French
	{"", "e", 5}, {"", "en", 5}, {"", "n", 5}, // German, Dutch
	{"a", "e", 4}, {"o", "i", 4}, {"e", "i", 5}, // Italian
	{"a", "i", 4}, {"a", "y", 4}, {"", "y", 6}, // Polish
}

// ListInflections returns the possible singular and plural forms of word, other than word.
func ListInflections(word string) []string {
	if HasDigit(word) {
		return nil
	}
	var forms []string
	for _, ending := range numberEndings {
		if stem, ok := strings.CutSuffix(word, ending.singular); ok && len(stem) >= ending.minStemBytes {
			forms = append(forms, stem+ending.plural)
		}
		if stem, ok := strings.CutSuffix(word, ending.plural); ok && len(stem) >= ending.minStemBytes {
			forms = append(forms, stem+ending.singular)
		}
	}
	return forms
}

const minSplitRunes = 2

// ListSplits returns each way to read word as two words.
func ListSplits(word string) [][]string {
	runes := []rune(word)
	var splits [][]string
	for index := minSplitRunes; index <= len(runes)-minSplitRunes; index++ {
		splits = append(splits, []string{string(runes[:index]), string(runes[index:])})
	}
	return splits
}

// namePattern matches the runs of letters that are too long for ListTerms to join to a model number.
var namePattern = regexp.MustCompile(`\pL{4,}`)

// SeparateNames splits a word such as "iphone15pro" into the terms "iphone" and "15pro".
func SeparateNames(word string) []string {
	if !HasDigit(word) {
		return []string{word}
	}
	return strings.Fields(namePattern.ReplaceAllString(word, " $0 "))
}
