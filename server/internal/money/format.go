package money

import (
	"slices"
	"strings"

	"golang.org/x/text/currency"
)

// Format describes how one store writes amounts.
type Format struct {
	// Currency is the ISO 4217 code that every amount must have or imply.
	Currency string
	// DecimalSeparator is "." or ",". When empty, each amount must be unambiguous.
	DecimalSeparator string
}

var currenciesBySymbol = map[string][]string{
	"€":    {"EUR"},
	"euro": {"EUR"},
	"£":    {"GBP"},
	"$":    {"USD"},
	"zł":   {"PLN"},
	"zl":   {"PLN"},
	"kr":   {"SEK", "DKK", "NOK", "ISK"},
	"kr.":  {"SEK", "DKK", "NOK", "ISK"},
	"kč":   {"CZK"},
	"ft":   {"HUF"},
	"lei":  {"RON"},
	"fr.":  {"CHF"},
	"₺":    {"TRY"},
}

// Parse converts an amount such as "1.016,91 €" or "EUR19.99" to minor units. Zero is valid.
func (f Format) Parse(text string) (int64, error) {
	start := strings.IndexFunc(text, isDigit)
	if start < 0 {
		return 0, ErrInvalid
	}
	end := strings.LastIndexFunc(text, isDigit) + 1
	prefix, number, suffix := text[:start], text[start:end], trimZeroFraction(text[end:])
	if strings.ContainsAny(prefix, "-−") {
		return 0, ErrNegative
	}
	if err := f.CheckCurrency(prefix); err != nil {
		return 0, err
	}
	if err := f.CheckCurrency(suffix); err != nil {
		return 0, err
	}
	return parseNumber(number, f.DecimalSeparator)
}

// CheckCurrency verifies that marker is empty, or a code or symbol of f.Currency.
func (f Format) CheckCurrency(marker string) error {
	marker = strings.TrimSpace(marker)
	if marker == "" || strings.EqualFold(marker, f.Currency) {
		return nil
	}
	currencies, isSymbol := currenciesBySymbol[strings.ToLower(marker)]
	if slices.Contains(currencies, f.Currency) {
		return nil
	}
	if _, err := currency.ParseISO(marker); err == nil || isSymbol {
		return ErrCurrencyMismatch
	}
	return ErrInvalid
}

// trimZeroFraction removes the dash that stands for zero cents, as in "19,- €".
func trimZeroFraction(suffix string) string {
	for _, fraction := range []string{",-", ".-", ",–", ".–", ":-"} {
		if rest, found := strings.CutPrefix(suffix, fraction); found {
			return rest
		}
	}
	return suffix
}
