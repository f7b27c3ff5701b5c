package search

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

// termCounts maps an indexed term to the number of documents that contain it.
type termCounts map[string]int

// countTerms returns the counts of those terms that are indexed.
func countTerms(ctx context.Context, pool *pgxpool.Pool, terms []string) (termCounts, error) {
	rows, _ := pool.Query(ctx, `SELECT term, document_count FROM search_postings WHERE term = ANY ($1)`, terms)
	return collectTermCounts(rows)
}

// countCompletions returns the counts of terms that start with one of prefixes.
// It reads at most rowLimit rows for each prefix.
func countCompletions(ctx context.Context, pool *pgxpool.Pool, prefixes []string, rowLimit int) (termCounts, error) {
	rows, _ := pool.Query(ctx, `
		SELECT completion.term, completion.document_count
		FROM unnest((SELECT $1::text[])) AS prefix
		CROSS JOIN LATERAL (
			SELECT term, document_count FROM search_postings
			WHERE term >= prefix AND term < prefix || chr(1114111)
			ORDER BY term LIMIT (SELECT $2::integer)
		) completion`, prefixes, rowLimit)
	return collectTermCounts(rows)
}

func collectTermCounts(rows pgx.Rows) (termCounts, error) {
	counts := termCounts{}
	var term string
	var blockCount int
	_, err := pgx.ForEachRow(rows, []any{&term, &blockCount}, func() error {
		counts[term] += blockCount
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("count search terms: %w", err)
	}
	return counts, nil
}

// countRarest returns the count of the rarest of terms, which is 0 when one is not indexed.
func (c termCounts) countRarest(terms []string) int {
	count := c[terms[0]]
	for _, term := range terms[1:] {
		count = min(count, c[term])
	}
	return count
}
