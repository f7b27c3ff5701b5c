package httpapi

import (
	"fmt"
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
)

func newCORS(allowedOrigins []string) (gin.HandlerFunc, error) {
	corsConfig := cors.Config{
		AllowOrigins:  allowedOrigins,
		AllowMethods:  []string{http.MethodGet},
		AllowHeaders:  []string{"If-None-Match", "Cache-Control"},
		ExposeHeaders: []string{"ETag", "Age", "Date", "Retry-After", requestIDHeader},
		MaxAge:        time.Hour,
	}
	if err := corsConfig.Validate(); err != nil {
		return nil, fmt.Errorf("parse CORS_ALLOWED_ORIGINS: %w", err)
	}
	applyCORS := cors.New(corsConfig)
	return func(c *gin.Context) {
		applyCORS(c)
		// The library overwrites Vary, and omits it without an Origin, so a shared cache would mix responses up.
		c.Header("Vary", "Accept-Encoding, Origin")
	}, nil
}
