package search

import (
	"context"
	"fmt"
	"maps"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"pricehop/internal/search/analysis"
)

// countEdits returns the counts of the terms that are one edit from word.
func countEdits(ctx context.Context, pool *pgxpool.Pool, word string) (termCounts, error) {
	// Model numbers are too many for search_words, so their edits are looked up one by one.
	if analysis.HasDigit(word) {
		return countTerms(ctx, pool, analysis.ListEdits(word))
	}
	rows, _ := pool.Query(ctx, `
		SELECT word, (SELECT sum(document_count) FROM search_postings WHERE term = word)
		FROM search_words
		WHERE deletions && (SELECT $1::text[])`, analysis.ListDeletions(word))
	counts, err := collectTermCounts(rows)
	maps.DeleteFunc(counts, func(term string, _ int) bool { return !analysis.IsOneEditApart(word, term) })
	return counts, err
}

// updateWords follows search_postings, in which the given terms gained or lost a row.
func updateWords(ctx context.Context, tx pgx.Tx, addedTerms, removedTerms []string) error {
	var words, deletionLists []string
	for _, term := range addedTerms {
		if !analysis.HasDigit(term) && !strings.HasPrefix(term, headPrefix) {
			words = append(words, term)
			deletionLists = append(deletionLists, strings.Join(analysis.ListDeletions(term), " "))
		}
	}
	_, err := tx.Exec(ctx, `
		WITH removed AS (
			DELETE FROM search_words
			WHERE word = ANY ($3) AND NOT EXISTS (SELECT FROM search_postings WHERE term = word)
		)
		INSERT INTO search_words (word, deletions)
		SELECT word, string_to_array(deletions, ' ') FROM unnest($1::text[], $2::text[]) AS added (word, deletions)
		ON CONFLICT DO NOTHING`, words, deletionLists, removedTerms)
	if err != nil {
		return fmt.Errorf("update words: %w", err)
	}
	return nil
}
