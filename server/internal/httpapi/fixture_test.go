package httpapi_test

import (
	"bytes"
	"encoding/json"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pricehop/internal/api"
	"pricehop/internal/catalog/catalogtest"
	"pricehop/internal/config"
	"pricehop/internal/httpapi"
	"pricehop/internal/search"
)

const kettleID = 4006381333931

type offer = catalogtest.Offer

// fixture is the API on its own database. It validates responses against the OpenAPI file.
type fixture struct {
	*catalogtest.Catalog
	t        *testing.T
	handler  http.Handler
	contract routers.Router
	log      bytes.Buffer
	metrics  *prometheus.Registry
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	spec, err := api.GetSpec()
	require.NoError(t, err)
	contract, err := gorillamux.NewRouter(spec)
	require.NoError(t, err)
	f := &fixture{Catalog: catalogtest.New(t), t: t, contract: contract}
	f.restartAPI(config.HTTP{})
	return f
}

func (f *fixture) restartAPI(settings config.HTTP) {
	f.t.Helper()
	f.metrics = prometheus.NewRegistry()
	var err error
	f.handler, err = httpapi.NewHandler(httpapi.Options{
		Pool: f.Pool, Config: f.Config, HTTP: settings, Metrics: f.metrics,
		Logger: slog.New(slog.NewJSONHandler(&f.log, nil)),
	})
	require.NoError(f.t, err)
}

func (f *fixture) updateSearchIndex() {
	f.t.Helper()
	require.NoError(f.t, search.UpdateIndex(f.t.Context(), f.Pool))
}

// sendRequest sends a GET from the address 192.0.2.1, and does not validate the response.
func (f *fixture) sendRequest(target string, headers map[string]string) *httptest.ResponseRecorder {
	request := httptest.NewRequestWithContext(f.t.Context(), http.MethodGet, target, nil)
	for name, value := range headers {
		request.Header.Set(name, value)
	}
	response := httptest.NewRecorder()
	f.handler.ServeHTTP(response, request)
	return response
}

// getBody returns the body of a response that has expectedStatus and satisfies the contract.
func (f *fixture) getBody(target string, expectedStatus int) string {
	f.t.Helper()
	response := f.sendRequest(target, nil)
	require.Equal(f.t, expectedStatus, response.Code, "%s\n%s", response.Body, &f.log)

	request := httptest.NewRequestWithContext(f.t.Context(), http.MethodGet, target, nil)
	route, _, err := f.contract.FindRoute(request)
	require.NoError(f.t, err)
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Code,
		Header:                 response.Header(),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}
	require.NoError(f.t, openapi3filter.ValidateResponse(f.t.Context(), input.SetBodyBytes(response.Body.Bytes())))
	return response.Body.String()
}

func getJSON[T any](f *fixture, target string) T {
	f.t.Helper()
	var value T
	require.NoError(f.t, json.Unmarshal([]byte(f.getBody(target, http.StatusOK)), &value))
	return value
}

func (f *fixture) assertError(target string, expectedStatus int, expectedCode api.ErrorCode) {
	f.t.Helper()
	var body api.Error
	require.NoError(f.t, json.Unmarshal([]byte(f.getBody(target, expectedStatus)), &body))
	assert.Equal(f.t, expectedCode, body.Code, target)
}
