package httpapi_test

import (
	"context"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pricehop/internal/config"
	"pricehop/internal/database"
)

func TestInvalidInputIsRefused(t *testing.T) {
	f := newFixture(t)
	for _, target := range []string{
		"/search",
		"/search?q=",
		"/search?q=kettle&page=0",
		"/search?q=kettle&page=11",
		"/search?q=kettle&page=first",
		"/search?q=a%00b",
		"/search?q=%zz",
		"/search?q=" + strings.Repeat("a", 201),
		"/search?q=https://de.example/" + strings.Repeat("a", 2048),
		"/suggest?q=%ff%fe",
		"/suggest?q=" + strings.Repeat("a", 201),
		"/deals",
		"/deals?group=best",
		"/deals?group=hot&date=2027-02-30",
		"/products/abc/offers",
		"/products/by-barcode/%00",
		"/products/by-barcode/" + strings.Repeat("1", 33),
	} {
		f.assertError(target, http.StatusBadRequest, "INVALID_REQUEST")
	}
}

func TestUnknownRouteHasCommonErrorFormat(t *testing.T) {
	response := newFixture(t).sendRequest("/unknown", nil)

	assert.Equal(t, http.StatusNotFound, response.Code)
	assert.JSONEq(t, `{"code": "ROUTE_NOT_FOUND", "message": "no route matches this method and path"}`, response.Body.String())
}

func TestFailedQueryIsLoggedAndHiddenFromClient(t *testing.T) {
	f := newFixture(t)
	f.Execute(`DROP VIEW current_offers CASCADE`)

	body := f.getBody(kettlePath, http.StatusInternalServerError)

	assert.JSONEq(t, `{"code": "INTERNAL_ERROR", "message": "the server failed to process the request"}`, body)
	assert.Contains(t, f.log.String(), `"error":"query offers: SQLSTATE 42P01"`)
}

func TestPanicHasCommonErrorFormat(t *testing.T) {
	f := newFixture(t)
	f.Pool = nil
	f.restartAPI(config.HTTP{})

	f.assertError("/stores", http.StatusInternalServerError, "INTERNAL_ERROR")
}

func TestCancelledRequestIsNotServerError(t *testing.T) {
	f := newFixture(t)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	response := httptest.NewRecorder()

	f.handler.ServeHTTP(response, httptest.NewRequestWithContext(ctx, http.MethodGet, "/stores", nil))

	assert.Equal(t, 499, response.Code)
}

func TestDatabaseOutageGives503UntilItEnds(t *testing.T) {
	f := newFixture(t)
	adminConfig := f.Pool.Config().ConnConfig
	name := adminConfig.Database
	adminConfig.Database = "postgres"
	admin, err := pgx.ConnectConfig(t.Context(), adminConfig)
	require.NoError(t, err)
	defer admin.Close(t.Context())

	_, err = admin.Exec(t.Context(), "ALTER DATABASE "+name+" ALLOW_CONNECTIONS false")
	require.NoError(t, err)
	_, err = admin.Exec(t.Context(), `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1`, name)
	require.NoError(t, err)
	for _, target := range []string{kettlePath, "/stores", "/suggest?q=ke", "/health"} {
		f.assertError(target, http.StatusServiceUnavailable, "DATABASE_UNAVAILABLE")
	}

	_, err = admin.Exec(t.Context(), "ALTER DATABASE "+name+" ALLOW_CONNECTIONS true")
	require.NoError(t, err)
	f.getBody("/stores", http.StatusOK)
}

func TestEveryEndpointWorksOnReadOnlyDatabase(t *testing.T) {
	f := newFixture(t)
	f.AddOffers(offer{ProductID: kettleID, StoreID: "de", Price: 2999})
	f.AddRates(0)
	f.updateSearchIndex()
	f.Execute("ALTER DATABASE " + f.Pool.Config().ConnConfig.Database + " SET default_transaction_read_only = on")
	f.Pool.Reset()
	isReadOnly, err := database.IsReadOnly(t.Context(), f.Pool)
	require.NoError(t, err)
	require.True(t, isReadOnly)

	for _, target := range []string{
		"/stores", "/categories", "/rates", "/health", "/deals?group=hot", "/search?q=ketle", "/suggest?q=ke",
		kettlePath, "/products/4006381333931/offers", "/products/4006381333931/price-history",
	} {
		f.getBody(target, http.StatusOK)
	}
}
