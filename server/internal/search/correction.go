package search

import (
	"cmp"
	"context"
	"maps"
	"slices"
	"unicode/utf8"

	"github.com/jackc/pgx/v5/pgxpool"

	"pricehop/internal/search/analysis"
)

const (
	// maxCorrectedWords bounds the work for a query of unknown words.
	maxCorrectedWords = 3
	maxCorrections    = 3
	maxCompletions    = 8
	// The limits are in rows of search_postings.
	completionRowLimit       = 300
	editedCompletionRowLimit = 16
	minEditedPrefixRunes     = 4
	// In a large catalogue, some titles contain the same typo as the query. A word in at
	// most maxTypoDocuments is also read as a term that is typoRatio times as frequent.
	maxTypoDocuments = 5
	typoRatio        = 100
)

// correctUnknownWords gives readings to the clauses that have none.
func correctUnknownWords(ctx context.Context, pool *pgxpool.Pool, clauses []*clause) error {
	correctedCount := 0
	for _, clause := range clauses {
		if len(clause.readings) > 0 || clause.isStopWord || correctedCount == maxCorrectedWords {
			continue
		}
		readings, err := listCorrections(ctx, pool, clause.word)
		if err != nil {
			return err
		}
		clause.readings = readings
		correctedCount++
	}
	return nil
}

// correctRareWords adds readings to the clauses whose word is probably a typo in a few titles as well.
func correctRareWords(ctx context.Context, pool *pgxpool.Pool, clauses []*clause) error {
	correctedCount := 0
	for _, clause := range clauses {
		isRare := clause.documentCount > 0 && clause.documentCount <= maxTypoDocuments
		if !isRare || analysis.HasDigit(clause.word) || correctedCount == maxCorrectedWords {
			continue
		}
		counts, err := countEdits(ctx, pool, clause.word)
		if err != nil {
			return err
		}
		maps.DeleteFunc(counts, func(_ string, count int) bool { return count < typoRatio*clause.documentCount })
		clause.readings = append(clause.readings, selectMostFrequent(counts, 1)...)
		correctedCount++
	}
	return nil
}

// listCorrections reads word as the start of a term, as a term with one typo, or else as two terms.
func listCorrections(ctx context.Context, pool *pgxpool.Pool, word string) ([]reading, error) {
	completions, err := listCompletions(ctx, pool, []string{word}, completionRowLimit)
	if err != nil {
		return nil, err
	}
	// A model number that is one edit away is another product.
	if len(completions) > 0 && analysis.HasDigit(word) {
		return completions, nil
	}
	counts, err := countEdits(ctx, pool, word)
	if err != nil {
		return nil, err
	}
	if corrections := append(selectMostFrequent(counts, maxCorrections), completions...); len(corrections) > 0 {
		return corrections, nil
	}
	return findSplit(ctx, pool, word)
}

// findSplit returns the most frequent reading of word as two terms, if there is one.
func findSplit(ctx context.Context, pool *pgxpool.Pool, word string) ([]reading, error) {
	splits := analysis.ListSplits(word)
	if len(splits) == 0 {
		return nil, nil
	}
	counts, err := countTerms(ctx, pool, slices.Concat(splits...))
	if err != nil {
		return nil, err
	}
	split := slices.MaxFunc(splits, func(a, b []string) int { return counts.countRarest(a) - counts.countRarest(b) })
	return keepIndexed([]reading{newReading(correctionFactor, split...)}, counts), nil
}

// listEditedCompletions reads word as the start of a term, typed with one typo.
func listEditedCompletions(ctx context.Context, pool *pgxpool.Pool, word string) ([]reading, error) {
	if utf8.RuneCountInString(word) < minEditedPrefixRunes {
		return nil, nil
	}
	return listCompletions(ctx, pool, analysis.ListEdits(word), editedCompletionRowLimit)
}

func listCompletions(ctx context.Context, pool *pgxpool.Pool, prefixes []string, rowLimit int) ([]reading, error) {
	counts, err := countCompletions(ctx, pool, prefixes, rowLimit)
	if err != nil {
		return nil, err
	}
	return selectMostFrequent(counts, maxCompletions), nil
}

// selectMostFrequent returns readings for the most frequent terms of counts.
func selectMostFrequent(counts termCounts, limit int) []reading {
	terms := slices.SortedFunc(maps.Keys(counts), func(a, b string) int { return cmp.Or(counts[b]-counts[a], cmp.Compare(a, b)) })
	var readings []reading
	for _, term := range terms[:min(limit, len(terms))] {
		readings = append(readings, newReading(correctionFactor, term))
	}
	return readings
}
