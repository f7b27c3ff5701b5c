package search

import (
	"cmp"
	"slices"

	"github.com/RoaringBitmap/roaring/v2"
)

// partition is a set of postings that match the same ones of the first nextCriterion criteria.
type partition struct {
	postings      *roaring.Bitmap
	nextCriterion int
	// missedWeight is the sum of the weights of the criteria that the postings do not match.
	missedWeight float64
}

// selectCandidates returns the limit postings that match the greatest sum of weights,
// best first. It always splits the partition that has missed the least weight, so it
// intersects only the bitmaps that the result needs.
func selectCandidates(criteria []criterion, limit int) []uint32 {
	criteria = slices.SortedStableFunc(slices.Values(criteria), compareCriteria)

	// The first partitions overlap, which saves a union of all postings; selected removes the duplicates.
	var queue []partition
	missedWeight := 0.0
	for index, criterion := range criteria {
		if !criterion.isSufficient {
			break
		}
		queue = enqueuePartition(queue, partition{criterion.postings, index + 1, missedWeight})
		missedWeight += criterion.weight
	}

	var candidates []uint32
	selected := roaring.New()
	for len(queue) > 0 && len(candidates) < limit {
		best := queue[0]
		queue = queue[1:]
		if best.nextCriterion < len(criteria) {
			criterion := criteria[best.nextCriterion]
			matching := roaring.And(best.postings, criterion.postings)
			others := roaring.AndNot(best.postings, matching)
			queue = enqueuePartition(queue, partition{matching, best.nextCriterion + 1, best.missedWeight})
			queue = enqueuePartition(queue, partition{others, best.nextCriterion + 1, best.missedWeight + criterion.weight})
			continue
		}
		for iterator := best.postings.Iterator(); iterator.HasNext() && len(candidates) < limit; {
			if posting := iterator.Next(); selected.CheckedAdd(posting) {
				candidates = append(candidates, posting)
			}
		}
	}
	return candidates
}

// compareCriteria puts the sufficient criteria first, and then the heavier ones.
func compareCriteria(a, b criterion) int {
	if a.isSufficient == b.isSufficient {
		return cmp.Compare(b.weight, a.weight)
	}
	if a.isSufficient {
		return -1
	}
	return 1
}

// enqueuePartition keeps queue sorted by missedWeight.
func enqueuePartition(queue []partition, added partition) []partition {
	if added.postings.IsEmpty() {
		return queue
	}
	index, _ := slices.BinarySearchFunc(queue, added, func(a, b partition) int { return cmp.Compare(a.missedWeight, b.missedWeight) })
	return slices.Insert(queue, index, added)
}
