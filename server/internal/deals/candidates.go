package deals

import (
	"cmp"
	"slices"
)

// candidate is a product that qualifies for a group.
type candidate struct {
	productID int64
	score     float64
	bucket    bucket
	// previousPrice is set when the price dropped in the bucket's store, and is 0 otherwise.
	previousPrice int64
}

// bucket holds the two dimensions that a group is spread over.
type bucket struct {
	categoryID string
	storeID    string
}

// compareCandidates orders the highest score first.
func compareCandidates(a, b candidate) int {
	return cmp.Or(cmp.Compare(b.score, a.score), cmp.Compare(a.productID, b.productID))
}

// bucketCapacity is enough to fill a group from one bucket after excluding the two other groups.
const bucketCapacity = 3 * maxGroupSize

// candidateSet keeps the best candidates of each bucket, in order, so its size does not grow with the catalogue.
type candidateSet map[bucket][]candidate

func (s candidateSet) addCandidate(c candidate) {
	kept := s[c.bucket]
	index, _ := slices.BinarySearchFunc(kept, c, compareCandidates)
	kept = slices.Insert(kept, index, c)
	s[c.bucket] = kept[:min(len(kept), bucketCapacity)]
}

func (s candidateSet) removeProducts(excluded []candidate) {
	isExcluded := map[int64]bool{}
	for _, c := range excluded {
		isExcluded[c.productID] = true
	}
	for key, kept := range s {
		s[key] = slices.DeleteFunc(kept, func(c candidate) bool { return isExcluded[c.productID] })
	}
}

// takeGroup removes up to size candidates and returns them by score. Each step takes
// the best candidate among the categories and stores that the group has least of.
func (s candidateSet) takeGroup(size int) []candidate {
	categoryCounts, storeCounts := map[string]int{}, map[string]int{}
	countUses := func(c candidate) int { return categoryCounts[c.bucket.categoryID] + storeCounts[c.bucket.storeID] }

	var group []candidate
	for len(group) < size {
		leaders := s.listBucketLeaders()
		if len(leaders) == 0 {
			break
		}
		next := slices.MinFunc(leaders, func(a, b candidate) int {
			return cmp.Or(cmp.Compare(countUses(a), countUses(b)), compareCandidates(a, b))
		})
		group = append(group, next)
		s[next.bucket] = s[next.bucket][1:]
		categoryCounts[next.bucket.categoryID]++
		storeCounts[next.bucket.storeID]++
	}
	slices.SortFunc(group, compareCandidates)
	return group
}

func (s candidateSet) listBucketLeaders() []candidate {
	var leaders []candidate
	for _, kept := range s {
		if len(kept) > 0 {
			leaders = append(leaders, kept[0])
		}
	}
	return leaders
}
