package config

import (
	"fmt"
	"maps"
	"regexp"
	"slices"

	"golang.org/x/text/encoding/htmlindex"
)

// minRetentionDays covers what a Hot Deal reads: a drop of the last 7 days and the 30 days before it.
const minRetentionDays = 37

var storeIDPattern = regexp.MustCompile(`^[a-z0-9][a-z0-9_-]{0,31}$`)

func validateConfig(cfg Config) error {
	var v validator
	v.check(cfg.Offers.MaxAge > 0, "offers.max_age", "must be a positive duration, such as 72h")
	v.check(cfg.PriceHistory.RetentionDays >= minRetentionDays,
		"price_history.retention_days", "must be at least %d", minRetentionDays)
	v.checkSchedule("schedules.import_feeds", cfg.Schedules.ImportFeeds)
	v.checkSchedule("schedules.import_rates", cfg.Schedules.ImportRates)
	v.checkSchedule("schedules.curate_deals", cfg.Schedules.CurateDeals)
	v.checkSchedule("schedules.delete_expired", cfg.Schedules.DeleteExpired)
	v.checkCountries(cfg)
	v.checkCustomsAreas(cfg.CustomsAreas)
	v.checkStores(cfg)
	return v.joinErrors()
}

func (v *validator) checkCountries(cfg Config) {
	seenCodes := map[string]bool{}
	for index, country := range cfg.Countries {
		key := fmt.Sprintf("countries[%d]", index)
		v.checkCountryCode(key+".code", country.Code)
		v.check(!seenCodes[country.Code], key+".code", "%q is listed twice", country.Code)
		seenCodes[country.Code] = true
		// The lower bound catches a missing key, and a fraction such as 0.19.
		v.check(country.VATPercent >= 1 && country.VATPercent < 100,
			key+".vat_percent", "must be a percentage from 1 to 99, such as 19")
		_, hasArea := cfg.CustomsAreas[country.CustomsArea]
		v.check(country.CustomsArea == "" || hasArea,
			key+".customs_area", "%q is not a key of customs_areas", country.CustomsArea)
	}
}

func (v *validator) checkCustomsAreas(areas map[string]CustomsArea) {
	for _, name := range slices.Sorted(maps.Keys(areas)) {
		key, area := "customs_areas."+name, areas[name]
		v.checkCurrency(key+".currency", area.Currency)
		v.checkOptionalAmount(key+".threshold", area.Threshold)
		v.checkOptionalAmount(key+".flat_charge", area.FlatCharge)
	}
}

func (v *validator) checkStores(cfg Config) {
	v.check(len(cfg.Stores) > 0, "stores", "must list at least one store")
	seenIDs := map[string]bool{}
	for index, store := range cfg.Stores {
		key := fmt.Sprintf("stores[%d]", index)
		v.check(storeIDPattern.MatchString(store.ID),
			key+".id", "%q must be 1 to 32 lower-case letters, digits, dashes or underscores", store.ID)
		v.check(!seenIDs[store.ID], key+".id", "%q is listed twice", store.ID)
		seenIDs[store.ID] = true
		v.checkCountryCode(key+".country_code", store.CountryCode)
		// Without the store's own country, its VAT and its customs borders are unknown.
		if len(cfg.Countries) > 0 || store.AdjustsVAT {
			v.checkListedCountry(cfg, key+".country_code", store.CountryCode)
		}
		v.checkCurrency(key+".currency", store.Currency)
		v.checkLanguage(key+".language", store.Language)
		v.check(store.AffiliateTag != "", key+".affiliate_tag", "is required")
		v.checkDelivery(cfg, key+".delivery", store.Delivery)
		v.checkFeed(key+".feed", store.Feed)
	}
}

func (v *validator) checkListedCountry(cfg Config, key, code string) {
	_, isListed := cfg.FindCountry(code)
	v.check(isListed, key, "%q is not listed under countries", code)
}

func (v *validator) checkDelivery(cfg Config, key string, delivery Delivery) {
	seenCodes := map[string]bool{}
	checkCodes := func(key string, codes []string) {
		for _, code := range codes {
			v.checkListedCountry(cfg, key, code)
			v.check(!seenCodes[code], key, "%q has more than one delivery rule", code)
			seenCodes[code] = true
		}
	}
	for index, tariff := range delivery.Tariffs {
		tariffKey := fmt.Sprintf("%s.tariffs[%d]", key, index)
		v.check(len(tariff.Countries) > 0, tariffKey+".countries", "must list at least one country")
		checkCodes(tariffKey+".countries", tariff.Countries)
		v.checkAmount(tariffKey+".price", tariff.Price)
		v.checkOptionalAmount(tariffKey+".free_from", tariff.FreeFrom)
	}
	checkCodes(key+".excluded_countries", delivery.ExcludedCountries)
}

func (v *validator) checkFeed(key string, feed Feed) {
	v.check(slices.Contains([]string{"", ".", ","}, feed.DecimalSeparator),
		key+".decimal_separator", `%q must be "." or ","`, feed.DecimalSeparator)
	if feed.Encoding != "" {
		_, err := htmlindex.Get(feed.Encoding)
		v.check(err == nil, key+".encoding", "%q is not an encoding label, such as windows-1252", feed.Encoding)
	}
}
