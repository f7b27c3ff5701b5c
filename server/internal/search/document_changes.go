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
			queued.product_id,
			indexed.titles, indexed.languages, indexed.brands,
			listed.store_count, listed.titles, listed.languages, listed.brands
		FROM unnest($1::bigint[]) AS queued (product_id)
		LEFT JOIN search_documents indexed USING (product_id)
		CROSS JOIN LATERAL (
			SELECT
				coalesce(sum(store_count), 0) AS store_count,
				coalesce(array_agg(title ORDER BY title, brand), '{}') AS titles,
				coalesce(array_agg(language ORDER BY title, brand), '{}') AS languages,
				coalesce(array_agg(DISTINCT brand) FILTER (WHERE brand <> ''), '{}') AS brands
			FROM (
				SELECT title COLLATE "C", brand COLLATE "C", min(language) AS language, count(*) AS store_count
				FROM current_offers
				WHERE product_id = queued.product_id AND listed
				GROUP BY 1, 2
			) distinct_titles
		) listed
		WHERE (indexed.store_count, indexed.titles, indexed.languages, indexed.brands)
			IS DISTINCT FROM (listed.store_count, listed.titles, listed.languages, listed.brands)`, productIDs)
	changes, err := pgx.CollectRows(rows, func(row pgx.CollectableRow) (documentChange, error) {
		var before, after document
		err := row.Scan(
			&after.number, &after.productID,
			&before.titles, &before.languages, &before.brands,
			&after.storeCount, &after.titles, &after.languages, &after.brands,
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
		saved := change.after
		batch.Queue(`
			INSERT INTO search_documents (number, product_id, store_count, titles, languages, brands)
			VALUES ($1, $2, $3, $4, $5, $6)
			ON CONFLICT (number) DO UPDATE
			SET (store_count, titles, languages, brands)
				= (excluded.store_count, excluded.titles, excluded.languages, excluded.brands)`,
			saved.number, saved.productID, saved.storeCount, saved.titles, saved.languages, saved.brands)
	}
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("save documents: %w", err)
	}
	return nil
}
