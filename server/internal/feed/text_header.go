package feed

import (
	"cmp"
	"fmt"
	"maps"
	"slices"
	"strings"
)

// header describes the columns of a text feed.
type header struct {
	dialect dialect
	names   []string
	// columns holds the columns that are imported, ordered by rank.
	columns []column
}

type column struct {
	binding
	index int
}

// parseHeader splits the first line of text with the delimiter that yields the most known columns.
func parseHeader(text, terminator string, bindings bindingsByName) header {
	var candidates []header
	for _, delimiter := range []string{"\t", ",", ";", "|"} {
		candidate := header{dialect: dialect{delimiter: delimiter, terminator: terminator}}
		for index, name := range candidate.dialect.splitLine(text).fields {
			candidate.names = append(candidate.names, normalizeName(name))
			candidate.columns = append(candidate.columns, bindColumn(name, index, bindings)...)
		}
		slices.SortStableFunc(candidate.columns, func(a, b column) int { return cmp.Compare(a.rank, b.rank) })
		candidates = append(candidates, candidate)
	}
	return slices.MaxFunc(candidates, compareHeaders)
}

func compareHeaders(first, second header) int {
	return cmp.Compare(len(first.columns), len(second.columns))
}

func bindColumn(name string, index int, bindings bindingsByName) []column {
	matches := bindings[normalizeName(name)]
	baseName, parts, _ := strings.Cut(name, "(")
	shippingParts := parseShippingParts(parts)
	if len(matches) == 0 && shippingParts != nil {
		// Any other parentheses can change a field's meaning, as in "price (net)" or "shipping (days)".
		matches = slices.DeleteFunc(slices.Clone(bindings[normalizeName(baseName)]),
			func(match binding) bool { return match.field != fieldShipping })
	}
	var columns []column
	for _, match := range matches {
		if match.field == fieldShipping {
			match.shippingParts = shippingParts
		}
		columns = append(columns, column{binding: match, index: index})
	}
	return columns
}

// findColumn returns the index of the preferred column of target, or -1.
func (h header) findColumn(target field) int {
	for _, candidate := range h.columns {
		if candidate.field == target {
			return candidate.index
		}
	}
	return -1
}

func (h header) listMissingFields() []string {
	var missing []string
	if h.findColumn(fieldID) < 0 && h.findColumn(fieldGTIN) < 0 {
		missing = append(missing, "id or gtin")
	}
	for _, required := range []field{fieldTitle, fieldLink, fieldPrice} {
		if h.findColumn(required) < 0 {
			missing = append(missing, required.String())
		}
	}
	return missing
}

// validate never quotes the feed, since an error page in its place can contain the feed's key.
func (h header) validate(columnMapping map[string]string) error {
	for _, key := range slices.Sorted(maps.Keys(columnMapping)) {
		if !slices.Contains(h.names, normalizeName(columnMapping[key])) {
			return fmt.Errorf("feed.column_mapping.%s: the header has no column %q", key, columnMapping[key])
		}
	}
	if missing := h.listMissingFields(); len(missing) > 0 {
		return fmt.Errorf("the header has no column for %s: name the feed's columns in feed.column_mapping",
			strings.Join(missing, ", "))
	}
	for _, candidate := range h.columns {
		isPrice := candidate.field == fieldPrice || candidate.field == fieldSalePrice
		if isPrice && slices.Index(h.names, h.names[candidate.index]) != candidate.index {
			return fmt.Errorf("the header has more than one %s column", candidate.field)
		}
	}
	return nil
}

// acceptsFieldCount allows a row without its trailing empty fields. It must
// still reach every column whose absence would change the price or availability.
func (h header) acceptsFieldCount(count int) bool {
	lastRequiredIndex := max(h.findColumn(fieldPrice), h.findColumn(fieldAvailability))
	return count == len(h.names) || (count > lastRequiredIndex && count < len(h.names))
}

// hasLink reports whether fields has a URL in the link column, as every product row does.
func (h header) hasLink(fields []string) bool {
	index := h.findColumn(fieldLink)
	return index < len(fields) && hasHTTPScheme(strings.TrimSpace(fields[index]))
}
