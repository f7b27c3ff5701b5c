// Package api holds the types and the handler interface generated from api/openapi.yaml.
package api

//go:generate go tool oapi-codegen -config ../../api/codegen.yaml ../../api/openapi.yaml
