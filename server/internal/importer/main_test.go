package importer

import (
	"testing"
	"time"
)

func TestMain(m *testing.M) {
	downloadLimits.RetryDelay = time.Millisecond
	m.Run()
}
