package search

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
)

// documentChange holds a product's indexed document and the one that its offers give now.
type documentChange struct {
	before, after document
}

// listDocumentChanges returns the products of productIDs whose document is out of date, and numbers the new ones.
func listDocumentChanges(ctx context.Context, tx pgx.Tx, productIDs []int64) ([]documentChange, error) {
	rows, _ := tx.Query(ctx, `
		SELECT
			coalesce(
				indexed.number,
				(SELECT coalesce(max(number), 0) FROM search_documents)
					+ count(*) FILTER (WHERE indexed.number IS NULL) OVER (ORDER BY queued.product_id)
			),
			queued.product_id, indexed.titles, indexed.brands, listed.store_count, listed.titles, listed.brands
		FROM unnest($1::bigint[]) AS queued (product_id)
		LEFT JOIN LATERAL (
			SELECT * FROM search_documents WHERE product_id = queued.product_id LIMIT 1
		) indexed ON true
		CROSS JOIN LATERAL (
			SELECT
				count(*) AS store_count,
				coalesce(array_agg(DISTINCT title COLLATE "C"), '{}') AS titles,
				coalesce(array_agg(DISTINCT brand COLLATE "C") FILTER (WHERE brand <> ''), '{}') AS brands
			FROM offers
			WHERE product_id = queued.product_id AND listed
				AND store_id NOT IN (SELECT id FROM stores WHERE NOT active)
		) listed
		WHERE (indexed.store_count, indexed.titles, indexed.brands)
			IS DISTINCT FROM (listed.store_count, listed.titles, listed.brands)`, productIDs)
	changes, err := pgx.CollectRows(rows, func(row pgx.CollectableRow) (documentChange, error) {
		var before, after document
		err := row.Scan(
			&after.number, &after.productID, &before.titles, &before.brands, &after.storeCount, &after.titles, &after.brands,
		)
		before.number = after.number
		return documentChange{before: before, after: after}, err
	})
	if err != nil {
		return nil, fmt.Errorf("list changed documents: %w", err)
	}
	return changes, nil
}

func saveDocuments(ctx context.Context, tx pgx.Tx, changes []documentChange) error {
	batch := &pgx.Batch{}
	for _, change := range changes {
		batch.Queue(`
			INSERT INTO search_documents (number, product_id, store_count, titles, brands)
			VALUES ($1, $2, $3, $4, $5)
			ON CONFLICT (number) DO UPDATE
			SET store_count = excluded.store_count, titles = excluded.titles, brands = excluded.brands`,
			change.after.number, change.after.productID, change.after.storeCount, change.after.titles, change.after.brands)
	}
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("save documents: %w", err)
	}
	return nil
}
