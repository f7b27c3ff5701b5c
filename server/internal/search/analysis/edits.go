package analysis

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

const (
	minEditRunes = 3
	maxEditRunes = 30
)

func isEditable(word string) bool {
	count := utf8.RuneCountInString(word)
	return count >= minEditRunes && count <= maxEditRunes
}

// ListDeletions returns word, and word without each of its characters.
// The lists of two words that are one edit apart have a common element.
func ListDeletions(word string) []string {
	if !isEditable(word) {
		return nil
	}
	deletions := []string{word}
	for offset, character := range word {
		deletions = append(deletions, word[:offset]+word[offset+utf8.RuneLen(character):])
	}
	return deletions
}

// IsOneEditApart reports whether one deletion, insertion, substitution or transposition turns first into second.
func IsOneEditApart(first, second string) bool {
	a, b := []rune(first), []rune(second)
	for len(a) > 0 && len(b) > 0 && a[0] == b[0] {
		a, b = a[1:], b[1:]
	}
	for len(a) > 0 && len(b) > 0 && a[len(a)-1] == b[len(b)-1] {
		a, b = a[:len(a)-1], b[:len(b)-1]
	}
	isTransposition := len(a) == 2 && len(b) == 2 && a[0] == b[1] && a[1] == b[0]
	return max(len(a), len(b)) == 1 || isTransposition
}

// ListEdits returns the strings that are one edit from word, sorted.
func ListEdits(word string) []string {
	if !isEditable(word) {
		return nil
	}
	alphabet := strings.Split(selectAlphabet(word), "")
	var edits []string
	for _, letter := range alphabet {
		edits = append(edits, word+letter)
	}
	for offset, character := range word {
		head, tail := word[:offset], word[offset+utf8.RuneLen(character):]
		edits = append(edits, head+tail)
		if next, size := utf8.DecodeRuneInString(tail); size > 0 {
			edits = append(edits, head+string(next)+string(character)+tail[size:])
		}
		for _, letter := range alphabet {
			edits = append(edits, head+letter+tail, head+letter+word[offset:])
		}
	}
	slices.Sort(edits)
	return slices.DeleteFunc(slices.Compact(edits), func(edit string) bool { return edit == word })
}

func selectAlphabet(word string) string {
	first, _ := utf8.DecodeRuneInString(word)
	switch {
	case unicode.Is(unicode.Greek, first):
		return "αβγδεζηθικλμνξοπρστυφχψω"
	case unicode.Is(unicode.Cyrillic, first):
		return "абвгдежзиклмнопрстуфхцчшщъыьэюяєіјљњћџђ"
	case HasDigit(word):
		return "abcdefghijklmnopqrstuvwxyz0123456789"
	default:
		return "abcdefghijklmnopqrstuvwxyz"
	}
}
