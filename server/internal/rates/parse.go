package rates

import (
	"encoding/xml"
	"errors"
	"fmt"
	"io"
	"regexp"
	"strconv"
	"strings"
	"time"

	"golang.org/x/net/html/charset"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

var (
	currencyPattern = regexp.MustCompile(`^[A-Z]{3}$`)
	ratePattern     = regexp.MustCompile(`^\d+(\.\d+)?$`)
)

type dailyRates struct {
	date  time.Time
	rates map[string]float64
}

type dayElement struct {
	Date  string `xml:"time,attr"`
	Rates []struct {
		Currency string `xml:"currency,attr"`
		Rate     string `xml:"rate,attr"`
	} `xml:"Cube"`
}

func parseNewestDay(input io.Reader, now time.Time) (dailyRates, error) {
	var envelope struct {
		Days []dayElement `xml:"Cube>Cube"`
	}
	decoder := xml.NewDecoder(transform.NewReader(input, unicode.BOMOverride(transform.Nop)))
	decoder.CharsetReader = charset.NewReaderLabel
	// A source without any element yields io.EOF, and is reported below as having no rates.
	if err := decoder.Decode(&envelope); err != nil && !errors.Is(err, io.EOF) {
		return dailyRates{}, fmt.Errorf("parse the European Central Bank's XML format: %w", err)
	}

	var newest dayElement
	var newestDate time.Time
	for _, day := range envelope.Days {
		date, err := time.Parse(time.DateOnly, strings.TrimSpace(day.Date))
		if err != nil {
			return dailyRates{}, fmt.Errorf("time %q is not a date such as 2026-09-28", day.Date)
		}
		if date.After(newestDate) {
			newest, newestDate = day, date
		}
	}
	// A future date would stay current, and hide every correct file until then.
	if newestDate.After(now.AddDate(0, 0, 1)) {
		return dailyRates{}, fmt.Errorf("time %s is in the future", newest.Date)
	}
	rates, err := convertRates(newest)
	return dailyRates{date: newestDate, rates: rates}, err
}

func convertRates(day dayElement) (map[string]float64, error) {
	rates := map[string]float64{}
	for _, element := range day.Rates {
		currency, text := strings.TrimSpace(element.Currency), strings.TrimSpace(element.Rate)
		rate, err := strconv.ParseFloat(text, 64)
		if err != nil || rate == 0 || !ratePattern.MatchString(text) || !currencyPattern.MatchString(currency) {
			return nil, fmt.Errorf("currency %q with rate %q: expected an ISO 4217 code and a positive decimal", currency, text)
		}
		rates[currency] = rate
	}
	if len(rates) == 0 {
		return nil, errors.New("source has no rates in the European Central Bank's XML format")
	}
	rates[baseCurrency] = 1
	return rates, nil
}
