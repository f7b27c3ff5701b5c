package httpapi_test

import (
	"context"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pricehop/internal/httpapi"
)

// getStatusThroughServer serves handler until ctx ends, and sends it one request.
func getStatusThroughServer(ctx context.Context, t *testing.T, handler http.HandlerFunc, target string) int {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	serveErrors := make(chan error)
	go func() { serveErrors <- httpapi.Serve(ctx, listener, handler) }()
	t.Cleanup(func() { assert.NoError(t, <-serveErrors) })

	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, "http://"+listener.Addr().String()+target, nil)
	require.NoError(t, err)
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	return response.StatusCode
}

func TestShutdownLetsActiveRequestFinish(t *testing.T) {
	ctx, beginShutdown := context.WithCancel(t.Context())
	handler := func(w http.ResponseWriter, r *http.Request) {
		shutdownStarted := make(chan struct{})
		r.Context().Value(http.ServerContextKey).(*http.Server).RegisterOnShutdown(func() { close(shutdownStarted) })
		beginShutdown()
		<-shutdownStarted
		w.WriteHeader(http.StatusOK)
	}

	assert.Equal(t, http.StatusOK, getStatusThroughServer(ctx, t, handler, "/"))
}

func TestOversizedURLIsRefused(t *testing.T) {
	status := getStatusThroughServer(t.Context(), t, http.NotFound, "/?q="+strings.Repeat("a", 50_000))

	assert.Equal(t, http.StatusRequestHeaderFieldsTooLarge, status)
}
