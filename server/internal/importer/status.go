package importer

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

const recordFailureTimeout = 5 * time.Second

// Status is the outcome of one store's imports.
type Status struct {
	StoreID string
	Active  bool
	// ConfirmedAt is the time of the last successful import; nil before the first.
	ConfirmedAt *time.Time
	// IsExpired is true when that import is too old to keep the offers available.
	IsExpired bool
	// OfferCount and SkippedCount describe the last successful import.
	OfferCount   int
	SkippedCount int
	// AttemptedAt is the time of the last import, successful or not; nil before the first.
	AttemptedAt *time.Time
	// Error is the cause if that import failed, and else empty.
	Error string
}

// ListStatus returns the status of the active and inactive stores, ordered by id.
func ListStatus(ctx context.Context, pool *pgxpool.Pool) ([]Status, error) {
	const query = `
		SELECT s.id AS store_id, s.active, s.confirmed_at,
			coalesce(s.confirmed_at + s.offer_max_age <= now(), false) AS is_expired,
			coalesce(i.offer_count, 0) AS offer_count, coalesce(i.skipped_count, 0) AS skipped_count,
			i.attempted_at, coalesce(i.error, '') AS error
		FROM stores s
		LEFT JOIN import_status i ON i.store_id = s.id
		ORDER BY s.id COLLATE "C"`
	rows, _ := pool.Query(ctx, query)
	statuses, err := pgx.CollectRows(rows, pgx.RowToStructByName[Status])
	if err != nil {
		return nil, fmt.Errorf("list import status: %w", err)
	}
	return statuses, nil
}

func (t *transaction) recordSuccess(ctx context.Context) error {
	const statement = `
		INSERT INTO import_status (store_id, attempted_at, offer_count, skipped_count) VALUES ($1, $2, $3, $4)
		ON CONFLICT (store_id) DO UPDATE SET
			attempted_at = excluded.attempted_at, error = '',
			offer_count = excluded.offer_count, skipped_count = excluded.skipped_count`
	_, err := t.tx.Exec(ctx, statement, t.store.ID, t.appliedAt, t.report.OfferCount, t.report.Skipped.CountRows())
	return err
}

// recordFailure also runs after ctx is cancelled, so an interrupted import is visible.
func recordFailure(ctx context.Context, pool *pgxpool.Pool, storeID string, cause error) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), recordFailureTimeout)
	defer cancel()
	const statement = `
		INSERT INTO import_status (store_id, attempted_at, error) SELECT id, now(), $2 FROM stores WHERE id = $1
		ON CONFLICT (store_id) DO UPDATE SET attempted_at = excluded.attempted_at, error = excluded.error`
	if _, err := pool.Exec(ctx, statement, storeID, strings.ToValidUTF8(cause.Error(), "?")); err != nil {
		return fmt.Errorf("record the failure: %w", err)
	}
	return nil
}
