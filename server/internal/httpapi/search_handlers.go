package httpapi

import (
	"context"
	"errors"
	"fmt"
	"regexp"
	"strings"
	"unicode/utf8"

	"pricehop/internal/api"
	"pricehop/internal/catalog"
	"pricehop/internal/gtin"
	"pricehop/internal/search"
)

const (
	pageSize      = 20
	lastPage      = 10
	maxTextLength = 200
)

var (
	linkPattern    = regexp.MustCompile(`^(?i)https?://`)
	errTextTooLong = newInvalidRequestError(fmt.Sprintf("q exceeds %d characters and is not a link", maxTextLength))
)

func (h *handlers) SuggestQueries(
	ctx context.Context, request api.SuggestQueriesRequestObject,
) (api.SuggestQueriesResponseObject, error) {
	suggestions, err := search.Suggest(ctx, h.pool, request.Params.Q)
	if err != nil {
		return nil, err
	}
	// A nil slice would be encoded as null.
	return api.SuggestQueries200JSONResponse{Suggestions: append([]string{}, suggestions...)}, nil
}

func (h *handlers) SearchProducts(
	ctx context.Context, request api.SearchProductsRequestObject,
) (api.SearchProductsResponseObject, error) {
	page := 1
	if request.Params.Page != nil {
		page = *request.Params.Page
	}
	// One more id than a page holds shows whether a next page exists.
	productIDs, err := h.findProducts(ctx, strings.TrimSpace(request.Params.Q), (page-1)*pageSize, pageSize+1)
	if err != nil {
		return nil, err
	}
	items, err := catalog.GetListings(ctx, h.pool, productIDs[:min(len(productIDs), pageSize)])
	if err != nil {
		return nil, err
	}
	response := api.SearchProducts200JSONResponse{Items: items}
	if len(productIDs) > pageSize && page < lastPage {
		response.NextPage = new(page + 1)
	}
	return response, nil
}

// findProducts treats query as a link, a barcode or text, in that order.
func (h *handlers) findProducts(ctx context.Context, query string, offset, limit int) ([]int64, error) {
	if linkPattern.MatchString(query) {
		return catalog.FindProductsByLink(ctx, h.pool, h.config.Stores, query, offset, limit)
	}
	if utf8.RuneCountInString(query) > maxTextLength {
		return nil, errTextTooLong
	}
	code, err := gtin.Parse(query)
	if err != nil {
		return search.FindProducts(ctx, h.pool, query, offset, limit)
	}
	productID, err := catalog.ResolveProductID(ctx, h.pool, int64(code))
	switch {
	case errors.Is(err, catalog.ErrProductNotFound):
		// One in ten numeric model numbers has a valid check digit.
		return search.FindProducts(ctx, h.pool, query, offset, limit)
	case err != nil || offset > 0:
		return nil, err
	default:
		return []int64{productID}, nil
	}
}
