package search

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/jackc/pgx/v5"

	"pricehop/internal/search/analysis"
)

// phraseChanges collects one batch's changes to the weights in search_phrases.
type phraseChanges map[string]int32

func (c phraseChanges) record(before, after analyzedDocument) {
	for phrase, weight := range before.phrases {
		if weight != after.phrases[phrase] {
			c[phrase] -= weight
		}
	}
	for phrase, weight := range after.phrases {
		if weight != before.phrases[phrase] {
			c[phrase] += weight
		}
	}
}

func (c phraseChanges) save(ctx context.Context, tx pgx.Tx) error {
	// In sorted order, consecutive rows share index pages.
	phrases := slices.Sorted(maps.Keys(c))
	keys, deltas := make([]string, len(c)), make([]int32, len(c))
	for index, phrase := range phrases {
		keys[index], deltas[index] = analysis.Parse(phrase).GetKey(), c[phrase]
	}
	_, err := tx.Exec(ctx, `
		INSERT INTO search_phrases (phrase, key, weight)
		SELECT * FROM unnest($1::text[], $2::text[], $3::integer[])
		ON CONFLICT (phrase) DO UPDATE
		SET weight = search_phrases.weight + excluded.weight`, phrases, keys, deltas)
	if err != nil {
		return fmt.Errorf("save phrases: %w", err)
	}
	if _, err := tx.Exec(ctx, `DELETE FROM search_phrases WHERE tier = 0`); err != nil {
		return fmt.Errorf("delete unused phrases: %w", err)
	}
	return nil
}
