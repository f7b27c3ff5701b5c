package search

import "pricehop/internal/search/analysis"

func scoreTitle(clauses []*clause, title analysis.Text, matches []match) float64 {
	score := 0.0
	for index, match := range matches {
		score += clauses[index].weight * match.factor
	}
	return score / (1 + 0.05*float64(title.Len()))
}
