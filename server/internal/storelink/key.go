package storelink

import (
	"errors"
	"net/url"
	"slices"
	"strings"

	"github.com/cespare/xxhash/v2"
)

// ErrInvalid means that a link is not an absolute http or https URL.
var ErrInvalid = errors.New("link is not an http or https URL")

// ComputeKey returns a hash that is equal for links to the same page. It ignores
// the scheme, the host's case and "www." prefix, a trailing slash, the fragment,
// the order of parameters, affiliateParameter and tracking parameters.
func ComputeKey(link, affiliateParameter string) (int64, error) {
	address, _, _ := strings.Cut(link, "#")
	parsed, err := url.Parse(address)
	if err != nil || parsed.Hostname() == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return 0, ErrInvalid
	}

	var pairs []string
	for pair := range strings.SplitSeq(parsed.RawQuery, "&") {
		name, value := decodePair(pair)
		if pair != "" && !strings.EqualFold(name, affiliateParameter) && !isTrackingParameter(name) {
			pairs = append(pairs, name+"="+value)
		}
	}
	slices.Sort(pairs)

	host := strings.TrimPrefix(strings.ToLower(parsed.Host), "www.")
	normalized := host + trimPath(parsed.Path) + "?" + strings.Join(pairs, "&")
	return int64(xxhash.Sum64String(normalized) >> 1), nil
}

// trimPath removes a trailing slash, and a referrer written as the last path segment.
func trimPath(path string) string {
	path, _, _ = strings.Cut(path, "/ref=")
	return strings.TrimSuffix(path, "/")
}
