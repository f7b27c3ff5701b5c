package main

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"pricehop/internal/database/databasetest"
)

const importFeedHeader = "id,title,link,price,gtin\n"

// commandLine runs commands against its own database, with the stores "de" and "fr".
type commandLine struct {
	t *testing.T
}

func newUnmigratedCommandLine(t *testing.T) commandLine {
	t.Helper()
	cli := commandLine{t: t}
	t.Setenv("DATABASE_URL", databasetest.CreateDatabase(t))
	t.Setenv("PRICEHOP_CONFIG", cli.writeFile(`stores:
  - { id: de, country_code: DE, currency: EUR, language: de, affiliate_tag: test }
  - { id: fr, country_code: FR, currency: EUR, language: fr, affiliate_tag: test }`))
	return cli
}

func newCommandLine(t *testing.T) commandLine {
	t.Helper()
	cli := newUnmigratedCommandLine(t)
	cli.getOutput("migrate")
	return cli
}

func (c commandLine) writeFile(content string) string {
	c.t.Helper()
	path := filepath.Join(c.t.TempDir(), "input")
	require.NoError(c.t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

func (c commandLine) writeKettleFeed(price string) string {
	return c.writeFile(importFeedHeader + "1,Kettle,https://shop.example/1," + price + ",4006381333931\n")
}

func (c commandLine) runCommand(arguments ...string) (string, error) {
	var output strings.Builder
	command := newRootCommand()
	command.SetArgs(arguments)
	command.SetOut(&output)
	err := command.ExecuteContext(c.t.Context())
	return output.String(), err
}

func (c commandLine) getOutput(arguments ...string) string {
	c.t.Helper()
	output, err := c.runCommand(arguments...)
	require.NoError(c.t, err)
	return output
}
