package catalog

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"pricehop/internal/config"
	"pricehop/internal/storelink"
)

// findByLinkQuery takes a key in $1 for each store in $2. Several products can share
// a link, such as the sizes of one shoe.
const findByLinkQuery = `
SELECT product_id
FROM current_offers
WHERE link_key = ANY ($1) AND link_key = ($1::bigint[])[array_position($2::text[], store_id)]
GROUP BY product_id
ORDER BY bool_or(available) DESC, product_id
OFFSET $3 LIMIT $4`

// FindProductsByLink returns the ids of the products that one of stores offers at link,
// available ones first. A malformed link matches nothing. The link is never requested.
func FindProductsByLink(
	ctx context.Context, pool *pgxpool.Pool, stores []config.Store, link string, offset, limit int,
) ([]int64, error) {
	// Each store gets its own key: one store's affiliate parameter can identify a product in another.
	var linkKeys []int64
	var storeIDs []string
	for _, store := range stores {
		if key, err := storelink.ComputeKey(link, store.AffiliateParameter); err == nil {
			linkKeys = append(linkKeys, key)
			storeIDs = append(storeIDs, store.ID)
		}
	}
	rows, _ := pool.Query(ctx, findByLinkQuery, linkKeys, storeIDs, offset, limit)
	productIDs, err := pgx.CollectRows(rows, pgx.RowTo[int64])
	if err != nil {
		return nil, fmt.Errorf("find products by link: %w", err)
	}
	return productIDs, nil
}
