package feed

import (
	"cmp"
	"maps"
	"slices"
)

// MaxSampleLines is the number of line numbers that a Tally keeps.
const MaxSampleLines = 5

// Reason tells the operator why a row was skipped, or why one of its values was ignored.
type Reason string

// Reasons for which a row is skipped.
const (
	ReasonFieldCount          Reason = "field count differs from the header (unquoted delimiter or line break)"
	ReasonFieldTooLong        Reason = "value exceeds 4096 bytes"
	ReasonNotNew              Reason = "condition is not new"
	ReasonMissingID           Reason = "neither an id nor a valid GTIN"
	ReasonMissingTitle        Reason = "missing title"
	ReasonInvalidLink         Reason = "link is not an http or https URL"
	ReasonUnknownAvailability Reason = "unknown availability"
	ReasonMissingPrice        Reason = "missing price"
	ReasonInvalidPrice        Reason = "price is not a number"
	ReasonNonPositivePrice    Reason = "price is zero or negative"
	ReasonAmbiguousPrice      Reason = "ambiguous price such as 1.015 (set feed.decimal_separator)"
	ReasonCurrencyMismatch    Reason = "currency differs from the store's"
	ReasonInvalidSalePrice    Reason = "sale_price is not a positive number"
	ReasonInvalidSalePeriod   Reason = "sale_price_effective_date is not an ISO 8601 start/end"
	ReasonDuplicate           Reason = "another row for the same product is cheaper or available"
)

// Reasons for which a row is imported without one of its values.
const (
	ReasonInvalidGTIN      Reason = "GTIN has a wrong length or check digit"
	ReasonSpreadsheetGTIN  Reason = "a spreadsheet changed the GTIN to scientific notation (format the column as text)"
	ReasonShopInternalGTIN Reason = "GTIN is a shop-internal code"
	ReasonInvalidImage     Reason = "image_link is not an http or https URL"
	ReasonInvalidShipping  Reason = "shipping is not a country with a price in the store's currency"
)

// Summary counts the rows of a feed.
type Summary struct {
	// RowCount excludes the header and blank rows.
	RowCount int
	Skipped  Tallies
	Warnings Tallies
}

// Tally counts the rows that share a Reason.
type Tally struct {
	Count       int
	SampleLines []int
}

// Tallies holds a Tally for each Reason that occurred.
type Tallies map[Reason]Tally

// CountRows returns the sum of all counts.
func (t Tallies) CountRows() int {
	rowCount := 0
	for _, tally := range t {
		rowCount += tally.Count
	}
	return rowCount
}

// ListReasons returns the reasons, most frequent first.
func (t Tallies) ListReasons() []Reason {
	return slices.SortedFunc(maps.Keys(t), func(first, second Reason) int {
		return cmp.Or(cmp.Compare(t[second].Count, t[first].Count), cmp.Compare(first, second))
	})
}

func (t Tallies) add(reason Reason, line int) {
	tally := t[reason]
	tally.Count++
	if len(tally.SampleLines) < MaxSampleLines {
		tally.SampleLines = append(tally.SampleLines, line)
	}
	t[reason] = tally
}
