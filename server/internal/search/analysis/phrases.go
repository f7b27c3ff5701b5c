package analysis

import (
	"strings"
	"unicode"
	"unicode/utf8"
)

const (
	maxPhraseRunes = 40
	// maxPhraseStart limits phrases of several compounds to the part of a title that names the product.
	maxPhraseStart = 6
)

// Phrase is a span that can be offered as a completion.
type Phrase struct {
	Text       string
	Start, End int
}

// compound is a span without spaces.
type compound struct {
	start, end int
	isStopWord bool
	// isQuantity marks a unit, or the number before it.
	isQuantity bool
}

// ListPhrases returns the completions that t offers, with duplicates: words, compounds, pairs of them,
// and triples that start the title or have a stop word in the middle ("machine à café").
func (t Text) ListPhrases() []Phrase {
	var phrases []Phrase
	addPhrase := func(start, end int) {
		if text := t.Format(start, end); utf8.RuneCountInString(text) <= maxPhraseRunes {
			phrases = append(phrases, Phrase{Text: text, Start: start, End: end})
		}
	}
	compounds := t.listCompounds()
	for index, first := range compounds {
		if !t.canStartPhrase(first) {
			continue
		}
		addPhrase(first.start, first.end)
		for part := first.start + 1; part < first.end; part++ {
			if !t.isCodePart(part) {
				addPhrase(part, part+1)
			}
		}
		if index >= maxPhraseStart || HasDigit(t.Join(first.start, first.end)) {
			continue
		}
		for _, end := range t.listPhraseEnds(compounds, index) {
			addPhrase(first.start, end)
		}
	}
	return phrases
}

func (t Text) listCompounds() []compound {
	compounds := make([]compound, 0, t.Len())
	for start, end := 0, 0; start < t.Len(); start = end {
		end = t.findCompoundEnd(start)
		current := compound{start: start, end: end, isStopWord: end-start == 1 && t.IsStopWord(start)}
		if start > 0 && isNumber(t.Word(start-1)) && unitWords[t.Format(start, start+1)] {
			current.isQuantity = true
			compounds[len(compounds)-1].isQuantity = true
		}
		compounds = append(compounds, current)
	}
	return compounds
}

func (t Text) canStartPhrase(first compound) bool {
	joined := t.Join(first.start, first.end)
	return !first.isStopWord && !first.isQuantity && !isNumber(joined) && utf8.RuneCountInString(joined) > 1
}

// listPhraseEnds returns the word indexes at which a phrase that starts with compounds[index] can end.
func (t Text) listPhraseEnds(compounds []compound, index int) []int {
	var ends []int
	for _, next := range compounds[index+1 : min(index+3, len(compounds))] {
		if separator := t.getSeparator(next.start); next.isQuantity || (separator != " " && separator != " & ") {
			break
		}
		if next.isStopWord {
			continue
		}
		ends = append(ends, next.end)
		if index > 0 || HasDigit(t.Join(next.start, next.end)) {
			break
		}
	}
	return ends
}

// GetKey returns the form in which a query is compared with a phrase. It has
// no space beside a digit, where people vary the separator.
func (t Text) GetKey() string {
	var key strings.Builder
	for index := range t.Len() {
		previous, _ := utf8.DecodeLastRuneInString(key.String())
		next, _ := utf8.DecodeRuneInString(t.Word(index))
		if index > 0 && !unicode.IsDigit(previous) && !unicode.IsDigit(next) {
			key.WriteByte(' ')
		}
		key.WriteString(t.Word(index))
	}
	return key.String()
}

func isNumber(word string) bool {
	return !strings.ContainsFunc(word, unicode.IsLetter)
}
