package feed

import (
	"errors"
	"strings"
	"time"
)

var errInvalidSalePeriod = errors.New("invalid sale period")

// time.Parse also accepts fractional seconds after each layout with seconds.
var timestampLayouts = []string{
	"2006-01-02T15:04Z0700",
	"2006-01-02T15:04:05Z07:00",
	"2006-01-02T15:04:05Z0700",
	"2006-01-02T15:04Z07:00",
	"2006-01-02T15:04:05Z07",
	"2006-01-02T15:04Z07",
	"2006-01-02T15:04:05",
	"2006-01-02T15:04",
}

// parseSalePeriod reads "start/end" in ISO 8601. An empty text or bound is
// unbounded, a time without an offset is UTC, and a date-only end includes that day.
func parseSalePeriod(text string) (startsAt, endsAt time.Time, err error) {
	if text == "" {
		return time.Time{}, time.Time{}, nil
	}
	startText, endText, hasSeparator := strings.Cut(text, "/")
	startsAt, startErr := parseBound(startText, 0)
	endsAt, endErr := parseBound(endText, 24*time.Hour)
	if !hasSeparator || startErr != nil || endErr != nil || (!endsAt.IsZero() && !startsAt.Before(endsAt)) {
		return time.Time{}, time.Time{}, errInvalidSalePeriod
	}
	return startsAt, endsAt, nil
}

// parseBound adds dateOnlyOffset to a value that has no time of day.
func parseBound(text string, dateOnlyOffset time.Duration) (time.Time, error) {
	text = strings.ToUpper(strings.TrimSpace(text))
	if text == "" {
		return time.Time{}, nil
	}
	// An exporter's null date, such as 0001-01-01, must not read as an unbounded sale.
	if text < "1970" {
		return time.Time{}, errInvalidSalePeriod
	}
	if len(text) == len(time.DateOnly) {
		date, err := time.Parse(time.DateOnly, text)
		return date.Add(dateOnlyOffset), err
	}
	text = strings.Replace(text, " ", "T", 1)
	for _, layout := range timestampLayouts {
		if timestamp, err := time.Parse(layout, text); err == nil {
			return timestamp.UTC().Truncate(time.Second), nil
		}
	}
	return time.Time{}, errInvalidSalePeriod
}
