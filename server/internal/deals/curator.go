package deals

import (
	"cmp"
	"slices"

	"pricehop/internal/api"
)

const (
	maxGroupSize = 120
	// minSizeLimit is the least that a small catalogue reduces the limit of a group to.
	minSizeLimit = 20
	minSaving    = 0.05
	minGemSaving = 0.10
)

// curator applies the rules of the three groups to a stream of products.
type curator struct {
	state              catalogState
	hot, savings, gems candidateSet
	savingCount        int
}

func newCurator(state catalogState) *curator {
	return &curator{state: state, hot: candidateSet{}, savings: candidateSet{}, gems: candidateSet{}}
}

func (c *curator) addProduct(p product) {
	result := compareOffers(p.offers, c.state.euroRates)
	if !result.isPlausible {
		return
	}
	c.addLargestDrop(p)
	if result.saving < minSaving {
		return
	}
	c.savingCount++
	saving := candidate{productID: p.id, score: result.saving, bucket: bucket{p.categoryID, result.cheapestStoreID}}
	c.savings.addCandidate(saving)
	if result.saving >= minGemSaving && c.hasLowVisibility(p) {
		c.gems.addCandidate(saving)
	}
	if !c.state.hasPriceHistory {
		saving.score *= float64(len(p.offers))
		c.hot.addCandidate(saving)
	}
}

func (c *curator) addLargestDrop(p product) {
	largest := slices.MinFunc(p.offers, func(a, b offer) int {
		return cmp.Or(cmp.Compare(computeDrop(b), computeDrop(a)), cmp.Compare(a.storeID, b.storeID))
	})
	if drop := computeDrop(largest); drop > 0 {
		c.hot.addCandidate(candidate{
			productID:     p.id,
			score:         drop,
			bucket:        bucket{p.categoryID, largest.storeID},
			previousPrice: largest.previousPrice,
		})
	}
}

// hasLowVisibility reports whether at most half of the stores, rounded up, stock p.
// Two stores always qualify, since a saving needs two.
func (c *curator) hasLowVisibility(p product) bool {
	return len(p.offers) <= max(2, (c.state.storeCount+1)/2)
}

func (c *curator) takeGroups() map[api.DealGroup][]candidate {
	// In a small catalogue, two full groups would leave no products for the Hidden Gems.
	sizeLimit := min(max(c.savingCount/3, minSizeLimit), maxGroupSize)
	hotSizeLimit := sizeLimit
	if c.state.hasPriceHistory {
		hotSizeLimit = maxGroupSize
	}
	hot := c.hot.takeGroup(hotSizeLimit)
	savings := c.savings.takeGroup(sizeLimit)
	c.gems.removeProducts(slices.Concat(hot, savings))
	return map[api.DealGroup][]candidate{
		api.DealGroupHot:     hot,
		api.DealGroupSavings: savings,
		api.DealGroupGems:    c.gems.takeGroup(maxGroupSize),
	}
}
