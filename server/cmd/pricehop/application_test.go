package main

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"pricehop/internal/database"
)

func TestCommandsAskForAMigrationOnAnEmptyDatabase(t *testing.T) {
	cli := newUnmigratedCommandLine(t)

	for _, command := range []string{"import-feed", "import-rates", "curate-deals", "get-import-status", "serve"} {
		_, err := cli.runCommand(command)
		assert.ErrorIs(t, err, database.ErrSchemaOutdated, command)
	}
}
