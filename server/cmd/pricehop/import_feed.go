package main

import (
	"errors"
	"fmt"
	"io"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/spf13/cobra"

	"pricehop/internal/catalog"
	"pricehop/internal/config"
	"pricehop/internal/feed"
	"pricehop/internal/importer"
	"pricehop/internal/search"
)

const progressInterval = 2 * time.Second

func newImportFeedCommand() *cobra.Command {
	var storeID string
	var options importer.Options
	command := &cobra.Command{
		Use:   "import-feed --store ID [SOURCE]",
		Short: "Import one store's full feed from a path or URL",
		Long:  "Import one store's full feed. SOURCE is a path or an http(s) URL; the default is the store's feed.source.",
		Args:  cobra.MaximumNArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			if len(arguments) > 0 {
				options.Source = arguments[0]
			}
			return runImportFeed(command, storeID, options)
		},
	}
	flags := command.Flags()
	flags.StringVar(&storeID, "store", "", "id of the store in the configuration (required)")
	flags.BoolVar(&options.DryRun, "dry-run", false, "report what would change, and write nothing")
	flags.BoolVar(&options.ConfirmLargeChange, "confirm-large-change", false,
		"apply a feed that removes more than half of the offers, halves or doubles the median price, or changes the currency")
	return command
}

func runImportFeed(command *cobra.Command, storeID string, options importer.Options) error {
	ctx := command.Context()
	app, err := openApplication(ctx)
	if err != nil {
		return err
	}
	defer app.Close()

	store, err := findStore(app.config, storeID)
	if err != nil {
		return err
	}
	if !options.DryRun {
		if err := catalog.SyncStores(ctx, app.pool, app.config); err != nil {
			return err
		}
	}
	options.OnProgress = newProgressPrinter(command.ErrOrStderr())
	report, importErr := importer.ImportFeed(ctx, app.pool, store, options)
	output := formatProblems(report.Summary)
	if importErr == nil {
		output = formatCounts(store.ID, report, options.DryRun) + output
	}
	_, printErr := io.WriteString(command.OutOrStdout(), output)
	if importErr != nil || options.DryRun {
		return errors.Join(importErr, printErr)
	}
	if err := search.UpdateIndex(ctx, app.pool); err != nil {
		return fmt.Errorf("the offers are imported, but the search index is not updated: %w", err)
	}
	return printErr
}

// findStore does not quote storeID, which is the source if the arguments are swapped.
func findStore(cfg config.Config, storeID string) (config.Store, error) {
	var storeIDs []string
	for _, store := range cfg.Stores {
		storeIDs = append(storeIDs, store.ID)
	}
	index := slices.Index(storeIDs, storeID)
	if index < 0 {
		return config.Store{}, fmt.Errorf("--store must name a configured store: %s", strings.Join(storeIDs, ", "))
	}
	return cfg.Stores[index], nil
}

// newProgressPrinter prints whole lines, which suit a terminal and a log alike.
func newProgressPrinter(output io.Writer) func(rowCount int) {
	printedAt := time.Now()
	return func(rowCount int) {
		if time.Since(printedAt) >= progressInterval {
			printedAt = time.Now()
			_, _ = fmt.Fprintf(output, "Read %d rows...\n", rowCount)
		}
	}
}

func formatCounts(storeID string, report importer.Report, isDryRun bool) string {
	heading := "Imported store " + storeID
	if isDryRun {
		heading = "Dry run of store " + storeID + ", nothing written"
	}
	return fmt.Sprintf("%s: %d rows, %d skipped, %d offers (%d added, %d updated, %d removed).\n",
		heading, report.RowCount, report.Skipped.CountRows(),
		report.OfferCount, report.AddedCount, report.UpdatedCount, report.RemovedCount)
}

func formatProblems(summary feed.Summary) string {
	return formatTallies("Skipped rows:", summary.Skipped) + formatTallies("Ignored values:", summary.Warnings)
}

func formatTallies(heading string, tallies feed.Tallies) string {
	if len(tallies) == 0 {
		return ""
	}
	lines := []string{heading}
	for _, reason := range tallies.ListReasons() {
		tally := tallies[reason]
		var samples []string
		for _, line := range tally.SampleLines {
			samples = append(samples, strconv.Itoa(line))
		}
		if tally.Count > len(samples) {
			samples = append(samples, "...")
		}
		lines = append(lines, fmt.Sprintf("%7d  %s; line %s", tally.Count, reason, strings.Join(samples, ", ")))
	}
	return strings.Join(lines, "\n") + "\n"
}
