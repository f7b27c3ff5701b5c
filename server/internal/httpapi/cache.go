package httpapi

import (
	"bytes"
	"cmp"
	"net/http"
	"strconv"
	"strings"

	"github.com/cespare/xxhash/v2"
	"github.com/gin-gonic/gin"
)

// defaultCacheControl applies to every response that can hold a price.
const defaultCacheControl = "public, max-age=60"

var cacheControlByRoute = map[string]string{
	"/categories": "public, max-age=3600",
	"/stores":     "public, max-age=300",
	"/rates":      "public, max-age=300",
	"/suggest":    "public, max-age=300",
	"/health":     "no-store",
}

// bufferedWriter holds back the body, because the ETag header depends on it.
type bufferedWriter struct {
	gin.ResponseWriter
	body bytes.Buffer
}

func (w *bufferedWriter) Write(data []byte) (int, error)       { return w.body.Write(data) }
func (w *bufferedWriter) WriteString(text string) (int, error) { return w.body.WriteString(text) }

// setCacheHeaders adds Cache-Control and ETag to a successful response, and answers a matching If-None-Match with 304.
func setCacheHeaders(c *gin.Context) {
	body := captureBody(c)
	if c.Writer.Status() == http.StatusOK {
		// The tag is weak because the plain and the compressed body share it.
		opaqueTag := `"` + strconv.FormatUint(xxhash.Sum64(body), 36) + `"`
		c.Header("ETag", "W/"+opaqueTag)
		c.Header("Cache-Control", cmp.Or(cacheControlByRoute[c.FullPath()], defaultCacheControl))
		if strings.Contains(c.GetHeader("If-None-Match"), opaqueTag) {
			c.Status(http.StatusNotModified)
			return
		}
	}
	c.Header("Content-Length", strconv.Itoa(len(body)))
	// A write fails only when the client has disconnected.
	_, _ = c.Writer.Write(body)
}

// captureBody runs the remaining handlers and returns what they wrote.
func captureBody(c *gin.Context) []byte {
	writer := &bufferedWriter{ResponseWriter: c.Writer}
	c.Writer = writer
	defer func() { c.Writer = writer.ResponseWriter }()
	c.Next()
	return writer.body.Bytes()
}
