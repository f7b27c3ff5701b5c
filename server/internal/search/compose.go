package search

import (
	"context"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/jackc/pgx/v5/pgxpool"

	"pricehop/internal/search/analysis"
)

const (
	// minLookedUpPrefixRunes spares a shorter last word the postings of its many
	// completions. It is completed from the titles that the other words match.
	minLookedUpPrefixRunes = 3
	// suggestCandidateCount is the number of documents from which composeSuggestions takes words.
	suggestCandidateCount = 25
)

// listPartialClauses returns the clauses of a query whose last word may be
// incomplete, and whether a word was not found as typed.
func listPartialClauses(ctx context.Context, pool *pgxpool.Pool, query analysis.Text) ([]*clause, bool, error) {
	clauses, err := listClauses(ctx, pool, query)
	if err != nil {
		return nil, false, err
	}
	last, lookedUp := clauses[len(clauses)-1], clauses
	last.isPrefix = true
	switch {
	case len(clauses) == 1:
		// The word is known to start no phrase.
	case utf8.RuneCountInString(last.word) < minLookedUpPrefixRunes:
		lookedUp = clauses[:len(clauses)-1]
	default:
		if err := addFrequentCompletions(ctx, pool, last); err != nil {
			return nil, false, err
		}
	}
	if !slices.ContainsFunc(lookedUp, func(clause *clause) bool { return len(clause.readings) == 0 }) {
		return clauses, false, nil
	}
	if err := correctUnknownWords(ctx, pool, lookedUp); err != nil {
		return nil, false, err
	}
	if len(last.readings) == 0 {
		last.readings, err = listEditedCompletions(ctx, pool, last.word)
	}
	return clauses, true, err
}

func addFrequentCompletions(ctx context.Context, pool *pgxpool.Pool, last *clause) error {
	phrases, err := findPhrases(ctx, pool, last.word)
	if err != nil {
		return err
	}
	for _, phrase := range phrases {
		text := analysis.Parse(phrase)
		start, end, found := text.FindCompletion(last.word)
		if found && !slices.Contains(listTerms(last.readings), text.Join(start, end)) {
			last.readings = append(last.readings, newReading(correctionFactor, text.Join(start, end)))
		}
	}
	return nil
}

// getCorrectedKey returns the phrase key of the first reading of each clause.
func getCorrectedKey(clauses []*clause) string {
	words := make([]string, len(clauses))
	for index, clause := range clauses {
		words[index] = clause.word
		if len(clause.readings) > 0 {
			words[index] = strings.Join(clause.readings[0].terms, " ")
		}
	}
	return analysis.Parse(strings.Join(words, " ")).GetKey()
}

// composeSuggestions spells the query as the best matching products do, for a query that starts no phrase.
func composeSuggestions(ctx context.Context, pool *pgxpool.Pool, clauses []*clause) ([]string, error) {
	criteria, err := loadCriteria(ctx, pool, clauses)
	if err != nil {
		return nil, err
	}
	results, err := rankCandidates(ctx, pool, clauses, selectCandidates(criteria, suggestCandidateCount))
	if err != nil {
		return nil, err
	}
	var suggestions []string
	for _, result := range results {
		if countMatches(result.matches) >= countMatches(results[0].matches) {
			suggestions = append(suggestions, formatMatches(result.matches))
		}
	}
	return selectDistinct(suggestions), nil
}

func formatMatches(matches []match) string {
	var words []string
	for _, match := range matches {
		if match.factor > 0 {
			words = append(words, match.text.Format(match.start, match.end))
		}
	}
	// Clauses that were read as one joined term have the same match.
	return strings.Join(slices.Compact(words), " ")
}
