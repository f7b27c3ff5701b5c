package main

import (
	"context"
	"log/slog"
	"os"

	"github.com/jackc/pgx/v5/pgxpool"

	"pricehop/internal/config"
	"pricehop/internal/database"
)

// application holds what every command needs.
type application struct {
	environment config.Environment
	config      config.Config
	pool        *pgxpool.Pool
	logger      *slog.Logger
}

// openApplication is connectApplication for the commands that need an up-to-date schema.
func openApplication(ctx context.Context) (*application, error) {
	app, err := connectApplication(ctx)
	if err != nil {
		return nil, err
	}
	if err := database.CheckSchema(ctx, app.pool); err != nil {
		app.Close()
		return nil, err
	}
	return app, nil
}

// connectApplication loads the configuration and connects to PostgreSQL.
func connectApplication(ctx context.Context) (*application, error) {
	environment, err := config.LoadEnvironment()
	if err != nil {
		return nil, err
	}
	cfg, err := config.Load(environment.ConfigPath)
	if err != nil {
		return nil, err
	}
	pool, err := database.Connect(ctx, environment.DatabaseURL)
	if err != nil {
		return nil, err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: environment.LogLevel}))
	return &application{environment: environment, config: cfg, pool: pool, logger: logger}, nil
}

// Close releases the database connections.
func (a *application) Close() {
	a.pool.Close()
}
