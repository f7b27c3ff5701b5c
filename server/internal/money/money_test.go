package money_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pricehop/internal/money"
)

var euros = money.Format{Currency: "EUR"}

func assertAmounts(t *testing.T, parse func(string) (int64, error), expectedByText map[string]int64) {
	t.Helper()
	for text, expected := range expectedByText {
		amount, err := parse(text)
		require.NoError(t, err, text)
		assert.Equal(t, expected, amount, text)
	}
}

func assertRejected(t *testing.T, parse func(string) (int64, error), expected error, texts ...string) {
	t.Helper()
	for _, text := range texts {
		_, err := parse(text)
		assert.ErrorIs(t, err, expected, text)
	}
}

func TestParseDecimalReadsPlainAmounts(t *testing.T) {
	assertAmounts(t, money.ParseDecimal, map[string]int64{"4.90": 490, "4.9": 490, "0": 0, "150": 15000})
}

func TestParseDecimalRejectsAnyOtherNotation(t *testing.T) {
	assertRejected(t, money.ParseDecimal, money.ErrInvalid, "", "4,90", "-1", "1.015", "4.90 EUR", "1e3")
}

func TestParseAcceptsTheCurrencyOnEitherSideOrAbsent(t *testing.T) {
	assertAmounts(t, euros.Parse, map[string]int64{
		"19.99 EUR": 1999, "19,99 €": 1999, "EUR19.99": 1999, "19.99 eur": 1999, "69.9": 6990, "19,- €": 1900,
	})
}

func TestParseAcceptsThousandsSeparators(t *testing.T) {
	assertAmounts(t, euros.Parse, map[string]int64{
		"1.016,91 €": 101691, "€ 1,106.18": 110618, "1'106.18": 110618, "1.234.567": 123456700, "1 649": 164900,
	})
}

func TestParseAcceptsNoBreakSpaces(t *testing.T) {
	assertAmounts(t, money.Format{Currency: "PLN"}.Parse, map[string]int64{
		"1\u00a0649,00\u00a0zł": 164900, "1\u202f649,00 PLN": 164900,
	})
}

func TestParseRoundsExtraDecimalsHalfUp(t *testing.T) {
	assertAmounts(t, euros.Parse, map[string]int64{"69.9000": 6990, "19.989999999": 1999, "1234.565": 123457})
}

func TestParseRejectsThreeDigitsAfterASingleSeparator(t *testing.T) {
	assertRejected(t, euros.Parse, money.ErrAmbiguous, "1.015 EUR", "1,015", "999.000")
}

func TestParseResolvesAmbiguityWithTheConfiguredSeparator(t *testing.T) {
	format := money.Format{Currency: "EUR", DecimalSeparator: ","}
	assertAmounts(t, format.Parse, map[string]int64{"1.015 EUR": 101500, "1,015 EUR": 102})
}

func TestParseRejectsTheOtherDecimalSeparatorWhenOneIsConfigured(t *testing.T) {
	format := money.Format{Currency: "EUR", DecimalSeparator: ","}
	assertRejected(t, format.Parse, money.ErrInvalid, "19.99", "1,106.18")
}

func TestParseRejectsAnotherCurrency(t *testing.T) {
	assertRejected(t, euros.Parse, money.ErrCurrencyMismatch, "12.00 USD", "£12.00", "€12.00 GBP", "12 kr")
}

func TestParseRejectsNegativeAmounts(t *testing.T) {
	assertRejected(t, euros.Parse, money.ErrNegative, "-5", "EUR -5.00", "−5 €")
}

func TestParseRejectsTextThatIsNotOneAmount(t *testing.T) {
	assertRejected(t, euros.Parse, money.ErrInvalid,
		"", "on request", "from 19.99", "10-20", "19 99", "1.2.3", "1,23,456.00", ".99", "1E+3", "(5.00)", "9999999999")
}

func FuzzFormatParse(f *testing.F) {
	for _, seed := range []string{"1.016,91 €", "EUR19.99", "1.015", "19,-"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		amount, err := euros.Parse(text)
		if err != nil {
			return
		}
		require.GreaterOrEqual(t, amount, int64(0))
		require.LessOrEqual(t, amount, int64(100_000_000_000))

		// An inferred separator must agree with one of the two explicit ones.
		withPoint, _ := money.Format{Currency: "EUR", DecimalSeparator: "."}.Parse(text)
		withComma, _ := money.Format{Currency: "EUR", DecimalSeparator: ","}.Parse(text)
		require.Contains(t, []int64{withPoint, withComma}, amount)
	})
}
