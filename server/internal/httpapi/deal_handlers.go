package httpapi

import (
	"context"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"pricehop/internal/api"
	"pricehop/internal/deals"
)

func (h *handlers) ListDeals(ctx context.Context, request api.ListDealsRequestObject) (api.ListDealsResponseObject, error) {
	date, err := h.resolveDealDate(ctx, request.Params.Date)
	if err != nil {
		return nil, err
	}
	items, err := deals.ListGroup(ctx, h.pool, request.Params.Group, date)
	if err != nil {
		return nil, err
	}
	return api.ListDeals200JSONResponse{Date: types.Date{Time: date}, Items: items}, nil
}

func (h *handlers) resolveDealDate(ctx context.Context, requested *types.Date) (time.Time, error) {
	if requested == nil || requested.IsZero() {
		return deals.GetNewestDate(ctx, h.pool)
	}
	return requested.Time, nil
}
