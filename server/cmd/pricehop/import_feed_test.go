package main

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pricehop/internal/database/databasetest"
)

const importFeedHeader = "id,title,link,price,gtin\n"

// importCLI runs commands against a migrated database with the stores "de" and "fr".
type importCLI struct {
	t *testing.T
}

func newImportCLI(t *testing.T) importCLI {
	t.Helper()
	cli := importCLI{t: t}
	t.Setenv("DATABASE_URL", databasetest.CreateDatabase(t))
	t.Setenv("PRICEHOP_CONFIG", cli.writeFile(`stores:
  - { id: de, country_code: DE, currency: EUR, language: de, affiliate_tag: test }
  - { id: fr, country_code: FR, currency: EUR, language: fr, affiliate_tag: test }`))
	cli.mustRun("migrate")
	return cli
}

func (c importCLI) writeFile(content string) string {
	c.t.Helper()
	path := filepath.Join(c.t.TempDir(), "input")
	require.NoError(c.t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

func (c importCLI) writeKettleFeed(price string) string {
	return c.writeFile(importFeedHeader + "1,Kettle,https://shop.example/1," + price + ",4006381333931\n")
}

func (c importCLI) run(arguments ...string) (string, error) {
	var output strings.Builder
	command := newRootCommand()
	command.SetArgs(arguments)
	command.SetOut(&output)
	err := command.ExecuteContext(c.t.Context())
	return output.String(), err
}

func (c importCLI) mustRun(arguments ...string) string {
	c.t.Helper()
	output, err := c.run(arguments...)
	require.NoError(c.t, err)
	return output
}

func TestImportFeedPrintsCountsAndProblems(t *testing.T) {
	cli := newImportCLI(t)
	source := cli.writeFile(importFeedHeader +
		"1,Kettle,https://shop.example/1,19.99,4.00638E+12\n" +
		"2,Toaster,https://shop.example/2,0,\n" +
		"3,Blender,https://shop.example/3,-5,\n")

	output := cli.mustRun("import-feed", "--store", "de", source)

	assert.Equal(t, `Imported store de: 3 rows, 2 skipped, 1 offers (1 added, 0 updated, 0 removed).
Skipped rows:
      2  price is zero or negative; line 3, 4
Ignored values:
      1  a spreadsheet changed the GTIN to scientific notation (format the column as text); line 2
`, output)
}

func TestImportFeedDryRunLeavesTheOffersToALaterImport(t *testing.T) {
	cli := newImportCLI(t)
	source := cli.writeKettleFeed("19.99")

	dryRunOutput := cli.mustRun("import-feed", "--store", "de", "--dry-run", source)

	assert.Contains(t, dryRunOutput, "Dry run of store de, nothing written")
	assert.Contains(t, cli.mustRun("import-feed", "--store", "de", source), "1 added")
}

func TestImportFeedAppliesALargeChangeOnlyWithTheFlag(t *testing.T) {
	cli := newImportCLI(t)
	cli.mustRun("import-feed", "--store", "de", cli.writeKettleFeed("19.99"))
	source := cli.writeKettleFeed("1999")

	_, err := cli.run("import-feed", "--store", "de", source)

	require.ErrorContains(t, err, "--confirm-large-change")
	assert.Contains(t, cli.mustRun("import-feed", "--store", "de", "--confirm-large-change", source), "1 updated")
}

func TestImportFeedListsTheStoresForAnUnknownOne(t *testing.T) {
	_, err := newImportCLI(t).run("import-feed", "--store", "xx")

	assert.EqualError(t, err, "--store must name a configured store: de, fr")
}

func TestImportFeedNeedsASource(t *testing.T) {
	_, err := newImportCLI(t).run("import-feed", "--store", "de")

	assert.ErrorContains(t, err, "no source: set feed.source")
}
