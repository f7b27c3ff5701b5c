package httpapi_test

import (
	"compress/gzip"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pricehop/internal/config"
)

func TestPricesAreCachedFor60Seconds(t *testing.T) {
	f := newFixture(t)
	f.AddOffers(offer{ProductID: kettleID, StoreID: "de", Price: 2999})

	for _, target := range []string{kettlePath, "/search?q=kettle", "/deals?group=hot"} {
		assert.Equal(t, "public, max-age=60", f.sendRequest(target, nil).Header().Get("Cache-Control"), target)
	}
}

func TestErrorsAreNotCached(t *testing.T) {
	assert.Equal(t, "no-store", newFixture(t).sendRequest(kettlePath, nil).Header().Get("Cache-Control"))
}

func TestMatchingETagGives304(t *testing.T) {
	f := newFixture(t)
	etag := f.sendRequest("/stores", nil).Header().Get("ETag")

	response := f.sendRequest("/stores", map[string]string{"If-None-Match": etag})

	assert.Equal(t, http.StatusNotModified, response.Code)
	assert.Empty(t, response.Body.String())
}

func TestETagChangesWithPrice(t *testing.T) {
	f := newFixture(t)
	f.AddOffers(offer{ProductID: kettleID, StoreID: "de", Price: 2999})
	etag := f.sendRequest(kettlePath, nil).Header().Get("ETag")
	f.Execute(`UPDATE offers SET regular_price = 1999`)

	assert.Equal(t, http.StatusOK, f.sendRequest(kettlePath, map[string]string{"If-None-Match": etag}).Code)
}

func TestLargeBodyIsCompressed(t *testing.T) {
	f := newFixture(t)
	f.addKettles(20)

	response := f.sendRequest("/search?q=kettle", map[string]string{"Accept-Encoding": "gzip"})

	assert.Equal(t, "gzip", response.Header().Get("Content-Encoding"))
	reader, err := gzip.NewReader(response.Body)
	require.NoError(t, err)
	body, err := io.ReadAll(reader)
	require.NoError(t, err)
	assert.Equal(t, f.getBody("/search?q=kettle", http.StatusOK), string(body))
}

func TestSmallBodyIsNotCompressed(t *testing.T) {
	response := newFixture(t).sendRequest("/suggest?q=ke", map[string]string{"Accept-Encoding": "gzip"})

	assert.JSONEq(t, `{"suggestions": []}`, response.Body.String())
}

func TestLogHasRequestIDAndRoutePattern(t *testing.T) {
	f := newFixture(t)

	requestID := f.sendRequest(kettlePath, nil).Header().Get("X-Request-Id")

	assert.Len(t, requestID, 26)
	assert.Contains(t, f.log.String(), `"request_id":"`+requestID+`","route":"/products/by-barcode/:code","status":404`)
}

func TestLogHoldsNoBarcodeSearchTermOrClientAddress(t *testing.T) {
	f := newFixture(t)
	f.Execute(`DROP VIEW current_offers CASCADE`)

	for _, target := range []string{kettlePath, "/search?q=kettle", "/search?q=kettle&page=kettle", "/kettle"} {
		f.sendRequest(target, nil)
	}

	assert.NotRegexp(t, `4006381333931|kettle|192\.0\.2\.1`, f.log.String())
}

func TestMetricsHaveOneSeriesPerRoutePattern(t *testing.T) {
	f := newFixture(t)

	for _, target := range []string{"/products/1/offers", "/products/2/offers", "/a", "/b"} {
		f.sendRequest(target, nil)
	}

	families, err := f.metrics.Gather()
	require.NoError(t, err)
	assert.Len(t, families[0].GetMetric(), 2)
}

func TestCORSIsOffByDefault(t *testing.T) {
	response := newFixture(t).sendRequest("/stores", map[string]string{"Origin": "http://localhost:8081"})

	assert.Empty(t, response.Header().Get("Access-Control-Allow-Origin"))
}

func TestCORSAllowsConfiguredOrigin(t *testing.T) {
	f := newFixture(t)
	f.restartAPI(config.HTTP{CORSAllowedOrigins: []string{"https://a.example", "http://localhost:8081"}})

	response := f.sendRequest("/stores", map[string]string{"Origin": "http://localhost:8081"})

	assert.Equal(t, "http://localhost:8081", response.Header().Get("Access-Control-Allow-Origin"))
}

func TestCORSKeepsVaryAcceptEncoding(t *testing.T) {
	f := newFixture(t)
	f.restartAPI(config.HTTP{CORSAllowedOrigins: []string{"http://localhost:8081"}})

	response := f.sendRequest("/stores", map[string]string{"Origin": "http://localhost:8081"})

	assert.Equal(t, "Accept-Encoding, Origin", response.Header().Get("Vary"))
}
