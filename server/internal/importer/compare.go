package importer

import (
	"context"

	"pricehop/internal/feed"
)

// removeDuplicates keeps each product's cheapest available row. row_hash breaks
// a tie, so the result does not depend on the order of the rows.
func (t *transaction) removeDuplicates(ctx context.Context) error {
	const statement = `
		WITH deleted AS (
			DELETE FROM staged_offers WHERE ctid = ANY (ARRAY(
				SELECT ctid FROM (
					SELECT ctid, row_number() OVER (
						PARTITION BY product_id
						ORDER BY in_stock DESC,
							get_effective_price(regular_price, sale_price, sale_starts_at, sale_ends_at, @applied_at),
							row_hash, line
					) AS rank
					FROM staged_offers
				) ranked
				WHERE rank > 1
			))
			RETURNING line
		)
		SELECT count(*), ARRAY(SELECT line FROM deleted ORDER BY line LIMIT @sample_count) FROM deleted`
	arguments := t.getArguments()
	arguments["sample_count"] = feed.MaxSampleLines
	var duplicates feed.Tally
	if err := t.tx.QueryRow(ctx, statement, arguments).Scan(&duplicates.Count, &duplicates.SampleLines); err != nil {
		return err
	}
	if duplicates.Count > 0 {
		t.report.Skipped[feed.ReasonDuplicate] = duplicates
		t.report.OfferCount -= duplicates.Count
	}
	return nil
}

// compareOffers fills offer_changes with the products whose offer is added, updated
// or removed. Its order makes the later statements read the indexes sequentially.
//
// The statistics can estimate a new store at zero rows, which invites quadratic
// nested loops. The column store_id and the index let every join use a key instead.
func (t *transaction) compareOffers(ctx context.Context) error {
	const statement = `
		CREATE TEMPORARY TABLE offer_changes ON COMMIT DROP AS
		SELECT @store_id::text AS store_id, previous_hash IS NOT NULL AS was_listed, row_hash IS NOT NULL AS listed, *
		FROM staged_offers
		FULL JOIN (
			SELECT product_id, row_hash AS previous_hash, greatest(sale_starts_at, sale_ends_at) AS previous_boundary_at
			FROM offers
			WHERE store_id = @store_id AND listed
		) previous USING (product_id)
		WHERE row_hash IS DISTINCT FROM previous_hash
		ORDER BY product_id`
	const analyze = `ANALYZE offer_changes (product_id, store_id, was_listed, listed, previous_boundary_at)`
	if err := t.execute(ctx, statement, `CREATE UNIQUE INDEX ON offer_changes (product_id)`, analyze); err != nil {
		return err
	}
	const query = `
		SELECT count(*) FILTER (WHERE NOT was_listed),
			count(*) FILTER (WHERE was_listed AND listed),
			count(*) FILTER (WHERE NOT listed)
		FROM offer_changes`
	return t.tx.QueryRow(ctx, query).Scan(&t.report.AddedCount, &t.report.UpdatedCount, &t.report.RemovedCount)
}
