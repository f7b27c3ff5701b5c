// Command pricehop imports product feeds and serves the catalogue API.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// Restoring the default handlers lets a second signal end a slow shutdown.
	context.AfterFunc(ctx, stop)
	if err := newRootCommand().ExecuteContext(ctx); err != nil {
		fmt.Fprintln(os.Stderr, "pricehop:", err)
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{
		Use:   "pricehop",
		Short: "Import product feeds and serve the Pricehop catalogue API",
		Long: "Import product feeds and serve the Pricehop catalogue API.\n\n" +
			"DATABASE_URL is the address of PostgreSQL, and PRICEHOP_CONFIG the path of the configuration file.",
		SilenceErrors: true,
		SilenceUsage:  true,
	}
	root.AddCommand(
		newMigrateCommand(),
		newImportFeedCommand(),
		newImportRatesCommand(),
		newCurateDealsCommand(),
		newGetImportStatusCommand(),
		newServeCommand(),
	)
	return root
}
