package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"pricehop/internal/config"
)

// newLimitedFixture allows one request per client; the bucket does not refill during a test.
func newLimitedFixture(t *testing.T, trustedProxies ...string) *fixture {
	f := newFixture(t)
	f.restartAPI(config.HTTP{RateLimitPerSecond: 0.0001, RateLimitBurst: 1, TrustedProxies: trustedProxies})
	return f
}

func (f *fixture) listStatusesForClients(forwardedAddresses ...string) []int {
	var statuses []int
	for _, address := range forwardedAddresses {
		statuses = append(statuses, f.sendRequest("/categories", map[string]string{"X-Forwarded-For": address}).Code)
	}
	return statuses
}

func TestRequestBeyondBurstIsRateLimited(t *testing.T) {
	f := newLimitedFixture(t)
	f.getBody("/categories", http.StatusOK)

	f.assertError("/categories", http.StatusTooManyRequests, "RATE_LIMITED")
}

func TestHealthIsNotRateLimited(t *testing.T) {
	f := newLimitedFixture(t)
	f.getBody("/categories", http.StatusOK)

	f.getBody("/health", http.StatusOK)
}

func TestClientsBehindTrustedProxyHaveSeparateLimits(t *testing.T) {
	f := newLimitedFixture(t, "192.0.2.0/24")

	assert.Equal(t, []int{200, 200, 429}, f.listStatusesForClients("198.51.100.1", "198.51.100.2", "198.51.100.1"))
}

func TestForwardedAddressFromUntrustedPeerIsIgnored(t *testing.T) {
	assert.Equal(t, []int{200, 429}, newLimitedFixture(t).listStatusesForClients("198.51.100.1", "198.51.100.2"))
}

func TestOneIPv6NetworkSharesOneLimit(t *testing.T) {
	f := newLimitedFixture(t, "192.0.2.1")

	assert.Equal(t, []int{200, 429, 200}, f.listStatusesForClients("2001:db8:0:1::1", "2001:db8:0:1::2", "2001:db8:0:2::1"))
}
