package search

import (
	"context"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgxpool"

	"pricehop/internal/search/analysis"
)

const (
	maxQueryWords  = 12
	maxJoinedWords = 4
	// The factors scale a word's weight when a title has it in another form.
	inflectionFactor = 0.9
	correctionFactor = 0.8
)

// reading is one way in which a title can contain a query word.
type reading struct {
	// terms has several elements when the word is read as several words.
	terms []string
	// joined is the concatenation of terms.
	joined string
	factor float64
}

func newReading(factor float64, terms ...string) reading {
	return reading{terms: terms, joined: strings.Join(terms, ""), factor: factor}
}

// clause is one query word with its indexed readings, the most literal first.
type clause struct {
	word        string
	isStopWord  bool
	isQualifier bool
	// isPrefix lets any title word that starts with word match too.
	isPrefix bool
	readings []reading
	// documentCount is the sum over the readings as typed, before any correction.
	documentCount int
	headShare     float64
	// loadCriteria sets weight.
	weight float64
}

// listClauses returns a clause for each word of query. A word that is not indexed has no readings.
func listClauses(ctx context.Context, pool *pgxpool.Pool, query analysis.Text) ([]*clause, error) {
	var clauses []*clause
	var terms []string
	for index := range min(query.Len(), maxQueryWords) {
		readings := listReadings(query, index)
		terms = append(terms, listTermsAndHeads(readings)...)
		clauses = append(clauses, &clause{
			word:        query.Word(index),
			isStopWord:  query.IsStopWord(index),
			isQualifier: query.IsQualifier(index),
			readings:    readings,
		})
	}
	counts, err := countTerms(ctx, pool, terms)
	if err != nil {
		return nil, err
	}
	for _, clause := range clauses {
		clause.readings = keepIndexed(clause.readings, counts)
		clause.headShare = computeHeadShare(clause.readings, counts)
		for _, reading := range clause.readings {
			clause.documentCount += counts.countRarest(reading.terms)
		}
	}
	return clauses, nil
}

// listReadings returns the word at index, its joins with its neighbours, and its inflections.
func listReadings(query analysis.Text, index int) []reading {
	word := query.Word(index)
	readings := []reading{newReading(1, word)}
	if parts := analysis.SeparateNames(word); len(parts) > 1 {
		readings = append(readings, newReading(1, parts...))
	}
	for start := max(0, index-maxJoinedWords+1); start <= index; start++ {
		for end := max(index+1, start+2); end <= min(start+maxJoinedWords, query.Len()); end++ {
			readings = append(readings, newReading(1, query.Join(start, end)))
		}
	}
	if query.IsStopWord(index) {
		return readings
	}
	for _, form := range analysis.ListInflections(word) {
		readings = append(readings, newReading(inflectionFactor, form))
	}
	return readings
}

func listTerms(readings []reading) []string {
	var terms []string
	for _, reading := range readings {
		terms = append(terms, reading.terms...)
	}
	return terms
}

func listTermsAndHeads(readings []reading) []string {
	terms := listTerms(readings)
	for _, reading := range readings {
		terms = append(terms, headPrefix+reading.joined)
	}
	return terms
}

func keepIndexed(readings []reading, counts termCounts) []reading {
	return slices.DeleteFunc(readings, func(reading reading) bool { return counts.countRarest(reading.terms) == 0 })
}
