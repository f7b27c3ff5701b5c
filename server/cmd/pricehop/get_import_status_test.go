package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestGetImportStatusShowsEachStoresOutcome(t *testing.T) {
	cli := newCommandLine(t)
	cli.getOutput("import-feed", "--store", "de", cli.writeKettleFeed("19.99"))
	_, err := cli.runCommand("import-feed", "--store", "fr", cli.writeFile(""))
	require.Error(t, err)

	output := cli.getOutput("get-import-status")

	assert.Regexp(t, `\nde +ok +\S+Z +1 +0 +\S+Z +-\n`, output)
	assert.Regexp(t, `\nfr +failed +never +0 +0 +\S+Z +read feed: the feed is empty\n`, output)
}

func TestGetImportStatusShowsTheAgeOfTheRates(t *testing.T) {
	cli := newCommandLine(t)
	require.Contains(t, cli.getOutput("get-import-status"), "Rates: never imported")

	cli.getOutput("import-rates", cli.writeFile(importRatesDocument))

	assert.Regexp(t, `Rates: 2026-01-09 \(age in days: \d+\)`, cli.getOutput("get-import-status"))
}
