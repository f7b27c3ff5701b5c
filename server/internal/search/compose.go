package search

import (
	"context"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgxpool"

	"pricehop/internal/search/analysis"
)

// listPartialClauses returns the clauses of a query whose last word may be
// incomplete, and whether a word was not found as typed.
func listPartialClauses(ctx context.Context, pool *pgxpool.Pool, query analysis.Text) ([]*clause, bool, error) {
	clauses, err := listClauses(ctx, pool, query)
	if err != nil {
		return nil, false, err
	}
	last := clauses[len(clauses)-1]
	last.isPrefix = true
	// A query of one word has already found no phrase.
	if len(clauses) > 1 {
		if err := addFrequentCompletions(ctx, pool, last); err != nil {
			return nil, false, err
		}
	}
	if !slices.ContainsFunc(clauses, func(clause *clause) bool { return len(clause.readings) == 0 }) {
		return clauses, false, nil
	}
	if err := correctUnknownWords(ctx, pool, clauses); err != nil {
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

func countMatches(matches []match) int {
	count := 0
	for _, match := range matches {
		if match.factor > 0 {
			count++
		}
	}
	return count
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
