package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pricehop/internal/database"
	"pricehop/internal/database/databasetest"
)

func TestMigrateCanRunTwice(t *testing.T) {
	assert.NoError(t, database.Migrate(databasetest.NewPool(t)))
}

func TestCheckSchemaAcceptsMigratedDatabase(t *testing.T) {
	assert.NoError(t, database.CheckSchema(t.Context(), databasetest.NewPool(t)))
}

func TestCheckSchemaRefusesEmptyDatabase(t *testing.T) {
	pool, err := database.Connect(t.Context(), databasetest.CreateDatabase(t))
	require.NoError(t, err)
	defer pool.Close()

	assert.ErrorIs(t, database.CheckSchema(t.Context(), pool), database.ErrSchemaOutdated)
}

func TestCheckSchemaRefusesOlderSchema(t *testing.T) {
	pool := databasetest.NewPool(t)
	_, err := pool.Exec(t.Context(), `UPDATE schema_migrations SET version = 1`)
	require.NoError(t, err)

	assert.ErrorIs(t, database.CheckSchema(t.Context(), pool), database.ErrSchemaOutdated)
}

func TestCheckSchemaAcceptsNewerSchema(t *testing.T) {
	pool := databasetest.NewPool(t)
	_, err := pool.Exec(t.Context(), `UPDATE schema_migrations SET version = version + 1`)
	require.NoError(t, err)

	assert.NoError(t, database.CheckSchema(t.Context(), pool))
}

func TestCheckSchemaRefusesUnfinishedMigration(t *testing.T) {
	pool := databasetest.NewPool(t)
	_, err := pool.Exec(t.Context(), `UPDATE schema_migrations SET dirty = true`)
	require.NoError(t, err)

	assert.ErrorIs(t, database.CheckSchema(t.Context(), pool), database.ErrSchemaOutdated)
}
