package download

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"
)

// responseBody cancels its request when one read takes longer than stallTimeout.
// Time that the consumer spends between reads does not count.
type responseBody struct {
	body         io.ReadCloser
	cancel       context.CancelFunc
	stallTimeout time.Duration
}

func (b *responseBody) Read(buffer []byte) (int, error) {
	timer := time.AfterFunc(b.stallTimeout, b.cancel)
	count, err := b.body.Read(buffer)
	switch {
	case !timer.Stop():
		return count, interruptedError{fmt.Errorf("%w: no data for %s", ErrTimeout, b.stallTimeout)}
	case err == nil || errors.Is(err, io.EOF):
		return count, err
	case errors.Is(err, context.Canceled) || errors.Is(err, context.DeadlineExceeded):
		return count, redactRequestError(err)
	case errors.Is(err, io.ErrUnexpectedEOF):
		return count, interruptedError{ErrTruncated}
	default:
		return count, interruptedError{redactRequestError(err)}
	}
}

func (b *responseBody) Close() error {
	defer b.cancel()
	return b.body.Close()
}
