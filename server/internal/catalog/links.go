package catalog

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"pricehop/internal/config"
	"pricehop/internal/storelink"
)

// Several products can share a link, such as the sizes of one shoe.
const findByLinkQuery = `
SELECT product_id
FROM current_offers
WHERE link_key = ANY ($1)
GROUP BY product_id
ORDER BY bool_or(available) DESC, product_id
OFFSET $2 LIMIT $3`

// FindProductsByLink returns the ids of the products that one of stores offers at link,
// available ones first. A malformed link matches nothing. The link is never requested.
func FindProductsByLink(
	ctx context.Context, pool *pgxpool.Pool, stores []config.Store, link string, offset, limit int,
) ([]int64, error) {
	// The link's store is not known yet, so each store's affiliate parameter gives a key.
	var linkKeys []int64
	for _, store := range stores {
		if key, err := storelink.ComputeKey(link, store.AffiliateParameter); err == nil {
			linkKeys = append(linkKeys, key)
		}
	}
	rows, _ := pool.Query(ctx, findByLinkQuery, linkKeys, offset, limit)
	productIDs, err := pgx.CollectRows(rows, pgx.RowTo[int64])
	if err != nil {
		return nil, fmt.Errorf("find products by link: %w", err)
	}
	return productIDs, nil
}
