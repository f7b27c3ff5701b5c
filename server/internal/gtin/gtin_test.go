package gtin_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pricehop/internal/gtin"
)

func TestParseAcceptsEveryFormOfACode(t *testing.T) {
	for text, expected := range map[string]gtin.GTIN{
		"793002340662":        793002340662,
		"0793002340662":       793002340662,
		"00793002340662":      793002340662,
		"96385074":            96385074,
		"14006381333938":      14006381333938,
		"4 006381 333931":     4006381333931,
		"4\u00a0006381333931": 4006381333931,
		"978-0-306-40615-7":   9780306406157,
		"0-306-40615-2":       9780306406157,
		"0-8044-2957-X":       9780804429573,
	} {
		code, err := gtin.Parse(text)
		require.NoError(t, err, text)
		assert.Equal(t, expected, code, text)
	}
}

func TestParseRejectsAWrongCheckDigit(t *testing.T) {
	for _, text := range []string{"4311501062448", "96385075", "0-306-40615-3"} {
		_, err := gtin.Parse(text)
		assert.ErrorIs(t, err, gtin.ErrCheckDigit, text)
	}
}

func TestParseRejectsOtherText(t *testing.T) {
	for _, text := range []string{"", "12345", "4.00638E+12", "0000000000000", "400638133393X", "004006381333931"} {
		_, err := gtin.Parse(text)
		assert.ErrorIs(t, err, gtin.ErrFormat, text)
	}
}

func TestIsShopInternalChecksThePrefixOfThe13DigitForm(t *testing.T) {
	for code, expected := range map[gtin.GTIN]bool{
		2406024003177:  true,
		212345678909:   true,
		412345678903:   true,
		4006381333931:  false,
		312345678906:   false,
		24006381333935: false,
		20123451:       false,
	} {
		assert.Equal(t, expected, code.IsShopInternal(), code)
	}
}

func TestStringReturnsTheShortestForm(t *testing.T) {
	assert.Equal(t, "01234565", gtin.GTIN(1234565).String())
	assert.Equal(t, "0793002340662", gtin.GTIN(793002340662).String())
	assert.Equal(t, "14006381333938", gtin.GTIN(14006381333938).String())
}

func TestFromProductIDRejectsAHashedID(t *testing.T) {
	_, hasGTIN := gtin.FromProductID(100_000_000_000_000)
	assert.False(t, hasGTIN)
}

func FuzzParse(f *testing.F) {
	for _, seed := range []string{"793002340662", "0-8044-2957-X", "4.00638E+12"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		code, err := gtin.Parse(text)
		if err != nil {
			return
		}
		reparsed, err := gtin.Parse(code.String())
		require.NoError(t, err)
		require.Equal(t, code, reparsed)
		_, hasGTIN := gtin.FromProductID(int64(code))
		require.True(t, hasGTIN)
	})
}
