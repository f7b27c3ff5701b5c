// Package analysis turns titles and queries into the words, terms and phrases of the search index.
//
// The index is updated by comparing the analysis of a product's old and new text,
// so a change to Parse, ListTerms or ListPhrases needs a migration that rebuilds it.
package analysis

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// maxWordBytes keeps terms and phrases below PostgreSQL's limit for an index entry.
const maxWordBytes = 64

// Text is a string split into words: runs of letters and digits, without case and accents.
// A span is a range [start, end) of word indexes.
type Text struct {
	source string
	// folded is the concatenation of all words.
	folded string
	words  []wordOffsets
}

type wordOffsets struct {
	sourceStart, sourceEnd int32
	foldedStart, foldedEnd int32
}

// Parse splits source into words.
func Parse(source string) Text {
	var folded strings.Builder
	folded.Grow(len(source))
	words := make([]wordOffsets, 0, len(source)/5+1)
	inWord := false
	for offset, character := range source {
		letters := getFoldedRune(character)
		if letters == "" && !isIgnorable(character) {
			inWord = false
		}
		if letters != "" && !inWord {
			words = append(words, wordOffsets{sourceStart: int32(offset), foldedStart: int32(folded.Len())})
			inWord = true
		}
		if !inWord {
			continue
		}
		word := &words[len(words)-1]
		if folded.Len()-int(word.foldedStart) < maxWordBytes {
			folded.WriteString(letters)
		}
		word.sourceEnd, word.foldedEnd = int32(offset+utf8.RuneLen(character)), int32(folded.Len())
	}
	return Text{source: source, folded: folded.String(), words: words}
}

// isIgnorable reports whether character is a combining accent or a soft hyphen, which do not end a word.
func isIgnorable(character rune) bool {
	return character >= utf8.RuneSelf && (character == '\u00ad' || unicode.Is(unicode.Mn, character))
}

// Len returns the number of words.
func (t Text) Len() int {
	return len(t.words)
}

// Word returns the word at index.
func (t Text) Word(index int) string {
	return t.Join(index, index+1)
}

// Join returns the words of a span without separators.
func (t Text) Join(start, end int) string {
	return t.folded[t.words[start].foldedStart:t.words[end-1].foldedEnd]
}

// Format returns a span as a shopper reads it: in lower case, with its accents and separators.
func (t Text) Format(start, end int) string {
	return norm.NFC.String(strings.ToLower(t.source[t.words[start].sourceStart:t.words[end-1].sourceEnd]))
}

// getSeparator returns the source between the word at index and the word before it.
func (t Text) getSeparator(index int) string {
	return t.source[t.words[index-1].sourceEnd:t.words[index].sourceStart]
}

// findCompoundEnd returns the end of the span from start whose words are
// separated by single punctuation marks, as in "WH-1000XM5" or "men's".
func (t Text) findCompoundEnd(start int) int {
	end := start + 1
	for end < t.Len() && isCompoundSeparator(t.getSeparator(end)) {
		end++
	}
	return end
}

func isCompoundSeparator(separator string) bool {
	switch separator {
	case "-", "‐", "‑", "'", "’", ".", ",", "/", "_", "+", "&":
		return true
	}
	return false
}

// HasDigit reports whether word contains a digit.
func HasDigit(word string) bool {
	return strings.ContainsFunc(word, unicode.IsDigit)
}
