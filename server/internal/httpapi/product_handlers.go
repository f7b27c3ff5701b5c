package httpapi

import (
	"context"
	"strconv"

	"pricehop/internal/api"
	"pricehop/internal/catalog"
	"pricehop/internal/gtin"
	"pricehop/internal/history"
)

func (h *handlers) GetProductByBarcode(
	ctx context.Context, request api.GetProductByBarcodeRequestObject,
) (api.GetProductByBarcodeResponseObject, error) {
	code, err := gtin.Parse(request.Code)
	if err != nil {
		return nil, errInvalidBarcode
	}
	listing, err := catalog.GetListingByBarcode(ctx, h.pool, code)
	if err != nil {
		return nil, err
	}
	return api.GetProductByBarcode200JSONResponse{ListingFoundJSONResponse: api.ListingFoundJSONResponse(listing)}, nil
}

func (h *handlers) GetProductOffers(
	ctx context.Context, request api.GetProductOffersRequestObject,
) (api.GetProductOffersResponseObject, error) {
	productID, err := parseProductID(request.ID)
	if err != nil {
		return nil, err
	}
	listing, err := catalog.GetListing(ctx, h.pool, productID)
	if err != nil {
		return nil, err
	}
	return api.GetProductOffers200JSONResponse{ListingFoundJSONResponse: api.ListingFoundJSONResponse(listing)}, nil
}

func (h *handlers) GetPriceHistory(
	ctx context.Context, request api.GetPriceHistoryRequestObject,
) (api.GetPriceHistoryResponseObject, error) {
	if !h.config.PriceHistory.Enabled {
		return nil, errPriceHistoryDisabled
	}
	requestedID, err := parseProductID(request.ID)
	if err != nil {
		return nil, err
	}
	productID, err := catalog.ResolveProductID(ctx, h.pool, requestedID)
	if err != nil {
		return nil, err
	}
	series, err := history.GetSeries(ctx, h.pool, productID)
	if err != nil {
		return nil, err
	}
	return api.GetPriceHistory200JSONResponse{ProductID: catalog.FormatProductID(productID), Series: series}, nil
}

// parseProductID fails only for a number beyond int64, since the validator has checked the digits.
func parseProductID(text string) (int64, error) {
	productID, err := strconv.ParseInt(text, 10, 64)
	if err != nil {
		return 0, errProductNotFound
	}
	return productID, nil
}
