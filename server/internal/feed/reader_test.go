package feed

import (
	"errors"
	"io"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"pricehop/internal/config"
)

type result struct {
	Summary
	offers []Offer
}

func readFeed(content string, settings config.Feed) (result, error) {
	store := config.Store{CountryCode: "DE", Currency: "EUR", AffiliateParameter: "tag", Feed: settings}
	reader, err := NewReader(strings.NewReader(content), store)
	if err != nil {
		return result{}, err
	}
	var offers []Offer
	for {
		offer, err := reader.ReadOffer()
		if errors.Is(err, io.EOF) {
			return result{Summary: reader.GetSummary(), offers: offers}, nil
		}
		if err != nil {
			return result{}, err
		}
		offers = append(offers, offer)
	}
}

func readValidFeed(t *testing.T, content string) result {
	t.Helper()
	actual, err := readFeed(content, config.Feed{})
	require.NoError(t, err)
	return actual
}

func readSingleOffer(t *testing.T, content string) Offer {
	t.Helper()
	actual := readValidFeed(t, content)
	require.Len(t, actual.offers, 1, actual.Skipped)
	return actual.offers[0]
}

func (r result) mapPricesByTitle() map[string]int64 {
	prices := map[string]int64{}
	for _, offer := range r.offers {
		prices[offer.Title] = offer.RegularPrice
	}
	return prices
}

func FuzzReader(f *testing.F) {
	f.Add(csvHeader + kettleRow + "2,\"Best\" \"x\n,https://shop.example/2,\"5,00\"\r\n")
	f.Add("id\ttitle\tlink\tprice\tgtin\tshipping(country:price)\n1\tKettle\thttp://a.example\t1\t96385074\tDE:1,AT:2\n")
	f.Add(buildRSS(kettleElements + `<g:shipping><g:country>DE</g:country><g:price>1</g:price></g:shipping>`))
	f.Fuzz(func(t *testing.T, content string) {
		actual, err := readFeed(content, config.Feed{})
		if err != nil {
			return
		}
		require.Equal(t, actual.RowCount, len(actual.offers)+actual.Skipped.CountRows())
		for _, offer := range actual.offers {
			require.Positive(t, offer.RegularPrice)
			require.NotEmpty(t, offer.Title)
			require.True(t, hasHTTPScheme(offer.URL), offer.URL)
			// PostgreSQL would fail the whole import on either.
			text := offer.Title + offer.Brand + offer.URL + offer.ImageURL
			require.True(t, utf8.ValidString(text))
			require.NotContains(t, text, "\x00")
		}
	})
}
