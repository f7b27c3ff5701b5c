package search

import (
	"context"

	"github.com/jackc/pgx/v5/pgxpool"

	"pricehop/internal/search/analysis"
)

const (
	// maxResults is the number of products that a query can reach by paging.
	maxResults = 200
	// Candidates are ranked in fixed windows, so a page loads few documents and never repeats another.
	rankingWindow = 25
)

// FindProducts returns a page of the ids of the products that match query, most relevant first.
func FindProducts(ctx context.Context, pool *pgxpool.Pool, query string, offset, limit int) ([]int64, error) {
	clauses, err := listClauses(ctx, pool, analysis.Parse(query))
	if err != nil {
		return nil, err
	}
	if err := correctUnknownWords(ctx, pool, clauses); err != nil {
		return nil, err
	}
	if err := correctRareWords(ctx, pool, clauses); err != nil {
		return nil, err
	}
	criteria, err := loadCriteria(ctx, pool, clauses)
	if err != nil {
		return nil, err
	}

	end := min(offset+limit, maxResults)
	candidates := selectCandidates(criteria, (end+rankingWindow-1)/rankingWindow*rankingWindow)
	productIDs := []int64{}
	for start := offset / rankingWindow * rankingWindow; start < len(candidates); start += rankingWindow {
		results, err := rankCandidates(ctx, pool, clauses, candidates[start:min(start+rankingWindow, len(candidates))])
		if err != nil {
			return nil, err
		}
		for index, result := range results {
			if position := start + index; position >= offset && position < end {
				productIDs = append(productIDs, result.productID)
			}
		}
	}
	return productIDs, nil
}
