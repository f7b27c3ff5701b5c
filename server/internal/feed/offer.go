package feed

import (
	"cmp"
	"strings"

	"pricehop/internal/category"
	"pricehop/internal/config"
	"pricehop/internal/gtin"
	"pricehop/internal/money"
	"pricehop/internal/storelink"
)

// Offer is a valid row of a feed. Amounts are minor units of the store's currency.
type Offer struct {
	Line int
	// FeedID is empty, or GTIN is zero, when the row lacks it; never both.
	FeedID       string
	GTIN         gtin.GTIN
	Title        string
	Brand        string
	ImageURL     string
	CategoryID   string
	URL          string
	LinkKey      int64
	RegularPrice int64
	Sale         Sale
	InStock      bool
	// Shipping maps a country code to the lowest delivery cost; nil when the row has none.
	Shipping map[string]int64
}

// converter validates records against one store's settings.
type converter struct {
	store    config.Store
	format   money.Format
	warnings Tallies
}

func newConverter(store config.Store, warnings Tallies) converter {
	format := money.Format{Currency: store.Currency, DecimalSeparator: store.Feed.DecimalSeparator}
	return converter{store: store, format: format, warnings: warnings}
}

// convertRecord returns an offer, or the reason to skip source.
func (c converter) convertRecord(source *record) (Offer, Reason) {
	offer := Offer{
		Line:       source.line,
		FeedID:     source.values[fieldID],
		Title:      source.values[fieldTitle],
		Brand:      source.values[fieldBrand],
		CategoryID: category.MapTaxonomy(source.values[fieldCategory]),
	}
	var gtinWarning, imageWarning, shippingWarning, linkReason, priceReason, saleReason, stockReason Reason
	offer.GTIN, gtinWarning = selectGTIN(source.gtins)
	offer.ImageURL, imageWarning = convertImageLink(source.values[fieldImageLink])
	offer.Shipping, shippingWarning = c.convertShipping(source.shipping)
	offer.URL, offer.LinkKey, linkReason = c.convertLink(source)
	offer.RegularPrice, priceReason = c.convertPrice(source)
	offer.Sale, saleReason = c.convertSale(source, offer.RegularPrice)
	offer.InStock, stockReason = convertAvailability(source)

	reason := cmp.Or(
		source.defect, checkCondition(source), checkIdentity(offer), priceReason, saleReason, linkReason, stockReason,
	)
	if reason != "" {
		return Offer{}, reason
	}
	for _, warning := range []Reason{gtinWarning, imageWarning, shippingWarning} {
		if warning != "" {
			c.warnings.add(warning, source.line)
		}
	}
	return offer, ""
}

func checkIdentity(offer Offer) Reason {
	if offer.FeedID == "" && offer.GTIN == 0 {
		return ReasonMissingID
	}
	if offer.Title == "" {
		return ReasonMissingTitle
	}
	return ""
}

// convertLink computes the key from the merchant's own page when link is an
// affiliate network's redirect, since shoppers paste the former.
func (c converter) convertLink(source *record) (link string, key int64, reason Reason) {
	link = escapeSpaces(source.values[fieldLink])
	key, err := storelink.ComputeKey(link, c.store.AffiliateParameter)
	if err != nil {
		return "", 0, ReasonInvalidLink
	}
	if page := source.values[fieldPageLink]; page != "" {
		if pageKey, err := storelink.ComputeKey(page, c.store.AffiliateParameter); err == nil {
			key = pageKey
		}
	}
	return link, key, ""
}

func convertImageLink(link string) (string, Reason) {
	if link != "" && !hasHTTPScheme(link) {
		return "", ReasonInvalidImage
	}
	return escapeSpaces(link), ""
}

func hasHTTPScheme(link string) bool {
	scheme, _, found := strings.Cut(link, "://")
	return found && (strings.EqualFold(scheme, "https") || strings.EqualFold(scheme, "http"))
}

func escapeSpaces(link string) string {
	return strings.ReplaceAll(link, " ", "%20")
}
