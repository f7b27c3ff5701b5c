package httpapi

import (
	"fmt"
	"net/url"
	"strings"
	"unicode/utf8"

	"github.com/gin-gonic/gin"
	ginmiddleware "github.com/oapi-codegen/gin-middleware"

	"pricehop/internal/api"
)

var errInvalidText = newInvalidRequestError("the URL must be percent-encoded UTF-8 without NUL characters")

// newRequestValidator enforces the constraints of the OpenAPI file, which the generated code ignores.
func newRequestValidator() (gin.HandlerFunc, error) {
	spec, err := api.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load the OpenAPI file: %w", err)
	}
	// With servers, the validator rejects every other host name.
	spec.Servers = nil
	return ginmiddleware.OapiRequestValidatorWithOptions(spec, &ginmiddleware.Options{
		ErrorHandler: func(c *gin.Context, message string, _ int) {
			writeError(c, newInvalidRequestError(strings.TrimPrefix(message, "error in openapi3filter.RequestError: ")))
		},
	}), nil
}

// rejectInvalidText refuses text that PostgreSQL cannot take as a parameter.
func rejectInvalidText(c *gin.Context) {
	query, err := url.QueryUnescape(c.Request.URL.RawQuery)
	if err != nil || !isValidText(query) || !isValidText(c.Request.URL.Path) {
		writeError(c, errInvalidText)
	}
}

func isValidText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}
