package feed

import (
	"cmp"
	"slices"
	"strings"
)

// defaultShippingParts names the parts of a value, by their count, when the header does not.
var defaultShippingParts = map[int][]string{
	1: {"price"},
	2: {"country", "price"},
	4: {"country", "region", "service", "price"},
	8: {"country", "region", "service", "price", "minhandlingtime", "maxhandlingtime", "mintransittime", "maxtransittime"},
}

// shippingEntry is one unvalidated delivery option.
type shippingEntry struct {
	country     string
	price       string
	isRegional  bool
	isMalformed bool
}

func (e *shippingEntry) setPart(name, value string) {
	switch name {
	case "country":
		e.country = strings.ToUpper(value)
	case "price":
		e.price = value
	case "region", "postalcode", "locationid", "locationgroupname":
		e.isRegional = e.isRegional || value != ""
	}
}

// parseShippingParts reads the "country:price)" of a header. It returns nil if no part is the price.
func parseShippingParts(text string) []string {
	var parts []string
	for name := range strings.SplitSeq(text, ":") {
		parts = append(parts, normalizeName(name))
	}
	if !slices.Contains(parts, "price") {
		return nil
	}
	return parts
}

// splitShipping reads a cell such as "DE:4,90 EUR,AT:9,90 EUR".
func splitShipping(cell string, partNames []string) []shippingEntry {
	var entries []shippingEntry
	start := 0
	for index, character := range cell {
		if isListSeparator(character) && startsWithCountry(cell[index+1:]) {
			entries = append(entries, parseShippingEntry(cell[start:index], partNames))
			start = index + 1
		}
	}
	return append(entries, parseShippingEntry(cell[start:], partNames))
}

func startsWithCountry(text string) bool {
	text = strings.TrimSpace(text)
	return len(text) > 2 && text[2] == ':' && isCountryCode(strings.ToUpper(text[:2]))
}

func isCountryCode(text string) bool {
	return len(text) == 2 && !strings.ContainsFunc(text, func(letter rune) bool { return letter < 'A' || letter > 'Z' })
}

func parseShippingEntry(text string, partNames []string) shippingEntry {
	values := strings.Split(text, ":")
	if partNames == nil {
		partNames = defaultShippingParts[len(values)]
	}
	// With surplus values, the one at the index of the price can be a region or a number of days.
	if len(values) > len(partNames) {
		return shippingEntry{isMalformed: true}
	}
	var entry shippingEntry
	for index, value := range values {
		entry.setPart(partNames[index], strings.TrimSpace(value))
	}
	return entry
}

// convertShipping keeps the cheapest option that covers a whole country. An
// entry without a price means that the cost is unknown, not that it is zero.
func (c converter) convertShipping(entries []shippingEntry) (map[string]int64, Reason) {
	var costs map[string]int64
	var warning Reason
	for _, entry := range entries {
		if !entry.isMalformed && (entry.isRegional || entry.price == "") {
			continue
		}
		country := cmp.Or(entry.country, c.store.CountryCode)
		if country == "UK" {
			country = "GB"
		}
		cost, err := c.format.Parse(entry.price)
		if err != nil || !isCountryCode(country) {
			warning = ReasonInvalidShipping
			continue
		}
		if costs == nil {
			costs = map[string]int64{}
		}
		if lowest, found := costs[country]; !found || cost < lowest {
			costs[country] = cost
		}
	}
	return costs, warning
}
