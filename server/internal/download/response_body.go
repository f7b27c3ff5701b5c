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
	if !timer.Stop() {
		return count, fmt.Errorf("%w: no data for %s", ErrTimeout, b.stallTimeout)
	}
	if err == nil || errors.Is(err, io.EOF) || errors.Is(err, io.ErrUnexpectedEOF) {
		return count, err
	}
	return count, redactRequestError(err)
}

func (b *responseBody) Close() error {
	defer b.cancel()
	return b.body.Close()
}
