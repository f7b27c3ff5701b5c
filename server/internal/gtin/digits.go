package gtin

import (
	"slices"
	"unicode"
)

const (
	isbn10Length = 10
	// isbnX is the value of the ISBN-10 check character X.
	isbnX          = 10
	booklandPrefix = 978_000_000_000
)

func readDigits(text string) ([]byte, error) {
	digits := make([]byte, 0, maxDigitCount)
	for _, character := range text {
		switch {
		case character >= '0' && character <= '9':
			digits = append(digits, byte(character-'0'))
		case character == 'X' || character == 'x':
			digits = append(digits, isbnX)
		case !unicode.IsSpace(character) && !unicode.Is(unicode.Dash, character):
			return nil, ErrFormat
		}
		if len(digits) > maxDigitCount {
			return nil, ErrFormat
		}
	}
	return digits, nil
}

func convertDigits(digits []byte) (GTIN, error) {
	value, err := joinDigits(digits)
	if err != nil {
		return 0, err
	}
	if computeCheckDigit(value/10) != value%10 {
		return 0, ErrCheckDigit
	}
	return GTIN(value), nil
}

func convertISBN10(digits []byte) (GTIN, error) {
	value, err := joinDigits(digits[:isbn10Length-1])
	if err != nil {
		return 0, err
	}
	sum := 0
	for index, digit := range digits {
		sum += (isbn10Length - index) * int(digit)
	}
	if sum%11 != 0 {
		return 0, ErrCheckDigit
	}
	payload := booklandPrefix + value
	return GTIN(payload*10 + computeCheckDigit(payload)), nil
}

func joinDigits(digits []byte) (int64, error) {
	var value int64
	for _, digit := range digits {
		value = value*10 + int64(digit)
	}
	if value == 0 || slices.Contains(digits, isbnX) {
		return 0, ErrFormat
	}
	return value, nil
}

// computeCheckDigit weights the digits of payload 3, 1, 3, … from the right.
func computeCheckDigit(payload int64) int64 {
	var sum int64
	for ; payload > 0; payload /= 100 {
		sum += 3*(payload%10) + payload/10%10
	}
	return (10 - sum%10) % 10
}
