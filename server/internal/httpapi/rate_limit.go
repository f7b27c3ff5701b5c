package httpapi

import (
	"fmt"
	"net/netip"

	"github.com/gin-gonic/gin"
	lru "github.com/hashicorp/golang-lru/v2"
	"golang.org/x/time/rate"
)

const (
	maxTrackedClients = 100_000
	// One IPv6 subscriber holds a whole /64.
	ipv6ClientPrefixBits = 64
)

// rateLimiter keeps a token bucket for each recently seen client address.
type rateLimiter struct {
	perSecond rate.Limit
	burst     int
	buckets   *lru.Cache[netip.Addr, *rate.Limiter]
}

func newRateLimiter(perSecond float64, burst int) (*rateLimiter, error) {
	buckets, err := lru.New[netip.Addr, *rate.Limiter](maxTrackedClients)
	if err != nil {
		return nil, fmt.Errorf("create the rate limiter: %w", err)
	}
	return &rateLimiter{perSecond: rate.Limit(perSecond), burst: burst, buckets: buckets}, nil
}

func (l *rateLimiter) limitRequests(c *gin.Context) {
	if c.FullPath() == "/health" || l.getBucket(getClientKey(c)).Allow() {
		return
	}
	c.Header("Retry-After", "1")
	writeError(c, errRateLimited)
}

func (l *rateLimiter) getBucket(client netip.Addr) *rate.Limiter {
	if bucket, found := l.buckets.Get(client); found {
		return bucket
	}
	bucket := rate.NewLimiter(l.perSecond, l.burst)
	if concurrentBucket, found, _ := l.buckets.PeekOrAdd(client, bucket); found {
		return concurrentBucket
	}
	return bucket
}

// getClientKey returns the zero address for a client without a valid one, so all such clients share a bucket.
func getClientKey(c *gin.Context) netip.Addr {
	address, err := netip.ParseAddr(c.ClientIP())
	if err != nil {
		return netip.Addr{}
	}
	if address = address.Unmap(); address.Is4() {
		return address
	}
	return netip.PrefixFrom(address, ipv6ClientPrefixBits).Masked().Addr()
}
