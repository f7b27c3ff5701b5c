// Package deals curates the daily deal groups from the catalogue, and reads them.
package deals

import (
	"cmp"
	"slices"
)

const (
	minDrop = 0.05
	// A price this many times the next lower one suggests another pack size or a misplaced decimal point.
	maxPriceStep = 1.9
	// The highest plausible price of a product, as a multiple of its lowest.
	maxPriceSpread = 2.5
)

// offer is an available offer.
type offer struct {
	storeID  string
	currency string
	price    int64
	// previousPrice is the lowest price before a recent drop, or 0 without one.
	previousPrice int64
}

// comparison is the result of comparing the offers of one product.
type comparison struct {
	isPlausible bool
	// saving is the gap between the lowest and the highest price, as a fraction of the highest.
	saving          float64
	cheapestStoreID string
}

// comparablePrice is a price in euros, or in its own currency when that has no rate.
type comparablePrice struct {
	storeID  string
	currency string
	amount   float64
}

// compareOffers compares an offer whose currency has no rate only with offers in that currency.
func compareOffers(offers []offer, euroRates exchangeRates) comparison {
	prices := make([]comparablePrice, len(offers))
	for index, o := range offers {
		prices[index] = comparablePrice{o.storeID, o.currency, float64(o.price)}
		if rate, hasRate := euroRates[o.currency]; hasRate {
			prices[index] = comparablePrice{o.storeID, "EUR", float64(o.price) / rate}
		}
	}
	slices.SortFunc(prices, func(a, b comparablePrice) int {
		return cmp.Or(cmp.Compare(a.currency, b.currency), cmp.Compare(a.amount, b.amount), cmp.Compare(a.storeID, b.storeID))
	})

	result := comparison{isPlausible: true}
	var lowest comparablePrice
	for index, price := range prices {
		if price.currency != lowest.currency {
			lowest = price
			continue
		}
		if price.amount >= prices[index-1].amount*maxPriceStep || price.amount > lowest.amount*maxPriceSpread {
			return comparison{}
		}
		if saving := (price.amount - lowest.amount) / price.amount; saving > result.saving {
			result.saving, result.cheapestStoreID = saving, lowest.storeID
		}
	}
	return result
}

// computeDrop returns the fraction by which the price fell, or 0 when the drop is too small or implausible.
func computeDrop(o offer) float64 {
	previous, current := float64(o.previousPrice), float64(o.price)
	if previous <= current || previous >= current*maxPriceStep {
		return 0
	}
	drop := (previous - current) / previous
	if drop < minDrop {
		return 0
	}
	return drop
}
