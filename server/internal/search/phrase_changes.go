package search

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/jackc/pgx/v5"

	"pricehop/internal/search/analysis"
)

// phraseChanges collects one batch's changes to the document counts in search_phrases.
type phraseChanges map[string]int32

func (c phraseChanges) record(before, after analyzedDocument) {
	for phrase := range before.phrases {
		if !after.phrases[phrase] {
			c[phrase]--
		}
	}
	for phrase := range after.phrases {
		if !before.phrases[phrase] {
			c[phrase]++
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
		INSERT INTO search_phrases (phrase, key, document_count)
		SELECT * FROM unnest($1::text[], $2::text[], $3::integer[])
		ON CONFLICT (phrase) DO UPDATE
		SET document_count = search_phrases.document_count + excluded.document_count`, phrases, keys, deltas)
	if err != nil {
		return fmt.Errorf("save phrases: %w", err)
	}
	if _, err := tx.Exec(ctx, `DELETE FROM search_phrases WHERE tier = 0`); err != nil {
		return fmt.Errorf("delete unused phrases: %w", err)
	}
	return nil
}
