package search

import (
	"context"
	"fmt"
	"math"

	"github.com/RoaringBitmap/roaring/v2"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

// stopWordFactor keeps a stop word from deciding the ranking in a catalogue where it is rare.
const stopWordFactor = 0.2

// loadPostings sets the postings and the weight of each clause.
func loadPostings(ctx context.Context, pool *pgxpool.Pool, clauses []*clause) error {
	var terms []string
	for _, clause := range clauses {
		terms = append(terms, listTerms(clause.readings)...)
	}
	rows, _ := pool.Query(ctx, `
		SELECT term, bitmap, (SELECT max(number) FROM search_documents)
		FROM search_postings
		WHERE term = ANY ($1)`, terms)
	blocksByTerm := map[string][]*roaring.Bitmap{}
	var term string
	var encoded []byte
	var documentCount int
	_, err := pgx.ForEachRow(rows, []any{&term, &encoded, &documentCount}, func() error {
		block := roaring.New()
		blocksByTerm[term] = append(blocksByTerm[term], block)
		// The bitmap keeps encoded, which pgx allocates anew for each row.
		_, err := block.FromBuffer(encoded)
		return err
	})
	if err != nil {
		return fmt.Errorf("load postings: %w", err)
	}
	for _, clause := range clauses {
		clause.postings = combinePostings(clause.readings, blocksByTerm)
		clause.weight = computeInverseFrequency(float64(clause.postings.GetCardinality()), float64(documentCount))
		if clause.isStopWord {
			clause.weight *= stopWordFactor
		}
	}
	return nil
}

// combinePostings returns the postings that have all the terms of at least one reading.
func combinePostings(readings []reading, blocksByTerm map[string][]*roaring.Bitmap) *roaring.Bitmap {
	combined := roaring.New()
	for _, reading := range readings {
		postings := roaring.FastOr(blocksByTerm[reading.terms[0]]...)
		for _, term := range reading.terms[1:] {
			postings.And(roaring.FastOr(blocksByTerm[term]...))
		}
		if combined.IsEmpty() {
			combined = postings
			continue
		}
		combined.Or(postings)
	}
	return combined
}

// computeInverseFrequency is BM25's inverse document frequency.
func computeInverseFrequency(matchCount, documentCount float64) float64 {
	return math.Log(1 + (documentCount-matchCount+0.5)/(matchCount+0.5))
}
