package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgconn"

	"pricehop/internal/api"
	"pricehop/internal/catalog"
	"pricehop/internal/database"
	"pricehop/internal/rates"
)

// statusClientClosedRequest is nginx's status for a client that left before the response.
const statusClientClosedRequest = 499

// responseError is an error whose message is safe to send to the client.
type responseError struct {
	status  int
	code    api.ErrorCode
	message string
}

func (e *responseError) Error() string { return e.message }

var (
	errInvalidBarcode       = &responseError{http.StatusBadRequest, api.ErrorCodeINVALIDBARCODE, "code is not a GTIN or an ISBN-10 with a valid check digit"}
	errProductNotFound      = &responseError{http.StatusNotFound, api.ErrorCodePRODUCTNOTFOUND, "no active store has listed this product"}
	errRatesNotFound        = &responseError{http.StatusNotFound, api.ErrorCodeRATESNOTFOUND, "no exchange rates have been imported"}
	errPriceHistoryDisabled = &responseError{http.StatusNotFound, api.ErrorCodePRICEHISTORYDISABLED, "price history is turned off"}
	errRouteNotFound        = &responseError{http.StatusNotFound, api.ErrorCodeROUTENOTFOUND, "no route matches this method and path"}
	errRateLimited          = &responseError{http.StatusTooManyRequests, api.ErrorCodeRATELIMITED, "the request rate limit is exceeded"}
	errDatabaseUnavailable  = &responseError{http.StatusServiceUnavailable, api.ErrorCodeDATABASEUNAVAILABLE, "the database is unavailable"}
	errInternal             = &responseError{http.StatusInternalServerError, api.ErrorCodeINTERNALERROR, "the server failed to process the request"}
)

func newInvalidRequestError(message string) *responseError {
	return &responseError{http.StatusBadRequest, api.ErrorCodeINVALIDREQUEST, message}
}

// writeError writes every error response. The cause of a server error goes to the log only.
func writeError(c *gin.Context, err error) {
	c.Header("Cache-Control", "no-store")
	if errors.Is(c.Request.Context().Err(), context.Canceled) {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	response := classifyError(err)
	if response.status >= http.StatusInternalServerError {
		c.Set(errorLogKey, redactError(err))
	}
	c.AbortWithStatusJSON(response.status, api.Error{Code: response.code, Message: response.message})
}

func writeInvalidRequest(c *gin.Context, err error) {
	writeError(c, newInvalidRequestError(err.Error()))
}

// writePanic logs the type of the recovered value only, because the value can hold request data.
func writePanic(c *gin.Context, recovered any) {
	writeError(c, fmt.Errorf("panic with %T\n%s", recovered, debug.Stack()))
}

func classifyError(err error) *responseError {
	if response, isResponseError := errors.AsType[*responseError](err); isResponseError {
		return response
	}
	switch {
	case errors.Is(err, catalog.ErrProductNotFound):
		return errProductNotFound
	case errors.Is(err, rates.ErrNotFound):
		return errRatesNotFound
	case database.IsUnavailable(err):
		return errDatabaseUnavailable
	default:
		return errInternal
	}
}

// redactError keeps the SQLSTATE of a failed query and drops PostgreSQL's message, which can quote a search term.
func redactError(err error) string {
	pgErr, isPgError := errors.AsType[*pgconn.PgError](err)
	if !isPgError || database.IsUnavailable(err) {
		return err.Error()
	}
	return strings.Replace(err.Error(), pgErr.Error(), "SQLSTATE "+pgErr.Code, 1)
}
