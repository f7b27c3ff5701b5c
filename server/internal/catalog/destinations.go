package catalog

import (
	"slices"

	"pricehop/internal/api"
	"pricehop/internal/config"
	"pricehop/internal/money"
)

// buildDestinations resolves the store's delivery and customs rules for each configured country.
func buildDestinations(cfg config.Config, store config.Store) ([]api.Destination, error) {
	origin, _ := cfg.FindCountry(store.CountryCode)
	destinations := make([]api.Destination, 0, len(cfg.Countries))
	for _, country := range cfg.Countries {
		destination := api.Destination{
			CountryCode: country.Code,
			VatPercent:  country.VATPercent,
			Delivers:    !slices.Contains(store.Delivery.ExcludedCountries, country.Code),
		}
		var err error
		if destination.Tariff, err = findTariff(store.Delivery.Tariffs, country.Code); err != nil {
			return nil, err
		}
		if crossesCustomsBorder(origin, country) {
			if destination.Customs, err = buildCustoms(cfg.CustomsAreas[country.CustomsArea]); err != nil {
				return nil, err
			}
		}
		destinations = append(destinations, destination)
	}
	return destinations, nil
}

func crossesCustomsBorder(origin, destination config.Country) bool {
	if origin.Code == destination.Code {
		return false
	}
	return origin.CustomsArea == "" || origin.CustomsArea != destination.CustomsArea
}

// findTariff returns nil when no tariff covers countryCode.
func findTariff(tariffs []config.Tariff, countryCode string) (*api.Tariff, error) {
	for _, tariff := range tariffs {
		if !slices.Contains(tariff.Countries, countryCode) {
			continue
		}
		price, err := money.ParseDecimal(tariff.Price)
		if err != nil {
			return nil, err
		}
		freeFrom, err := parseOptionalAmount(tariff.FreeFrom)
		if err != nil {
			return nil, err
		}
		return &api.Tariff{Price: price, FreeFrom: freeFrom}, nil
	}
	return nil, nil
}

func buildCustoms(area config.CustomsArea) (*api.Customs, error) {
	threshold, err := parseOptionalMoney(area.Threshold, area.Currency)
	if err != nil {
		return nil, err
	}
	flatCharge, err := parseOptionalMoney(area.FlatCharge, area.Currency)
	if err != nil {
		return nil, err
	}
	return &api.Customs{Threshold: threshold, FlatCharge: flatCharge}, nil
}

func parseOptionalMoney(text, currency string) (*api.Money, error) {
	amount, err := parseOptionalAmount(text)
	if err != nil || amount == nil {
		return nil, err
	}
	return &api.Money{Amount: *amount, Currency: currency}, nil
}

func parseOptionalAmount(text string) (*int64, error) {
	if text == "" {
		return nil, nil
	}
	amount, err := money.ParseDecimal(text)
	if err != nil {
		return nil, err
	}
	return &amount, nil
}
