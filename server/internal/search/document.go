package search

import (
	"context"
	"fmt"
	"slices"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"pricehop/internal/search/analysis"
)

// document is a row of search_documents.
type document struct {
	number     uint32
	productID  int64
	storeCount int
	titles     []string
	brands     []string
}

// A posting is a document number with the length class of its shortest title in
// the high bits. A bitmap of postings therefore lists short titles first, and
// those are the ones that a query describes most completely.
const (
	numberBits          = 28
	numberMask          = 1<<numberBits - 1
	wordsPerLengthClass = 2
	maxLengthClass      = 7
)

// analyzedDocument is what a document contributes to search_postings and search_phrases.
type analyzedDocument struct {
	posting uint32
	terms   map[string]bool
	phrases map[analysis.Phrase]bool
}

func analyzeDocument(source document) analyzedDocument {
	analyzed := analyzedDocument{terms: map[string]bool{}, phrases: map[analysis.Phrase]bool{}}
	lengthClass := maxLengthClass
	for index, field := range slices.Concat(source.titles, source.brands) {
		text := analysis.Parse(field)
		for _, term := range text.ListTerms() {
			analyzed.terms[term] = true
		}
		for _, phrase := range text.ListPhrases() {
			analyzed.phrases[phrase] = true
		}
		if index < len(source.titles) {
			lengthClass = min(lengthClass, text.Len()/wordsPerLengthClass)
		}
	}
	analyzed.posting = uint32(lengthClass)<<numberBits | source.number
	return analyzed
}

// loadDocuments returns the documents of postings, in no particular order.
func loadDocuments(ctx context.Context, pool *pgxpool.Pool, postings []uint32) ([]document, error) {
	numbers := make([]int32, len(postings))
	for index, posting := range postings {
		numbers[index] = int32(posting & numberMask)
	}
	rows, _ := pool.Query(ctx, `
		SELECT number, product_id, store_count, titles, brands
		FROM search_documents
		WHERE number = ANY ($1) AND store_count > 0`, numbers)
	documents, err := pgx.CollectRows(rows, func(row pgx.CollectableRow) (loaded document, err error) {
		err = row.Scan(&loaded.number, &loaded.productID, &loaded.storeCount, &loaded.titles, &loaded.brands)
		return loaded, err
	})
	if err != nil {
		return nil, fmt.Errorf("load search documents: %w", err)
	}
	return documents, nil
}
