package download

import (
	"context"
	"errors"
	"time"
)

// interruptedError marks a response body that stalled or ended early, which another request can fix.
type interruptedError struct {
	error
}

func (e interruptedError) Unwrap() error { return e.error }

// RetryInterrupted calls attempt again when a response body that it reads stalls or ends early.
// attempt must open the source itself, and discard what an earlier attempt has read.
func RetryInterrupted(ctx context.Context, limits Limits, attempt func() error) error {
	for retryCount := 0; ; retryCount++ {
		err := attempt()
		if _, isInterrupted := errors.AsType[interruptedError](err); !isInterrupted || retryCount == maxRetries {
			return err
		}
		select {
		case <-time.After(limits.RetryDelay << retryCount):
		case <-ctx.Done():
			return ctx.Err()
		}
	}
}
