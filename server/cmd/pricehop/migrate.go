package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"pricehop/internal/catalog"
	"pricehop/internal/database"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply the migrations, and sync the stores from the configuration",
		Args:  cobra.NoArgs,
		RunE:  runMigrate,
	}
}

func runMigrate(command *cobra.Command, _ []string) error {
	app, err := connectApplication(command.Context())
	if err != nil {
		return err
	}
	defer app.Close()

	if err := database.Migrate(app.pool); err != nil {
		return err
	}
	if err := catalog.SyncStores(command.Context(), app.pool, app.config); err != nil {
		return err
	}
	_, err = fmt.Fprintf(command.OutOrStdout(), "The schema is up to date. Active stores: %d.\n", len(app.config.Stores))
	return err
}
