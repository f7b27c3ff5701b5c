package history

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5/pgxpool"
)

// DeleteExpired deletes the price changes and outages that ended more than
// retentionDays ago. It keeps each offer's change that still held at that time.
func DeleteExpired(ctx context.Context, pool *pgxpool.Pool, retentionDays int) error {
	const statement = `
		WITH deleted_outages AS (
			DELETE FROM store_outages WHERE ends_at <= now() - make_interval(days => $1)
		)
		DELETE FROM price_changes expired
		WHERE expired.changed_at < now() - make_interval(days => $1)
			AND EXISTS (
				SELECT FROM price_changes successor
				WHERE successor.product_id = expired.product_id
					AND successor.store_id = expired.store_id
					AND successor.changed_at > expired.changed_at
					AND successor.changed_at <= now() - make_interval(days => $1)
			)`
	if _, err := pool.Exec(ctx, statement, retentionDays); err != nil {
		return fmt.Errorf("delete price history older than %d days: %w", retentionDays, err)
	}
	return nil
}
