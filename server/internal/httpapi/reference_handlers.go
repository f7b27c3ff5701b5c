package httpapi

import (
	"context"
	"fmt"

	"pricehop/internal/api"
	"pricehop/internal/catalog"
	"pricehop/internal/category"
	"pricehop/internal/rates"
)

func (h *handlers) ListStores(ctx context.Context, _ api.ListStoresRequestObject) (api.ListStoresResponseObject, error) {
	stores, err := catalog.ListStores(ctx, h.pool)
	if err != nil {
		return nil, err
	}
	return api.ListStores200JSONResponse(stores), nil
}

func (h *handlers) ListCategories(context.Context, api.ListCategoriesRequestObject) (api.ListCategoriesResponseObject, error) {
	categories := make(api.ListCategories200JSONResponse, len(category.All))
	for index, c := range category.All {
		categories[index] = api.Category{ID: c.ID, NameKey: "categories." + c.ID, ReducedVat: c.ReducedVAT}
	}
	return categories, nil
}

func (h *handlers) GetRates(ctx context.Context, _ api.GetRatesRequestObject) (api.GetRatesResponseObject, error) {
	latest, err := rates.GetLatest(ctx, h.pool)
	if err != nil {
		return nil, err
	}
	return api.GetRates200JSONResponse(latest), nil
}

func (h *handlers) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	if err := h.pool.Ping(ctx); err != nil {
		return nil, fmt.Errorf("%w: %w", errDatabaseUnavailable, err)
	}
	return api.GetHealth200JSONResponse{Status: api.HealthStatusOk}, nil
}
