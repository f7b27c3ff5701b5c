package feed

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestParseSalePeriodAcceptsISO8601Forms(t *testing.T) {
	for text, expected := range map[string]string{
		"2026-11-20T16:30+0100/2026-11-30T23:59+0100":        "2026-11-20T15:30:00Z/2026-11-30T22:59:00Z",
		"2026-11-20T16:30:15Z / 2026-11-30T23:59:59.0-05:00": "2026-11-20T16:30:15Z/2026-12-01T04:59:59Z",
		"2026-11-20 16:30/2026-11-30 18:00:00":               "2026-11-20T16:30:00Z/2026-11-30T18:00:00Z",
		"2026-11-20/2026-11-20":                              "2026-11-20T00:00:00Z/2026-11-21T00:00:00Z",
	} {
		startsAt, endsAt, err := parseSalePeriod(text)
		require.NoError(t, err, text)
		assert.Equal(t, expected, startsAt.Format(time.RFC3339)+"/"+endsAt.Format(time.RFC3339))
	}
}

func TestParseSalePeriodLeavesAnEmptyBoundOpen(t *testing.T) {
	_, endsAt, err := parseSalePeriod("2026-11-20/")

	require.NoError(t, err)
	assert.Zero(t, endsAt)
}

func TestParseSalePeriodRejectsOtherText(t *testing.T) {
	for _, text := range []string{
		"2026-11-20", "2026-11-30/2026-11-20", "20.11.2026/30.11.2026", "2026-02-30/2026-03-05",
		"0001-01-01T00:00Z/0001-01-01T00:00Z",
	} {
		_, _, err := parseSalePeriod(text)
		assert.ErrorIs(t, err, errInvalidSalePeriod, text)
	}
}

func FuzzParseSalePeriod(f *testing.F) {
	f.Add("2026-11-20T16:30+0100/2026-11-30T23:59:59.5Z")
	f.Add("2026-11-20/")
	f.Fuzz(func(t *testing.T, text string) {
		startsAt, endsAt, err := parseSalePeriod(text)
		if err != nil || endsAt.IsZero() {
			return
		}
		// PostgreSQL stores microseconds, and both bounds become keys of price_changes.
		require.True(t, startsAt.Truncate(time.Microsecond).Before(endsAt.Truncate(time.Microsecond)))
	})
}
