package main

import (
	"fmt"
	"time"

	"github.com/spf13/cobra"

	"pricehop/internal/api"
	"pricehop/internal/deals"
)

func newCurateDealsCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "curate-deals",
		Short: "Build today's three deal groups",
		Args:  cobra.NoArgs,
		RunE:  runCurateDeals,
	}
}

func runCurateDeals(command *cobra.Command, _ []string) error {
	app, err := openApplication(command.Context())
	if err != nil {
		return err
	}
	defer app.Close()

	summary, err := deals.Curate(command.Context(), app.pool)
	if err != nil {
		return err
	}
	if !summary.HasRates {
		command.PrintErrln("The exchange rates are missing or older than 7 days, so prices were compared only within each currency.")
	}
	_, err = fmt.Fprintf(command.OutOrStdout(), "Deals for %s: %d hot, %d savings, %d gems.\n",
		summary.Date.Format(time.DateOnly),
		summary.DealCounts[api.DealGroupHot], summary.DealCounts[api.DealGroupSavings], summary.DealCounts[api.DealGroupGems])
	return err
}
