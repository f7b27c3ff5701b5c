package httpapi

import (
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
)

func newCORS(allowedOrigins []string) (gin.HandlerFunc, error) {
	corsConfig := cors.Config{
		AllowMethods:  []string{http.MethodGet},
		AllowHeaders:  []string{"If-None-Match", "Cache-Control"},
		ExposeHeaders: []string{"ETag", "Age", "Date", "Retry-After", requestIDHeader},
		MaxAge:        time.Hour,
	}
	for _, origin := range allowedOrigins {
		corsConfig.AllowOrigins = append(corsConfig.AllowOrigins, strings.TrimSpace(origin))
	}
	if err := corsConfig.Validate(); err != nil {
		return nil, fmt.Errorf("parse CORS_ALLOWED_ORIGINS: %w", err)
	}
	applyCORS := cors.New(corsConfig)
	return func(c *gin.Context) {
		applyCORS(c)
		// Without this, a shared cache would give a browser the response to a request that had no Origin.
		c.Writer.Header().Add("Vary", "Origin")
	}, nil
}
