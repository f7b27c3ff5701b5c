package importer

import (
	"encoding/binary"
	"encoding/json"
	"fmt"
	"strconv"

	"github.com/cespare/xxhash/v2"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"pricehop/internal/feed"
	"pricehop/internal/gtin"
)

// feed_key is the product id that the row would have without a GTIN.
// Fixed-width columns come first, where PostgreSQL reads them fastest.
const createStagedOffers = `
	CREATE TEMPORARY TABLE staged_offers (
		product_id bigint, feed_key bigint, row_hash bigint, line bigint, link_key bigint,
		regular_price bigint, sale_price bigint, sale_starts_at timestamptz, sale_ends_at timestamptz,
		in_stock boolean, title text, brand text, image_url text, category_id text, url text, shipping text
	) ON COMMIT DROP`

var stagedColumns = []string{
	"product_id", "feed_key", "row_hash", "line", "link_key",
	"regular_price", "sale_price", "sale_starts_at", "sale_ends_at",
	"in_stock", "title", "brand", "image_url", "category_id", "url", "shipping",
}

func (t *transaction) newCopySource(batches <-chan []feed.Offer) pgx.CopyFromSource {
	var batch []feed.Offer
	return pgx.CopyFromFunc(func() ([]any, error) {
		if len(batch) == 0 {
			if batch = <-batches; batch == nil {
				return nil, nil
			}
		}
		offer := &batch[0]
		batch = batch[1:]
		return t.buildStagedRow(offer)
	})
}

func (t *transaction) buildStagedRow(offer *feed.Offer) ([]any, error) {
	var shipping []byte
	if offer.Shipping != nil {
		var err error
		if shipping, err = json.Marshal(offer.Shipping); err != nil {
			return nil, fmt.Errorf("encode shipping at line %d: %w", offer.Line, err)
		}
	}
	productID, feedKey := int64(offer.GTIN), int64(offer.GTIN)
	if offer.FeedID != "" {
		feedKey = computeFeedKey(t.store.IDNamespace, offer.FeedID)
	}
	if productID == 0 {
		productID = feedKey
	}
	sale := offer.Sale
	return []any{
		productID, feedKey, computeRowHash(offer, t.store.Currency, shipping), int64(offer.Line), offer.LinkKey,
		offer.RegularPrice,
		pgtype.Int8{Int64: sale.Price, Valid: sale.Price != 0},
		pgtype.Timestamptz{Time: sale.StartsAt, Valid: !sale.StartsAt.IsZero()},
		pgtype.Timestamptz{Time: sale.EndsAt, Valid: !sale.EndsAt.IsZero()},
		offer.InStock, offer.Title, offer.Brand, offer.ImageURL, offer.CategoryID, offer.URL, shipping,
	}, nil
}

// computeFeedKey returns the id of a product without a GTIN. These ids are
// published and stored on phones, so the function must never change.
func computeFeedKey(namespace, feedID string) int64 {
	const keyCount = 1<<63 - gtin.Limit
	return gtin.Limit + int64(xxhash.Sum64String(namespace+"\x00"+feedID)%keyCount)
}

// computeRowHash covers every column that an import writes to offers, so that
// unchanged offers are found without comparing their text.
func computeRowHash(offer *feed.Offer, currency string, shipping []byte) int64 {
	content := make([]byte, 0, 1024)
	for _, text := range []string{offer.Title, offer.Brand, offer.ImageURL, offer.CategoryID, offer.URL, currency} {
		content = append(append(content, text...), 0)
	}
	sale := offer.Sale
	for _, number := range []int64{offer.LinkKey, offer.RegularPrice, sale.Price, sale.StartsAt.Unix(), sale.EndsAt.Unix()} {
		content = binary.AppendVarint(content, number)
	}
	content = strconv.AppendBool(content, offer.InStock)
	return int64(xxhash.Sum64(append(content, shipping...)))
}
