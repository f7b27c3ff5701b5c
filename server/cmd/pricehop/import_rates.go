package main

import (
	"errors"
	"fmt"

	"github.com/spf13/cobra"

	"pricehop/internal/rates"
)

func newImportRatesCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "import-rates [SOURCE]",
		Short: "Import exchange rates in the European Central Bank's XML format",
		Long: "Import exchange rates in the European Central Bank's XML format. " +
			"SOURCE is a path or an http(s) URL; the default is rates.source.",
		Args: cobra.MaximumNArgs(1),
		RunE: runImportRates,
	}
}

func runImportRates(command *cobra.Command, arguments []string) error {
	app, err := openApplication(command.Context())
	if err != nil {
		return err
	}
	defer app.Close()

	source := app.config.Rates.Source
	if len(arguments) > 0 {
		source = arguments[0]
	}
	if source == "" {
		return errors.New("no source: set rates.source in the configuration, or pass a path or URL")
	}
	latest, err := rates.Import(command.Context(), app.pool, source)
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(command.OutOrStdout(), "The current rates are those of %s, for %d currencies.\n",
		latest.Date, len(latest.Rates))
	return err
}
