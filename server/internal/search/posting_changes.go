package search

import (
	"cmp"
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/RoaringBitmap/roaring/v2"
	"github.com/jackc/pgx/v5"
)

const (
	// blockBits gives the number of documents in one row of search_postings.
	blockBits = 17
	// postingChunkSize bounds the bitmaps in memory when a batch touches every block.
	postingChunkSize = 1000
)

type postingKey struct {
	term  string
	block int32
}

type postingChange struct {
	removed, added []uint32
}

// postingChanges collects one batch's changes to search_postings.
type postingChanges map[postingKey]*postingChange

func (c postingChanges) record(before, after analyzedDocument) {
	hasMoved := before.posting != after.posting
	for term := range before.terms {
		if hasMoved || !after.terms[term] {
			change := c.getChange(term, before.posting)
			change.removed = append(change.removed, before.posting)
		}
	}
	for term := range after.terms {
		if hasMoved || !before.terms[term] {
			change := c.getChange(term, after.posting)
			change.added = append(change.added, after.posting)
		}
	}
}

func (c postingChanges) getChange(term string, posting uint32) *postingChange {
	key := postingKey{term: term, block: int32(posting & numberMask >> blockBits)}
	if c[key] == nil {
		c[key] = &postingChange{}
	}
	return c[key]
}

func (c postingChanges) save(ctx context.Context, tx pgx.Tx) error {
	keys := slices.SortedFunc(maps.Keys(c), func(a, b postingKey) int {
		return cmp.Or(cmp.Compare(a.term, b.term), cmp.Compare(a.block, b.block))
	})
	for chunk := range slices.Chunk(keys, postingChunkSize) {
		if err := c.saveRows(ctx, tx, chunk); err != nil {
			return err
		}
	}
	return nil
}

func (c postingChanges) saveRows(ctx context.Context, tx pgx.Tx, keys []postingKey) error {
	terms, blocks := make([]string, len(keys)), make([]int32, len(keys))
	for index, key := range keys {
		terms[index], blocks[index] = key.term, key.block
	}
	rows, _ := tx.Query(ctx, `
		SELECT (SELECT bitmap FROM search_postings WHERE term = changed.term AND block = changed.block)
		FROM unnest($1::text[], $2::integer[]) WITH ORDINALITY AS changed (term, block, position)
		ORDER BY position`, terms, blocks)
	bitmaps, err := pgx.CollectRows(rows, pgx.RowTo[[]byte])
	if err != nil {
		return fmt.Errorf("load changed postings: %w", err)
	}

	counts := make([]int32, len(keys))
	var addedTerms, removedTerms []string
	for index, key := range keys {
		if bitmaps[index] == nil {
			addedTerms = append(addedTerms, key.term)
		}
		if bitmaps[index], counts[index], err = c[key].apply(bitmaps[index]); err != nil {
			return fmt.Errorf("change postings of block %d: %w", key.block, err)
		}
		if counts[index] == 0 {
			removedTerms = append(removedTerms, key.term)
		}
	}
	_, err = tx.Exec(ctx, `
		WITH changed (term, block, document_count, bitmap) AS (
			SELECT * FROM unnest($1::text[], $2::integer[], $3::integer[], $4::bytea[])
		), emptied AS (
			DELETE FROM search_postings USING changed
			WHERE changed.document_count = 0
				AND search_postings.term = changed.term AND search_postings.block = changed.block
		)
		INSERT INTO search_postings (term, block, document_count, bitmap)
		SELECT * FROM changed WHERE document_count > 0
		ON CONFLICT (term, block) DO UPDATE
		SET document_count = excluded.document_count, bitmap = excluded.bitmap`, terms, blocks, counts, bitmaps)
	if err != nil {
		return fmt.Errorf("save postings: %w", err)
	}
	return updateWords(ctx, tx, addedTerms, removedTerms)
}

// apply returns the changed bitmap and its cardinality. stored is nil for a new row.
func (c *postingChange) apply(stored []byte) ([]byte, int32, error) {
	bitmap := roaring.New()
	if stored != nil {
		if err := bitmap.UnmarshalBinary(stored); err != nil {
			return nil, 0, fmt.Errorf("decode bitmap: %w", err)
		}
	}
	for _, posting := range c.removed {
		bitmap.Remove(posting)
	}
	bitmap.AddMany(c.added)
	encoded, err := bitmap.MarshalBinary()
	if err != nil {
		return nil, 0, fmt.Errorf("encode bitmap: %w", err)
	}
	return encoded, int32(bitmap.GetCardinality()), nil
}
