package config

import (
	"errors"
	"fmt"

	"github.com/robfig/cron/v3"
	"golang.org/x/text/currency"
	"golang.org/x/text/language"

	"pricehop/internal/money"
)

// validator collects errors, so that one run reports every invalid key.
type validator struct {
	errs []error
}

func (v *validator) joinErrors() error {
	return errors.Join(v.errs...)
}

func (v *validator) check(isValid bool, key, format string, args ...any) {
	if !isValid {
		v.errs = append(v.errs, fmt.Errorf("%s: %s", key, fmt.Sprintf(format, args...)))
	}
}

func (v *validator) checkCountryCode(key, code string) {
	region, err := language.ParseRegion(code)
	isValid := err == nil && region.IsCountry() && region.Canonicalize().String() == code
	v.check(isValid, key, "%q is not an upper-case ISO 3166-1 alpha-2 code, such as DE or GB", code)
}

func (v *validator) checkLanguage(key, code string) {
	base, err := language.ParseBase(code)
	isValid := err == nil && len(code) == 2 && base.String() == code
	v.check(isValid, key, "%q is not a lower-case ISO 639-1 code, such as de", code)
}

func (v *validator) checkCurrency(key, code string) {
	unit, err := currency.ParseISO(code)
	if err != nil || unit.String() != code {
		v.check(false, key, "%q is not an upper-case ISO 4217 code, such as EUR", code)
		return
	}
	decimalCount, _ := currency.Standard.Rounding(unit)
	v.check(decimalCount == 2, key, "%s is not supported, because its minor unit is not a hundredth", code)
}

func (v *validator) checkAmount(key, text string) {
	_, err := money.ParseDecimal(text)
	v.check(err == nil, key, "%q is not a decimal amount, such as 4.90", text)
}

func (v *validator) checkOptionalAmount(key, text string) {
	if text != "" {
		v.checkAmount(key, text)
	}
}

func (v *validator) checkSchedule(key, expression string) {
	_, err := cron.ParseStandard(expression)
	v.check(err == nil, key, "%q is not a cron expression: %v", expression, err)
}
