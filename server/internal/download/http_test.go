package download_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pricehop/internal/download"
)

// startServer returns a URL with a key in its path and query.
func startServer(t *testing.T, handler http.HandlerFunc) string {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return server.URL + "/SECRET/feed?key=SECRET"
}

func startStallingServer(t *testing.T) string {
	t.Helper()
	return startServer(t, func(writer http.ResponseWriter, request *http.Request) {
		_, _ = io.WriteString(writer, "rows")
		_ = http.NewResponseController(writer).Flush()
		<-request.Context().Done()
	})
}

func TestOpenRetriesAfterAServerError(t *testing.T) {
	var requestCount atomic.Int32
	source := startServer(t, func(writer http.ResponseWriter, _ *http.Request) {
		if requestCount.Add(1) < 3 {
			writer.WriteHeader(http.StatusBadGateway)
		}
		_, _ = io.WriteString(writer, "rows")
	})

	content, err := readSource(t.Context(), source, testLimits)

	require.NoError(t, err)
	assert.Equal(t, "rows", content)
}

func TestOpenStopsAfterFourAttemptsDespiteRetryAfter(t *testing.T) {
	var requestCount atomic.Int32
	source := startServer(t, func(writer http.ResponseWriter, _ *http.Request) {
		requestCount.Add(1)
		writer.Header().Set("Retry-After", "86400")
		writer.WriteHeader(http.StatusServiceUnavailable)
	})

	_, err := readSource(t.Context(), source, testLimits)

	require.EqualError(t, err, "request source: HTTP status 503")
	assert.EqualValues(t, 4, requestCount.Load())
}

func TestOpenDecompressesAGzipFileWithGzipContentEncoding(t *testing.T) {
	body := compress(t, compress(t, []byte("rows")))
	source := startServer(t, func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Encoding", "gzip")
		_, _ = writer.Write(body)
	})

	content, err := readSource(t.Context(), source, testLimits)

	require.NoError(t, err)
	assert.Equal(t, "rows", content)
}

func TestOpenFailsWhenTheBodyEndsEarly(t *testing.T) {
	source := startServer(t, func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Length", "100")
		_, _ = io.WriteString(writer, "rows")
	})

	_, err := readSource(t.Context(), source, testLimits)

	assert.ErrorIs(t, err, download.ErrTruncated)
}

func TestOpenFailsWhenTheBodyStalls(t *testing.T) {
	limits := testLimits
	limits.StallTimeout = 50 * time.Millisecond

	_, err := readSource(t.Context(), startStallingServer(t), limits)

	assert.ErrorIs(t, err, download.ErrTimeout)
}

func TestOpenFailsAfterTheTotalTimeout(t *testing.T) {
	limits := testLimits
	limits.TotalTimeout = 50 * time.Millisecond

	_, err := readSource(t.Context(), startStallingServer(t), limits)

	assert.ErrorIs(t, err, download.ErrTimeout)
}

func TestOpenSendsNoReferrerToARedirectTarget(t *testing.T) {
	target := startServer(t, func(writer http.ResponseWriter, request *http.Request) {
		_, _ = io.WriteString(writer, "referrer:"+request.Referer())
	})
	source := startServer(t, http.RedirectHandler(target, http.StatusFound).ServeHTTP)

	content, err := readSource(t.Context(), source, testLimits)

	require.NoError(t, err)
	assert.Equal(t, "referrer:", content)
}

func TestErrorsOmitTheKeyOfAFailedRequest(t *testing.T) {
	for name, handler := range map[string]http.HandlerFunc{
		"not found":          http.NotFound,
		"redirect loop":      http.RedirectHandler("/SECRET", http.StatusFound).ServeHTTP,
		"malformed redirect": http.RedirectHandler("/%zz/SECRET", http.StatusFound).ServeHTTP,
		"closed connection":  func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) },
	} {
		_, err := readSource(t.Context(), startServer(t, handler), testLimits)
		require.Error(t, err, name)
		assert.NotContains(t, err.Error(), "SECRET", name)
	}
}
