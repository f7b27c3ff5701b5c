package httpapi

import (
	"cmp"
	"crypto/rand"
	"log/slog"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

const (
	requestIDHeader = "X-Request-Id"
	errorLogKey     = "error"
)

// newRequestObserver gives each request an id, a log record and a metric. It records
// the route pattern and nothing that the client sent: a URL holds a barcode or a search term.
func newRequestObserver(logger *slog.Logger, metrics prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name:    "pricehop_http_request_duration_seconds",
		Help:    "Duration of HTTP requests, by route pattern and status.",
		Buckets: prometheus.ExponentialBuckets(0.0005, 2, 15),
	}, []string{"route", "status"})

	return func(c *gin.Context) {
		startedAt := time.Now()
		requestID := rand.Text()
		c.Header(requestIDHeader, requestID)

		c.Next()

		duration := time.Since(startedAt)
		route := cmp.Or(c.FullPath(), "unmatched")
		durations.WithLabelValues(route, strconv.Itoa(c.Writer.Status())).Observe(duration.Seconds())

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("request_id", requestID),
			slog.String("route", route),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("duration_us", duration.Microseconds()),
		}
		if cause := c.GetString(errorLogKey); cause != "" {
			level = slog.LevelError
			attributes = append(attributes, slog.String(errorLogKey, cause))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}
