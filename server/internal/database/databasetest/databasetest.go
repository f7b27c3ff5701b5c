// Package databasetest gives each test its own migrated PostgreSQL database.
package databasetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"pricehop/internal/database"
)

const defaultServerURL = "postgres://localhost:5432/postgres"

// CreateDatabase creates an empty database on the server at DATABASE_URL, returns
// its URL, and drops it when the test ends.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL))
	require.NoError(t, err)
	serverURL.Path = "/postgres"
	adminURL := serverURL.String()

	name := "pricehop_test_" + strings.ToLower(rand.Text())
	executeStatement(t, adminURL, "CREATE DATABASE "+name)
	t.Cleanup(func() { executeStatement(t, adminURL, "DROP DATABASE "+name+" WITH (FORCE)") })

	serverURL.Path = "/" + name
	return serverURL.String()
}

// NewPool returns a pool for a new, migrated database.
func NewPool(t testing.TB) *pgxpool.Pool {
	t.Helper()
	pool, err := database.Connect(t.Context(), CreateDatabase(t))
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	require.NoError(t, database.Migrate(pool))
	return pool
}

func executeStatement(t testing.TB, databaseURL, statement string) {
	t.Helper()
	// t.Context() is already cancelled when cleanup functions run.
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, databaseURL)
	require.NoError(t, err, "the tests need PostgreSQL at DATABASE_URL")
	_, err = connection.Exec(ctx, statement)
	require.NoError(t, err)
	require.NoError(t, connection.Close(ctx))
}
