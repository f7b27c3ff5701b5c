package search

import (
	"context"

	"github.com/jackc/pgx/v5/pgxpool"

	"pricehop/internal/search/analysis"
)

// maxResults is the number of products that a query can reach by paging.
const maxResults = 200

// FindProducts returns a page of the ids of the products that match query, most relevant first.
func FindProducts(ctx context.Context, pool *pgxpool.Pool, query string, offset, limit int) ([]int64, error) {
	clauses, err := listClauses(ctx, pool, analysis.Parse(query))
	if err != nil {
		return nil, err
	}
	if err := correctUnknownWords(ctx, pool, clauses); err != nil {
		return nil, err
	}
	if err := loadPostings(ctx, pool, clauses); err != nil {
		return nil, err
	}
	results, err := rankCandidates(ctx, pool, clauses, selectCandidates(clauses, maxResults))
	if err != nil {
		return nil, err
	}
	productIDs := []int64{}
	for index := offset; index < min(offset+limit, len(results)); index++ {
		productIDs = append(productIDs, results[index].productID)
	}
	return productIDs, nil
}
