package config

import (
	"errors"
	"fmt"
	"log/slog"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Environment holds the settings that differ between processes of one deployment.
type Environment struct {
	DatabaseURL    string     `env:"DATABASE_URL,notEmpty"`
	ConfigPath     string     `env:"PRICEHOP_CONFIG" envDefault:"config.yaml"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	JobsEnabled    bool       `env:"JOBS_ENABLED" envDefault:"true"`
	HTTPAddress    string     `env:"HTTP_ADDR" envDefault:":8080"`
	MetricsAddress string     `env:"METRICS_ADDR"`
	HTTP           HTTP
}

// HTTP holds the settings of the API's middleware.
type HTTP struct {
	CORSAllowedOrigins []string `env:"CORS_ALLOWED_ORIGINS"`
	// TrustedProxies lists the addresses and CIDR ranges whose X-Forwarded-For header is believed.
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	// RateLimitPerSecond applies to each client address; 0 turns the limit off.
	RateLimitPerSecond float64 `env:"RATE_LIMIT_PER_SECOND" envDefault:"50"`
	RateLimitBurst     int     `env:"RATE_LIMIT_BURST" envDefault:"200"`
}

// LoadEnvironment reads and validates the environment variables.
func LoadEnvironment() (Environment, error) {
	environment, err := env.ParseAs[Environment]()
	if err != nil {
		return Environment{}, fmt.Errorf("read the environment: %w", err)
	}
	trimItems(environment.HTTP.CORSAllowedOrigins)
	trimItems(environment.HTTP.TrustedProxies)
	if environment.HTTP.RateLimitPerSecond < 0 {
		return Environment{}, errors.New("RATE_LIMIT_PER_SECOND must not be negative")
	}
	if environment.HTTP.RateLimitBurst < 1 {
		return Environment{}, errors.New("RATE_LIMIT_BURST must be at least 1")
	}
	return environment, nil
}

func trimItems(items []string) {
	for index, item := range items {
		items[index] = strings.TrimSpace(item)
	}
}
