package search

import "pricehop/internal/search/analysis"

// match is the span of a title or brand that contains a query word.
type match struct {
	text       analysis.Text
	start, end int
	inTitle    bool
	// factor is 0 when the word is absent.
	factor float64
}

// follows reports whether m comes directly after previous, or is joined with it.
func (m match) follows(previous match) bool {
	return previous.factor > 0 && previous.inTitle == m.inTitle && (previous.end == m.start || previous.start == m.start)
}

// findMatches sets the element of matches for each clause that text contains.
func findMatches(clauses []*clause, text analysis.Text, isTitle bool, matches []match) {
	for index, clause := range clauses {
		if start, end, factor := clause.findIn(text); factor > 0 {
			matches[index] = match{text: text, start: start, end: end, inTitle: isTitle, factor: factor}
		}
	}
}

func (c *clause) findIn(text analysis.Text) (start, end int, factor float64) {
	for _, reading := range c.readings {
		if start, end, found := text.FindTerm(reading.joined); found {
			return start, end, reading.factor
		}
	}
	if !c.isPrefix {
		return 0, 0, 0
	}
	if start, end, found := text.FindCompletion(c.word); found {
		return start, end, correctionFactor
	}
	return 0, 0, 0
}

func countMatches(matches []match) int {
	count := 0
	for _, match := range matches {
		if match.factor > 0 {
			count++
		}
	}
	return count
}
