package storelink

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"slices"
	"strings"
)

// The app strips the same parameters from a pasted link; `npm run generate` copies the file to it.
// Changing the file changes the link keys, which each store's next import rewrites.
//
//go:embed tracking_parameters.json
var trackingParametersJSON []byte

type parameterList struct {
	Prefixes []string `json:"prefixes"`
	Names    []string `json:"names"`
}

var trackingParameters = mustParseParameterList(trackingParametersJSON)

func mustParseParameterList(data []byte) parameterList {
	var list parameterList
	if err := json.Unmarshal(data, &list); err != nil {
		panic(fmt.Errorf("parse tracking_parameters.json: %w", err))
	}
	return list
}

func isTrackingParameter(name string) bool {
	name = strings.ToLower(name)
	hasPrefix := func(prefix string) bool { return strings.HasPrefix(name, prefix) }
	return slices.Contains(trackingParameters.Names, name) || slices.ContainsFunc(trackingParameters.Prefixes, hasPrefix)
}
