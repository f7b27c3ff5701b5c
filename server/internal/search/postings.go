package search

import (
	"context"
	"fmt"
	"slices"

	"github.com/RoaringBitmap/roaring/v2"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

// criterion is a set of postings, with the weight that being in it adds to a candidate.
type criterion struct {
	postings *roaring.Bitmap
	weight   float64
	// isSufficient is false when being in postings alone does not make a candidate.
	isSufficient bool
}

// loadCriteria returns the criteria for selecting candidates, and sets the weight of each clause.
func loadCriteria(ctx context.Context, pool *pgxpool.Pool, clauses []*clause) ([]criterion, error) {
	var terms []string
	for _, clause := range clauses {
		terms = append(terms, listTerms(clause.readings)...)
	}
	postings, documentCount, err := loadPostings(ctx, pool, terms)
	if err != nil {
		return nil, err
	}
	hasKeyword := slices.ContainsFunc(clauses, func(clause *clause) bool { return !clause.isStopWord })
	var criteria []criterion
	for _, clause := range clauses {
		matching := postings.combine(clause.readings)
		clause.weight = computeWeight(clause, int(matching.GetCardinality()), documentCount)
		criteria = append(criteria, criterion{matching, clause.weight, !clause.isStopWord || !hasKeyword})

		// A correction must not displace the few products that have the word as typed.
		typed := slices.DeleteFunc(slices.Clone(clause.readings), func(r reading) bool { return r.factor == correctionFactor })
		if len(typed) > 0 && len(typed) < len(clause.readings) {
			criteria = append(criteria, criterion{postings.combine(typed), clause.weight * (1 - correctionFactor), false})
		}
	}
	return criteria, nil
}

// termPostings maps a term to the bitmaps of its blocks.
type termPostings map[string][]*roaring.Bitmap

// loadPostings returns the postings of terms and the number of documents.
// The subquery around $1 lets PostgreSQL reuse one plan for any number of terms.
func loadPostings(ctx context.Context, pool *pgxpool.Pool, terms []string) (termPostings, int, error) {
	rows, _ := pool.Query(ctx, `
		SELECT term, bitmap, (SELECT max(number) FROM search_documents)
		FROM search_postings
		WHERE term = ANY ((SELECT $1::text[])::text[])`, terms)
	postings := termPostings{}
	var term string
	var encoded []byte
	var documentCount int
	_, err := pgx.ForEachRow(rows, []any{&term, &encoded, &documentCount}, func() error {
		block := roaring.New()
		postings[term] = append(postings[term], block)
		// The bitmap keeps encoded, which pgx allocates anew for each row.
		_, err := block.FromBuffer(encoded)
		return err
	})
	if err != nil {
		return nil, 0, fmt.Errorf("load postings: %w", err)
	}
	return postings, documentCount, nil
}

// combine returns the postings that have all the terms of at least one reading.
func (p termPostings) combine(readings []reading) *roaring.Bitmap {
	combined := roaring.New()
	for _, reading := range readings {
		postings := roaring.FastOr(p[reading.terms[0]]...)
		for _, term := range reading.terms[1:] {
			postings.And(roaring.FastOr(p[term]...))
		}
		if combined.IsEmpty() {
			combined = postings
			continue
		}
		combined.Or(postings)
	}
	return combined
}
