package analysis

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// letterReplacer covers the letters that have no Unicode decomposition.
var letterReplacer = strings.NewReplacer(
	"ß", "ss", "æ", "ae", "œ", "oe", "ø", "o", "ł", "l", "đ", "d", "ð", "d", "þ", "th", "ħ", "h", "ı", "i", "ς", "σ",
)

// foldedRunes caches foldRune for the Latin, Greek and Cyrillic blocks.
var foldedRunes = func() (table [0x530]string) {
	for character := range table {
		table[character] = foldRune(rune(character))
	}
	return table
}()

func getFoldedRune(character rune) string {
	if int(character) < len(foldedRunes) {
		return foldedRunes[character]
	}
	return foldRune(character)
}

// foldRune returns character in lower case and without accents, or "" when it is no letter or digit.
func foldRune(character rune) string {
	if !unicode.IsLetter(character) && !unicode.IsNumber(character) {
		return ""
	}
	decomposed := strings.ToLower(norm.NFKD.String(string(character)))
	return letterReplacer.Replace(strings.Map(dropNonAlphanumeric, decomposed))
}

func dropNonAlphanumeric(character rune) rune {
	if unicode.IsLetter(character) || unicode.IsDigit(character) {
		return character
	}
	return -1
}
