package search

import (
	"math"

	"pricehop/internal/search/analysis"
)

const (
	// rarityExponent flattens BM25's inverse document frequency. In short titles, a product
	// that has more of the query's words is a better match than one with its rarest word.
	rarityExponent = 0.25
	stopWordFactor = 0.2
	// headSharePrior keeps a few titles from making a rare word a product type.
	headSharePrior = 5
)

// computeWeight returns the importance of a clause that matchCount documents match.
// A product type or a model number counts up to twice as much as an attribute.
func computeWeight(clause *clause, matchCount, documentCount int) float64 {
	rarity := math.Log(1 + (float64(documentCount-matchCount)+0.5)/(float64(matchCount)+0.5))
	weight := math.Pow(rarity, rarityExponent)
	switch {
	case clause.isStopWord:
		return weight * stopWordFactor
	case analysis.IsModelNumber(clause.word):
		return weight * 2
	default:
		return weight * (1 + clause.headShare)
	}
}

// computeHeadShare returns the share of the documents of readings in which they are the product type.
func computeHeadShare(readings []reading, counts termCounts) float64 {
	headCount, documentCount := 0, 0
	for _, reading := range readings {
		headCount += counts[headPrefix+reading.joined]
		documentCount += counts[reading.joined]
	}
	return float64(headCount) / float64(documentCount+headSharePrior)
}
