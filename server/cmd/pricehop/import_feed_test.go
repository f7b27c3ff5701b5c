package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestImportFeedPrintsCountsAndProblems(t *testing.T) {
	cli := newCommandLine(t)
	source := cli.writeFile(importFeedHeader +
		"1,Kettle,https://shop.example/1,19.99,4.00638E+12\n" +
		"2,Toaster,https://shop.example/2,0,\n" +
		"3,Blender,https://shop.example/3,-5,\n")

	output := cli.getOutput("import-feed", "--store", "de", source)

	assert.Equal(t, `Imported store de: 3 rows, 2 skipped, 1 offers (1 added, 0 updated, 0 removed).
Skipped rows:
      2  price is zero or negative; line 3, 4
Ignored values:
      1  a spreadsheet changed the GTIN to scientific notation (format the column as text); line 2
`, output)
}

func TestImportFeedDryRunLeavesTheOffersToALaterImport(t *testing.T) {
	cli := newCommandLine(t)
	source := cli.writeKettleFeed("19.99")

	dryRunOutput := cli.getOutput("import-feed", "--store", "de", "--dry-run", source)

	assert.Contains(t, dryRunOutput, "Dry run of store de, nothing written")
	assert.Contains(t, cli.getOutput("import-feed", "--store", "de", source), "1 added")
}

func TestImportFeedAppliesALargeChangeOnlyWithTheFlag(t *testing.T) {
	cli := newCommandLine(t)
	cli.getOutput("import-feed", "--store", "de", cli.writeKettleFeed("19.99"))
	source := cli.writeKettleFeed("1999")

	_, err := cli.runCommand("import-feed", "--store", "de", source)

	require.ErrorContains(t, err, "--confirm-large-change")
	assert.Contains(t, cli.getOutput("import-feed", "--store", "de", "--confirm-large-change", source), "1 updated")
}

func TestImportFeedListsTheStoresForAnUnknownOne(t *testing.T) {
	_, err := newCommandLine(t).runCommand("import-feed", "--store", "xx")

	assert.EqualError(t, err, "--store must name a configured store: de, fr")
}

func TestImportFeedNeedsASource(t *testing.T) {
	_, err := newCommandLine(t).runCommand("import-feed", "--store", "de")

	assert.ErrorContains(t, err, "no source: set feed.source")
}
