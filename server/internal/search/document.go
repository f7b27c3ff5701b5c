package search

import (
	"context"
	"fmt"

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
	// languages has one element for each title.
	languages []string
	brands    []string
}

// parsedTitle is a title with the index of its product type.
type parsedTitle struct {
	analysis.Text
	head    int
	hasHead bool
}

func newParsedTitle(text analysis.Text, language string, brands []analysis.Text) parsedTitle {
	head, hasHead := text.FindHead(language, brands)
	return parsedTitle{Text: text, head: head, hasHead: hasHead}
}

func (t parsedTitle) hasHeadIn(start, end int) bool {
	return t.hasHead && start <= t.head && t.head < end
}

func (d document) parseBrands() []analysis.Text {
	brands := make([]analysis.Text, len(d.brands))
	for index, brand := range d.brands {
		brands[index] = analysis.Parse(brand)
	}
	return brands
}

// loadDocuments returns the documents of postings, in no particular order.
func loadDocuments(ctx context.Context, pool *pgxpool.Pool, postings []uint32) ([]document, error) {
	numbers := make([]int32, len(postings))
	for index, posting := range postings {
		numbers[index] = int32(posting & numberMask)
	}
	rows, _ := pool.Query(ctx, `
		SELECT number, product_id, store_count, titles, languages, brands
		FROM search_documents
		WHERE number = ANY ($1) AND store_count > 0`, numbers)
	documents, err := pgx.CollectRows(rows, func(row pgx.CollectableRow) (loaded document, err error) {
		err = row.Scan(&loaded.number, &loaded.productID, &loaded.storeCount, &loaded.titles, &loaded.languages, &loaded.brands)
		return loaded, err
	})
	if err != nil {
		return nil, fmt.Errorf("load search documents: %w", err)
	}
	return documents, nil
}
