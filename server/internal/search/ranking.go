package search

import (
	"cmp"
	"context"
	"slices"

	"github.com/jackc/pgx/v5/pgxpool"

	"pricehop/internal/search/analysis"
)

// result is a document with the score and matches of its best title.
type result struct {
	document
	score float64
	// matches has one element for each clause.
	matches []match
}

// rankCandidates loads the documents of candidates and returns them, most relevant first.
func rankCandidates(ctx context.Context, pool *pgxpool.Pool, clauses []*clause, candidates []uint32) ([]result, error) {
	documents, err := loadDocuments(ctx, pool, candidates)
	if err != nil {
		return nil, err
	}
	results := make([]result, len(documents))
	for index, document := range documents {
		results[index] = scoreDocument(clauses, document)
	}
	slices.SortFunc(results, func(a, b result) int {
		return cmp.Or(cmp.Compare(b.score, a.score), b.storeCount-a.storeCount, cmp.Compare(a.productID, b.productID))
	})
	return results, nil
}

func scoreDocument(clauses []*clause, document document) result {
	brands := document.parseBrands()
	brandMatches := make([]match, len(clauses))
	for _, brand := range brands {
		findMatches(clauses, brand, false, brandMatches)
	}
	best := result{document: document, matches: brandMatches}
	matches := make([]match, len(clauses))
	for index, source := range document.titles {
		text := analysis.Parse(source)
		copy(matches, brandMatches)
		findMatches(clauses, text, true, matches)
		if countMatches(matches) == 0 {
			continue
		}
		if score := scoreTitle(clauses, matches, newParsedTitle(text, document.languages[index], brands)); score > best.score {
			best.score, best.matches = score, slices.Clone(matches)
		}
	}
	return best
}
