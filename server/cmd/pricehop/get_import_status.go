package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"strings"
	"text/tabwriter"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/spf13/cobra"

	"pricehop/internal/importer"
	"pricehop/internal/rates"
)

func newGetImportStatusCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "get-import-status",
		Short: "Show each store's last import, offer count and error, and the age of the rates",
		Args:  cobra.NoArgs,
		RunE:  runGetImportStatus,
	}
}

func runGetImportStatus(command *cobra.Command, _ []string) error {
	app, err := openApplication(command.Context())
	if err != nil {
		return err
	}
	defer app.Close()

	statuses, err := importer.ListStatus(command.Context(), app.pool)
	if err != nil {
		return err
	}
	ratesAge, err := describeRatesAge(command.Context(), app.pool)
	if err != nil {
		return err
	}
	lines := []string{"STORE\tSTATE\tLAST SUCCESS\tOFFERS\tSKIPPED\tLAST ATTEMPT\tERROR"}
	for _, status := range statuses {
		lines = append(lines, fmt.Sprintf("%s\t%s\t%s\t%d\t%d\t%s\t%s",
			status.StoreID, describeState(status), formatTimestamp(status.ConfirmedAt),
			status.OfferCount, status.SkippedCount, formatTimestamp(status.AttemptedAt), cmp.Or(status.Error, "-")))
	}
	table := tabwriter.NewWriter(command.OutOrStdout(), 0, 0, 2, ' ', 0)
	_, err = fmt.Fprintf(table, "%s\n\nRates: %s\n", strings.Join(lines, "\n"), ratesAge)
	return errors.Join(err, table.Flush())
}

func describeState(status importer.Status) string {
	switch {
	case !status.Active:
		return "inactive"
	case status.IsExpired:
		return "expired"
	case status.Error != "":
		return "failed"
	case status.ConfirmedAt == nil:
		return "pending"
	default:
		return "ok"
	}
}

func formatTimestamp(timestamp *time.Time) string {
	if timestamp == nil {
		return "never"
	}
	return timestamp.UTC().Format(time.RFC3339)
}

func describeRatesAge(ctx context.Context, pool *pgxpool.Pool) (string, error) {
	latest, err := rates.GetLatest(ctx, pool)
	if errors.Is(err, rates.ErrNotFound) {
		return "never imported", nil
	}
	if err != nil {
		return "", err
	}
	ageDays := int(time.Since(latest.Date.Time) / (24 * time.Hour))
	return fmt.Sprintf("%s (age in days: %d), fetched %s", latest.Date, ageDays, formatTimestamp(&latest.FetchedAt)), nil
}
