package download

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"time"

	"github.com/hashicorp/go-cleanhttp"
	"github.com/hashicorp/go-retryablehttp"
)

const (
	maxRetries   = 3
	maxRedirects = 10
)

// ErrTimeout means that a download exceeded Limits.StallTimeout or Limits.TotalTimeout.
var ErrTimeout = errors.New("download timed out")

var errTooManyRedirects = fmt.Errorf("more than %d redirects", maxRedirects)

func openURL(ctx context.Context, source string, limits Limits) (io.ReadCloser, error) {
	ctx, cancel := context.WithTimeout(ctx, limits.TotalTimeout)
	response, err := sendRequest(ctx, source, limits) //nolint:bodyclose // responseBody.Close closes it.
	if err != nil {
		cancel()
		return nil, fmt.Errorf("request source: %w", err)
	}
	body := &responseBody{body: response.Body, cancel: cancel, stallTimeout: limits.StallTimeout}
	if response.StatusCode != http.StatusOK {
		return nil, errors.Join(fmt.Errorf("request source: HTTP status %d", response.StatusCode), body.Close())
	}
	return body, nil
}

func sendRequest(ctx context.Context, source string, limits Limits) (*http.Response, error) {
	request, err := retryablehttp.NewRequestWithContext(ctx, http.MethodGet, source, nil)
	if err != nil {
		return nil, errors.New("malformed URL")
	}
	request.Header.Set("User-Agent", "Pricehop")
	// An explicit header leaves decompression to contentReader, which bounds it.
	request.Header.Set("Accept-Encoding", "gzip")
	response, err := newClient(limits).Do(request)
	if err != nil {
		return nil, redactRequestError(err)
	}
	return response, nil
}

func newClient(limits Limits) *retryablehttp.Client {
	transport := cleanhttp.DefaultTransport()
	transport.ResponseHeaderTimeout = limits.StallTimeout
	return &retryablehttp.Client{
		HTTPClient:   &http.Client{Transport: transport, CheckRedirect: checkRedirect},
		RetryMax:     maxRetries,
		RetryWaitMin: limits.RetryDelay,
		RetryWaitMax: limits.RetryDelay << maxRetries,
		CheckRetry:   retryablehttp.DefaultRetryPolicy,
		Backoff:      computeBackoff,
		ErrorHandler: retryablehttp.PassthroughErrorHandler,
	}
}

// computeBackoff caps the delay, which a Retry-After header could otherwise set to hours.
func computeBackoff(minDelay, maxDelay time.Duration, attempt int, response *http.Response) time.Duration {
	return min(retryablehttp.DefaultBackoff(minDelay, maxDelay, attempt, response), maxDelay)
}

func checkRedirect(request *http.Request, previous []*http.Request) error {
	if len(previous) > maxRedirects {
		return errTooManyRedirects
	}
	// The referrer would hand the key to the redirect's target.
	request.Header.Del("Referer")
	return nil
}

// redactRequestError keeps only causes that cannot quote a URL. Other errors of
// net/http quote the request URL, a Location header or the response.
func redactRequestError(err error) error {
	if netErr, ok := errors.AsType[net.Error](err); ok && netErr.Timeout() {
		return ErrTimeout
	}
	if operationErr, ok := errors.AsType[*net.OpError](err); ok {
		return operationErr
	}
	if certificateErr, ok := errors.AsType[*tls.CertificateVerificationError](err); ok {
		return certificateErr
	}
	for _, cause := range []error{context.Canceled, errTooManyRedirects, http.ErrSchemeMismatch} {
		if errors.Is(err, cause) {
			return cause
		}
	}
	return errors.New("the server sent no valid HTTP response")
}
