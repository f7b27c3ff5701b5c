package feed

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"pricehop/internal/config"
)

const kettleElements = `<g:id>1</g:id><title>Kettle</title><link>https://shop.example/1</link><g:price>19.99 EUR</g:price>`

func buildRSS(itemContent string) string {
	return `<rss version="2.0" xmlns:g="http://base.google.com/ns/1.0"><channel><title>Shop</title>` +
		"\n<item>" + itemContent + "</item></channel></rss>"
}

func buildRSSWithTitle(title string) string {
	return buildRSS(strings.Replace(kettleElements, "Kettle", title, 1))
}

func TestXMLMatchesTheNamespaceNotThePrefix(t *testing.T) {
	offer := readSingleOffer(t, `<rss xmlns:m="http://base.google.com/ns/1.0" xmlns:g="urn:other"><channel><item>
		<m:id>1</m:id><m:title>Kettle</m:title><m:link>https://shop.example/1</m:link>
		<g:price>5 EUR</g:price><m:price>19.99 EUR</m:price></item></channel></rss>`)

	assert.EqualValues(t, 1999, offer.RegularPrice)
}

func TestAtomEntryUsesGooglesIDAndTheAlternateLink(t *testing.T) {
	offer := readSingleOffer(t, `<feed xmlns="http://www.w3.org/2005/Atom" xmlns:g="http://base.google.com/ns/1.0">
		<entry><id>urn:uuid:1</id><g:id>1</g:id><title>Kettle</title><g:price>19.99 EUR</g:price>
		<link rel="enclosure" href="https://shop.example/1.jpg"/><link href="https://shop.example/1"/></entry></feed>`)

	assert.Equal(t, "1", offer.FeedID)
	assert.Equal(t, "https://shop.example/1", offer.URL)
}

func TestNestedPricesAreNotTheProductsPrice(t *testing.T) {
	offer := readSingleOffer(t, buildRSS(`<g:shipping><g:country>AT</g:country><g:price>4.90 EUR</g:price></g:shipping>
		<g:loyalty_program><g:price>1 EUR</g:price></g:loyalty_program>`+kettleElements))

	assert.EqualValues(t, 1999, offer.RegularPrice)
	assert.Equal(t, map[string]int64{"AT": 490}, offer.Shipping)
}

func TestXMLTextToleratesCommonDefects(t *testing.T) {
	for title, expected := range map[string]string{
		"Caf&eacute;&nbsp;set":  "Café set",
		"Salt & pepper":         "Salt & pepper",
		"Ket\x08t&#x1F;l&#11;e": "Kettle",
		"<![CDATA[A <b> B]]>":   "A <b> B",
		"Big <b>red</b> kettle": "Big red kettle",
	} {
		assert.Equal(t, expected, readSingleOffer(t, buildRSSWithTitle(title)).Title)
	}
}

func TestXMLIsDecodedAsItDeclares(t *testing.T) {
	for _, content := range []string{
		`<?xml version="1.0" encoding="ISO-8859-1"?>` + buildRSSWithTitle("Caf\xe9"),
		encodeUTF16(t, `<?xml version="1.0" encoding="UTF-16"?>`+buildRSSWithTitle("Café")),
	} {
		assert.Equal(t, "Café", readSingleOffer(t, content).Title)
	}
}

func TestInvalidUTF8InXMLNamesTheSetting(t *testing.T) {
	_, err := readFeed(buildRSSWithTitle("Caf\xe9"), config.Feed{})

	assert.ErrorIs(t, err, ErrInvalidUTF8)
}

func TestXMLCutAtAnyByteIsTruncated(t *testing.T) {
	content := buildRSSWithTitle("<![CDATA[Kettle]]> &amp; cup")
	for length := 1; length < len(content); length++ {
		_, err := readFeed(content[:length], config.Feed{})
		assert.ErrorIs(t, err, ErrTruncated, length)
	}
}

func TestUnclosedItemFailsTheFeed(t *testing.T) {
	_, err := readFeed(buildRSS(kettleElements+"<item>"+kettleElements), config.Feed{})

	assert.EqualError(t, err, "the <item> at line 2 is not closed")
}

func TestHTMLPageIsNotAFeed(t *testing.T) {
	_, err := readFeed("<!DOCTYPE html><html><body>Sign in</body></html>", config.Feed{})

	assert.ErrorContains(t, err, "HTML error page")
}

func TestItemOverTheLimitFailsTheFeed(t *testing.T) {
	_, err := readFeed(buildRSSWithTitle(strings.Repeat("x", 2<<20)), config.Feed{})

	assert.ErrorIs(t, err, ErrRecordTooLarge)
}
