package search

const (
	// descriptionFactor applies to a word outside the product's name, as "iPhone" is in "Case for iPhone".
	descriptionFactor = 0.7
	// adjacencyBonus applies when two query words follow each other in the title too.
	adjacencyBonus = 0.15
	// headBonus applies when a query word is the title's product type.
	headBonus = 0.15
	// lengthPenalty applies for each word of the title.
	lengthPenalty = 0.01
)

// scoreTitle returns the relevance of title. matches has one element for each clause.
func scoreTitle(clauses []*clause, matches []match, title parsedTitle) float64 {
	score, titleFactor := 0.0, 1.0
	nameEnd := title.FindNameEnd()
	isQualified := false
	for index, match := range matches {
		clause := clauses[index]
		isQualified = isQualified || clause.isQualifier
		if match.factor == 0 {
			continue
		}
		weight := clause.weight * match.factor
		if match.inTitle && match.start > nameEnd && !isQualified && title.IsQualifier(nameEnd) {
			weight *= descriptionFactor
		}
		if index > 0 && match.follows(matches[index-1]) {
			weight += adjacencyBonus * min(clause.weight, clauses[index-1].weight)
		}
		if match.inTitle && title.hasHeadIn(match.start, match.end) {
			titleFactor = 1 + headBonus
		}
		score += weight
	}
	return score * titleFactor / (1 + lengthPenalty*float64(title.Len()))
}
