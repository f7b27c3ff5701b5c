package httpapi

import (
	"context"
	"fmt"
	"net"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"pricehop/internal/api"
)

const (
	// The app waits 10 s, so it gets a 503 before its own timeout.
	handlerTimeout  = 5 * time.Second
	readTimeout     = 10 * time.Second
	writeTimeout    = 30 * time.Second
	idleTimeout     = 120 * time.Second
	shutdownTimeout = 15 * time.Second
	// Fits the longest valid query: 2,048 characters of 4 bytes, percent-encoded.
	maxHeaderBytes = 32 << 10
)

// Serve serves handler on listener until ctx ends, and then waits for the active requests.
func Serve(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:        handler,
		ReadTimeout:    readTimeout,
		WriteTimeout:   writeTimeout,
		IdleTimeout:    idleTimeout,
		MaxHeaderBytes: maxHeaderBytes,
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()

	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve on %s: %w", listener.Addr(), err)
	case <-ctx.Done():
	}
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return fmt.Errorf("shut down the server on %s: %w", listener.Addr(), err)
	}
	return nil
}

// applyTimeout bounds a handler's queries. It passes on a copy of the Gin context,
// because Gin reuses the original while pgx can still be opening a connection with it.
func applyTimeout(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		ctx, cancel := context.WithTimeout(c.Request.Context(), handlerTimeout)
		defer cancel()
		handlerContext := c.Copy()
		handlerContext.Request = c.Request.WithContext(ctx)
		return next(handlerContext, request)
	}
}
