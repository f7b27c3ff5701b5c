package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pricehop/internal/config"
)

func TestLoadEnvironmentRequiresDatabaseURL(t *testing.T) {
	t.Setenv("DATABASE_URL", "")

	_, err := config.LoadEnvironment()

	assert.ErrorContains(t, err, "DATABASE_URL")
}

func TestLoadEnvironmentSplitsLists(t *testing.T) {
	t.Setenv("DATABASE_URL", "postgres://localhost/pricehop")
	t.Setenv("TRUSTED_PROXIES", "10.0.0.0/8, 127.0.0.1")

	environment, err := config.LoadEnvironment()

	require.NoError(t, err)
	assert.Equal(t, []string{"10.0.0.0/8", "127.0.0.1"}, environment.HTTP.TrustedProxies)
}
