package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

const importRatesDocument = `<Envelope><Cube><Cube time="2026-01-09"><Cube currency="GBP" rate="0.85"/></Cube></Cube></Envelope>`

func TestImportRatesPrintsTheCurrentDate(t *testing.T) {
	cli := newCommandLine(t)

	output := cli.getOutput("import-rates", cli.writeFile(importRatesDocument))

	assert.Equal(t, "The current rates are those of 2026-01-09, for 2 currencies.\n", output)
}

func TestImportRatesNeedsASource(t *testing.T) {
	_, err := newCommandLine(t).runCommand("import-rates")

	assert.ErrorContains(t, err, "no source: set rates.source")
}
