package search

import (
	"context"
	"fmt"
	"strings"
	"unicode/utf8"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"pricehop/internal/search/analysis"
)

const (
	minSuggestRunes = 2
	maxSuggestions  = 8
)

// Suggest returns up to 8 distinct completions of query, each of which matches a product.
func Suggest(ctx context.Context, pool *pgxpool.Pool, query string) ([]string, error) {
	text := analysis.Parse(query)
	if utf8.RuneCountInString(text.GetKey()) < minSuggestRunes {
		return []string{}, nil
	}
	phrases, err := findPhrases(ctx, pool, text.GetKey())
	if err != nil || len(phrases) > 0 {
		return phrases, err
	}

	clauses, wasCorrected, err := listPartialClauses(ctx, pool, text)
	if err != nil {
		return nil, err
	}
	if wasCorrected {
		phrases, err := findPhrases(ctx, pool, getCorrectedKey(clauses))
		if err != nil || len(phrases) > 0 {
			return phrases, err
		}
	}
	return composeSuggestions(ctx, pool, clauses)
}

// findPhrases returns the heaviest phrases whose key starts with prefix.
// The subqueries hide prefix from the planner, which would underestimate its rows and sort them all.
func findPhrases(ctx context.Context, pool *pgxpool.Pool, prefix string) ([]string, error) {
	rows, _ := pool.Query(ctx, `
		SELECT phrase
		FROM (
			SELECT key, phrase, weight FROM search_phrases
			WHERE tier = ANY ('{9,8,7,6,5,4,3,2,1}')
				AND key >= (SELECT $1::text) AND key < (SELECT $1 || chr(1114111))
			ORDER BY tier DESC, key
			LIMIT 40
		) heaviest
		ORDER BY weight DESC, length(key), key, octet_length(phrase) DESC, phrase
		LIMIT 16`, prefix)
	phrases, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		return nil, fmt.Errorf("find phrases: %w", err)
	}
	return selectDistinct(phrases), nil
}

// selectDistinct returns the first suggestions that differ in more than accents and separators.
func selectDistinct(suggestions []string) []string {
	distinct := []string{}
	seen := map[string]bool{"": true}
	for _, suggestion := range suggestions {
		key := strings.ReplaceAll(analysis.Parse(suggestion).GetKey(), " ", "")
		if !seen[key] && len(distinct) < maxSuggestions {
			seen[key] = true
			distinct = append(distinct, suggestion)
		}
	}
	return distinct
}
