package config

import (
	"cmp"
	"errors"
	"fmt"
	"os"
	"regexp"
	"time"

	"github.com/goccy/go-yaml"
)

const defaultAffiliateParameter = "tag"

var (
	variablePattern = regexp.MustCompile(`\$\{(\w+)\}`)
	urlPattern      = regexp.MustCompile(`//[^\s"]*`)
)

// Load reads the YAML file at path. See Parse.
func Load(path string) (Config, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return Config{}, fmt.Errorf("read the configuration file (PRICEHOP_CONFIG): %w", err)
	}
	cfg, err := Parse(content)
	if err != nil {
		return Config{}, fmt.Errorf("invalid configuration in %s:\n%w", path, err)
	}
	return cfg, nil
}

// Parse decodes YAML, applies the defaults, expands ${VARIABLE} and validates the
// result. The error lists every invalid key, and never contains a source.
func Parse(content []byte) (Config, error) {
	cfg := Config{
		Offers:       Offers{MaxAge: 72 * time.Hour},
		PriceHistory: PriceHistory{Enabled: true, RetentionDays: 365},
		Schedules: Schedules{
			ImportFeeds:   "0 */6 * * *",
			ImportRates:   "0 * * * *",
			CurateDeals:   "0 0 * * *",
			DeleteExpired: "0 3 * * *",
		},
	}
	if err := yaml.UnmarshalWithOptions(content, &cfg, yaml.Strict()); err != nil {
		// The default format quotes the surrounding lines, and a misplaced URL is quoted
		// as an unknown field. Either can hold a feed key.
		return Config{}, errors.New(urlPattern.ReplaceAllString(yaml.FormatError(err, false, false), "//..."))
	}
	for index := range cfg.Stores {
		store := &cfg.Stores[index]
		store.AffiliateParameter = cmp.Or(store.AffiliateParameter, defaultAffiliateParameter)
		store.IDNamespace = cmp.Or(store.IDNamespace, store.ID)
	}
	if err := expandVariables(&cfg); err != nil {
		return Config{}, err
	}
	if err := validateConfig(cfg); err != nil {
		return Config{}, err
	}
	return cfg, nil
}

func expandVariables(cfg *Config) error {
	var v validator
	expand := func(key string, value *string) {
		*value = variablePattern.ReplaceAllStringFunc(*value, func(reference string) string {
			name := variablePattern.FindStringSubmatch(reference)[1]
			replacement := os.Getenv(name)
			v.check(replacement != "", key, "the environment variable %s is not set", name)
			return replacement
		})
	}
	expand("rates.source", &cfg.Rates.Source)
	for index := range cfg.Stores {
		store := &cfg.Stores[index]
		expand(fmt.Sprintf("stores[%d].affiliate_tag", index), &store.AffiliateTag)
		expand(fmt.Sprintf("stores[%d].feed.source", index), &store.Feed.Source)
	}
	return v.joinErrors()
}
