// Package config loads and validates the environment and the YAML configuration file.
package config

import (
	"slices"
	"time"
)

// Config is the content of the file at PRICEHOP_CONFIG, with defaults applied.
type Config struct {
	Rates        Rates                  `yaml:"rates"`
	Offers       Offers                 `yaml:"offers"`
	PriceHistory PriceHistory           `yaml:"price_history"`
	Schedules    Schedules              `yaml:"schedules"`
	Countries    []Country              `yaml:"countries"`
	CustomsAreas map[string]CustomsArea `yaml:"customs_areas"`
	Stores       []Store                `yaml:"stores"`
}

// Rates names the source of exchange rates.
type Rates struct {
	Source string `yaml:"source"`
}

// Offers holds the rules for all offers.
type Offers struct {
	// MaxAge is how long an import keeps a store's offers available.
	MaxAge time.Duration `yaml:"max_age"`
}

// PriceHistory controls the price history endpoint and its retention.
type PriceHistory struct {
	Enabled       bool `yaml:"enabled"`
	RetentionDays int  `yaml:"retention_days"`
}

// Schedules holds a cron expression, in UTC, for each scheduled job.
type Schedules struct {
	ImportFeeds   string `yaml:"import_feeds"`
	ImportRates   string `yaml:"import_rates"`
	CurateDeals   string `yaml:"curate_deals"`
	DeleteExpired string `yaml:"delete_expired"`
}

// Country is a delivery destination.
type Country struct {
	Code       string  `yaml:"code"`
	VATPercent float64 `yaml:"vat_percent"`
	// CustomsArea is a key of Config.CustomsAreas; empty means that the country is in no shared area.
	CustomsArea string `yaml:"customs_area"`
}

// CustomsArea holds the charges for parcels that enter the area, as decimal amounts in Currency.
type CustomsArea struct {
	Currency   string `yaml:"currency"`
	Threshold  string `yaml:"threshold"`
	FlatCharge string `yaml:"flat_charge"`
}

// Store is one country store of the marketplace.
type Store struct {
	ID                 string   `yaml:"id"`
	CountryCode        string   `yaml:"country_code"`
	Currency           string   `yaml:"currency"`
	Language           string   `yaml:"language"`
	AffiliateTag       string   `yaml:"affiliate_tag"`
	AffiliateParameter string   `yaml:"affiliate_parameter"`
	IDNamespace        string   `yaml:"id_namespace"`
	AdjustsVAT         bool     `yaml:"adjusts_vat"`
	Delivery           Delivery `yaml:"delivery"`
	Feed               Feed     `yaml:"feed"`
}

// Delivery holds a store's delivery rules.
type Delivery struct {
	Tariffs           []Tariff `yaml:"tariffs"`
	ExcludedCountries []string `yaml:"excluded_countries"`
}

// Tariff is a delivery cost, as decimal amounts in the store's currency.
type Tariff struct {
	Countries []string `yaml:"countries"`
	Price     string   `yaml:"price"`
	FreeFrom  string   `yaml:"free_from"`
}

// Feed describes a store's product feed.
type Feed struct {
	// Source is a path or an http(s) URL. It can contain a key, so it is never logged.
	Source string `yaml:"source"`
	// ColumnMapping maps a Google Merchant field to this feed's header.
	ColumnMapping map[string]string `yaml:"column_mapping"`
	// Encoding is a WHATWG encoding label; empty means UTF-8.
	Encoding string `yaml:"encoding"`
	// DecimalSeparator is ".", "," or empty.
	DecimalSeparator string `yaml:"decimal_separator"`
}

// FindCountry returns the configured country with the ISO 3166-1 code.
func (c Config) FindCountry(code string) (Country, bool) {
	index := slices.IndexFunc(c.Countries, func(country Country) bool { return country.Code == code })
	if index < 0 {
		return Country{}, false
	}
	return c.Countries[index], true
}
