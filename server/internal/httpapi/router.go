// Package httpapi serves the API that api/openapi.yaml describes.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/klauspost/compress/gzhttp"
	"github.com/prometheus/client_golang/prometheus"

	"pricehop/internal/api"
	"pricehop/internal/config"
)

// A body below this size fits in the first round trip, so compressing it only adds latency.
const minCompressedBytes = 4096

// Options holds the dependencies of the API.
type Options struct {
	Pool    *pgxpool.Pool
	Config  config.Config
	HTTP    config.HTTP
	Logger  *slog.Logger
	Metrics prometheus.Registerer
}

// handlers implements api.StrictServerInterface. A handler returns every failure as
// an error, which writeError maps to a response.
type handlers struct {
	pool   *pgxpool.Pool
	config config.Config
}

// NewHandler returns the API with all of its middleware.
func NewHandler(options Options) (http.Handler, error) {
	gin.SetMode(gin.ReleaseMode)
	router := gin.New()
	router.ContextWithFallback = true
	router.RedirectTrailingSlash = false
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(options.HTTP.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	if err := addMiddleware(router, options); err != nil {
		return nil, err
	}
	if err := addRoutes(router, &handlers{pool: options.Pool, config: options.Config}); err != nil {
		return nil, err
	}
	compress, err := gzhttp.NewWrapper(gzhttp.MinSize(minCompressedBytes), gzhttp.EnableZstd(false))
	if err != nil {
		return nil, fmt.Errorf("create the gzip middleware: %w", err)
	}
	return compress(router), nil
}

func addMiddleware(router *gin.Engine, options Options) error {
	router.Use(newRequestObserver(options.Logger, options.Metrics), gin.CustomRecoveryWithWriter(nil, writePanic))
	if len(options.HTTP.CORSAllowedOrigins) > 0 {
		allowOrigins, err := newCORS(options.HTTP.CORSAllowedOrigins)
		if err != nil {
			return err
		}
		router.Use(allowOrigins)
	}
	if options.HTTP.RateLimitPerSecond > 0 {
		limiter, err := newRateLimiter(options.HTTP.RateLimitPerSecond, options.HTTP.RateLimitBurst)
		if err != nil {
			return err
		}
		router.Use(limiter.limitRequests)
	}
	return nil
}

func addRoutes(router *gin.Engine, h *handlers) error {
	validateRequest, err := newRequestValidator()
	if err != nil {
		return err
	}
	strictHandler := api.NewStrictHandlerWithOptions(h, []api.StrictMiddlewareFunc{applyTimeout}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeInvalidRequest,
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	routes := router.Group("", rejectInvalidText, validateRequest, setCacheHeaders)
	api.RegisterHandlersWithOptions(routes, strictHandler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeInvalidRequest(c, err) },
	})
	router.NoRoute(func(c *gin.Context) { writeError(c, errRouteNotFound) })
	return nil
}
