package feed

import (
	"errors"
	"time"

	"pricehop/internal/money"
)

// Sale is a reduced price that applies in [StartsAt, EndsAt). A zero time is
// unbounded, and a zero Price means that there is no sale.
type Sale struct {
	Price    int64
	StartsAt time.Time
	EndsAt   time.Time
}

func (c converter) convertPrice(source *record) (int64, Reason) {
	text := source.values[fieldPrice]
	if text == "" {
		return 0, ReasonMissingPrice
	}
	if c.format.CheckCurrency(source.values[fieldCurrency]) != nil {
		return 0, ReasonCurrencyMismatch
	}
	price, err := c.format.Parse(text)
	switch {
	case errors.Is(err, money.ErrNegative), err == nil && price == 0:
		return 0, ReasonNonPositivePrice
	case err != nil:
		return 0, selectAmountReason(err, ReasonInvalidPrice)
	default:
		return price, ""
	}
}

// convertSale skips a row whose sale is unreadable, since either price could then be the wrong one.
func (c converter) convertSale(source *record, regularPrice int64) (Sale, Reason) {
	text := source.values[fieldSalePrice]
	if text == "" {
		return Sale{}, ""
	}
	price, err := c.format.Parse(text)
	if err != nil {
		return Sale{}, selectAmountReason(err, ReasonInvalidSalePrice)
	}
	// Exporters fill the column with zero or the regular price when there is no sale.
	if price == 0 || price >= regularPrice {
		return Sale{}, ""
	}
	startsAt, endsAt, err := parseSalePeriod(source.values[fieldSalePeriod])
	if err != nil {
		return Sale{}, ReasonInvalidSalePeriod
	}
	return Sale{Price: price, StartsAt: startsAt, EndsAt: endsAt}, ""
}

func selectAmountReason(err error, fallback Reason) Reason {
	switch {
	case errors.Is(err, money.ErrAmbiguous):
		return ReasonAmbiguousPrice
	case errors.Is(err, money.ErrCurrencyMismatch):
		return ReasonCurrencyMismatch
	default:
		return fallback
	}
}
