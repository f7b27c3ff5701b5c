package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"

	"pricehop/migrations"
)

// ErrSchemaOutdated means that the database lacks migrations that this binary has.
var ErrSchemaOutdated = errors.New("the database schema is out of date: run `pricehop migrate`")

// Migrate applies all pending migrations.
func Migrate(pool *pgxpool.Pool) error {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	driver, err := migratepgx.WithInstance(stdlib.OpenDBFromPool(pool), &migratepgx.Config{})
	if err != nil {
		return fmt.Errorf("open migration driver: %w", err)
	}
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx", driver)
	if err != nil {
		return fmt.Errorf("create migrator: %w", err)
	}
	upErr := migrator.Up()
	sourceErr, driverErr := migrator.Close()
	if upErr != nil && !errors.Is(upErr, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", upErr)
	}
	return errors.Join(sourceErr, driverErr)
}

// CheckSchema returns ErrSchemaOutdated when a migration is pending or unfinished. A newer
// schema passes, so that the previous release keeps running during an upgrade.
func CheckSchema(ctx context.Context, pool *pgxpool.Pool) error {
	// A dirty version has started and not finished, so the schema is that of the version before it.
	const query = `SELECT greatest(version - dirty::integer, 1) FROM schema_migrations`
	var version uint
	err := pool.QueryRow(ctx, query).Scan(&version)
	pgErr, isPgError := errors.AsType[*pgconn.PgError](err)
	if errors.Is(err, pgx.ErrNoRows) || (isPgError && pgErr.Code == pgerrcode.UndefinedTable) {
		return ErrSchemaOutdated
	}
	if err != nil {
		return fmt.Errorf("read the schema version: %w", err)
	}
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	defer source.Close()
	if _, err := source.Next(version); err == nil {
		return ErrSchemaOutdated
	}
	return nil
}
