package search

import (
	"cmp"
	"context"
	"slices"

	"github.com/jackc/pgx/v5/pgxpool"

	"pricehop/internal/search/analysis"
)

// match is the span of a title or brand that contains a query word.
type match struct {
	text       analysis.Text
	start, end int
	inTitle    bool
	// factor is 0 when the word is absent.
	factor float64
}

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
	brandMatches := make([]match, len(clauses))
	for _, brand := range document.brands {
		findMatches(clauses, analysis.Parse(brand), false, brandMatches)
	}
	best := result{document: document, matches: brandMatches}
	for _, source := range document.titles {
		title, matches := analysis.Parse(source), slices.Clone(brandMatches)
		findMatches(clauses, title, true, matches)
		if score := scoreTitle(clauses, title, matches); score > best.score {
			best.score, best.matches = score, matches
		}
	}
	return best
}

// findMatches sets the element of matches for each clause that text contains.
func findMatches(clauses []*clause, text analysis.Text, isTitle bool, matches []match) {
	for index, clause := range clauses {
		for _, reading := range clause.readings {
			if start, end, found := text.FindTerm(reading.joined); found {
				matches[index] = match{text: text, start: start, end: end, inTitle: isTitle, factor: reading.factor}
				break
			}
		}
	}
}
