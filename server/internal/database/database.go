// Package database connects to PostgreSQL and applies the schema migrations.
package database

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgconn/ctxwatch"
	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	defaultConnectTimeout = 5 * time.Second
	// Interrupting a query closes its connection. The app cancels a request at each
	// keystroke, so a cancelled query gets this long to finish first.
	cancellationDelay = 100 * time.Millisecond
)

// Connect opens a connection pool for databaseURL and verifies that the server responds.
func Connect(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	poolConfig.ConnConfig.ConnectTimeout = cmp.Or(poolConfig.ConnConfig.ConnectTimeout, defaultConnectTimeout)
	poolConfig.ConnConfig.BuildContextWatcherHandler = func(connection *pgconn.PgConn) ctxwatch.Handler {
		return &pgconn.DeadlineContextWatcherHandler{Conn: connection.Conn(), DeadlineDelay: cancellationDelay}
	}
	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create the connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	return pool, nil
}

// IsReadOnly reports whether the server refuses writes, as a hot standby does.
func IsReadOnly(ctx context.Context, pool *pgxpool.Pool) (bool, error) {
	var isReadOnly bool
	err := pool.QueryRow(ctx, `SELECT current_setting('transaction_read_only')::boolean`).Scan(&isReadOnly)
	if err != nil {
		return false, fmt.Errorf("read transaction_read_only: %w", err)
	}
	return isReadOnly, nil
}
